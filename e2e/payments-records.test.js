import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";
import { backOnGroup, choosePhoto, joined, MESSAGE, PASTE, send } from "./support/paying.js";

/** Over 12 MB of grain, stored on its side. Upright, it is tall with a red band along the top. */
function sidewaysPhoto() {
  const raw = { width: 4000, height: 3000, channels: 3 };
  const band = { create: { ...raw, width: 600, background: "red" } };
  return sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .composite([{ input: band, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 98 })
    .toBuffer();
}

e2e("a rejected payment is corrected, then confirmed", async ({ server, open }) => {
  const { organizer, member, membership, current, minePath } = await joined(server);
  const claim = await server.pay(member, membership, { reference: "EA47CKG7TB" });
  const reason = "This reference is not in my messages";
  await organizer.post(`/contributions/${claim.id}/reject`, { reason });

  const app = await open(member, { path: minePath });
  await app.see(reason);
  await app.shot("rejected");
  await app.checkAccess();
  await app.tap("Correct and resubmit");
  await app.fill("Reference", "EA47CKG7T3");
  await app.shot("correct");
  await send(app, "Resubmit");
  await app.see("4,285.72 ETB is waiting for the organizer");
  await app.tap("Copy Reference");
  assert.equal(await app.clipboard(), "EA47CKG7T3");

  const { contributions } = await current();
  assert.deepEqual(
    contributions.map(({ id }) => id),
    [claim.id],
  );
  await server.confirm(organizer, contributions[0], { receivedCents: 427072, note: "Less a fee" });
  await app.see("Note: Less a fee");
  await app.see(/^15\.00 ETB$/);
  await app.see("You reported");
  await app.shot("differs");
});

e2e("a large sideways photo arrives small and upright, on a retry", async ({ server, open, t }) => {
  const { member, current, payPath, minePath } = await joined(server);
  const app = await open(member, { path: payPath });
  await choosePhoto(app, Buffer.from("not a photo that a browser reads"), "image/heic");
  await app.see("That photo could not be read");
  const original = await sidewaysPhoto();
  assert.ok(original.length > 12_000_000);
  await choosePhoto(app, original);
  await app.see("Photo attached");
  await app.restart();
  await app.text("Photo attached").scrollIntoViewIfNeeded();
  await app.shot("photo");

  let failing = true;
  await app.page.route("**/receipt", (route) =>
    failing ? route.fulfill({ status: 503 }) : route.fallback(),
  );
  const sizes = [];
  server.app.server.on("request", ({ method, url, headers }) => {
    if (method === "POST" && url.endsWith("/receipt")) sizes.push(+headers["content-length"]);
  });
  await app.fill("Reference", "EA47CKG7T3");
  await send(app);
  await backOnGroup(app);
  await app.goto(minePath);
  await app.see("Your payment is saved. Its photo is not sent yet");
  await app.shot("photo-waiting");
  const [{ status, receiptUrl }] = (await current()).contributions;
  assert.deepEqual([status, receiptUrl], ["pending", null]);

  const uploaded = app.page.waitForResponse((reply) => /receipt$/.test(reply.url()) && reply.ok());
  failing = false;
  await uploaded;
  await app.gone(/photo/);
  t.diagnostic(`${original.length} bytes went up as ${sizes}`);
  assert.ok(sizes.length === 1 && sizes[0] < 230_000);

  const download = app.page.waitForResponse(/receipt\?at=/);
  await app.tap("View receipt");
  const image = sharp(await (await download).body());
  const { width, height } = await image.metadata();
  assert.ok(height > width);
  const [red, green] = await image
    .extract({ left: 400, top: 20, width: 1, height: 1 })
    .raw()
    .toBuffer();
  assert.ok(red > 220 && green < 40);

  const picture = app.page.getByTestId("zoom-picture");
  const fitted = await picture.boundingBox();
  await app.shot("viewer");
  await app.checkAccess();
  await app.tap("Zoom in");
  await eventually(async () => assert.ok((await picture.boundingBox()).width > 1.5 * fitted.width));
  const zoomed = await picture.boundingBox();
  await app.page.mouse.move(180, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(240, 300, { steps: 3 });
  await app.page.mouse.up();
  await eventually(async () =>
    assert.equal(Math.round((await picture.boundingBox()).x - zoomed.x), 60),
  );
});

e2e("a shortfall is split, explained and topped up", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("purchased", {
    purchase: { actualPriceCents: 3_050_000, costs: [{ label: "Butcher", amountCents: 50_000 }] },
  });
  const statement = `/app/group/${group.id}/statement`;
  const app = await open(members[1], { path: statement });
  await app.see("The organizer has advanced");
  await app.see("Shortfall");
  await app.see("Top-up 333.34 ETB");
  await app.shot("statement");
  await app.checkAccess();

  await app.goto(`/app/pay?membershipId=${memberships[1].id}`);
  await app.see("Top-up: 333.33 ETB");
  await app.fill("Reference", "EA47CKG7T3");
  await send(app);
  await backOnGroup(app);
  const { contributions } = await members[1].get(`/memberships/${memberships[1].id}`);
  const topUp = contributions.find(({ status }) => status === "pending");
  await server.confirm(organizer, topUp);
  await server.pay(organizer, memberships[2], {
    method: "cash",
    reference: "",
    amountCents: 33333,
  });

  await app.goto(statement);
  await app.see(/^333\.34 ETB$/);
  await app.text("Sample Member 3").scrollIntoViewIfNeeded();
  await app.shot("statement-members");
  await app.tap("History");
  await app.see("Sample Member 1 confirmed 333.33 ETB from Sample Member 2.");
  await app.see("Recorded, not reported by the payer");
  await app.page.mouse.move(180, 500);
  await app.page.mouse.wheel(0, 400);
  await app.see("Self-confirmed");
  await app.shot("history");
  await app.checkAccess();
});

e2e("someone who has left reports a transfer and is refunded", async ({ server, open }) => {
  const { organizer, member, membership, current, minePath } = await joined(server);
  await server.pay(member, membership, { amountCents: 5000 });
  const app = await open(member, { path: minePath });
  await app.tap("Take back");
  await app.tap("Take it back");
  await app.see("Taken back");
  await app.tap("Manage the share");
  await app.tap("Withdraw from the group");
  await app.tap("Withdraw");
  await app.see("You have withdrawn");
  await app.goto(minePath);
  await app.see("Send no more money");

  await app.tap(/^Report a payment/);
  await app.setClipboard(MESSAGE);
  await app.tap(PASTE);
  await app.see("Once confirmed, this will be due back to you.");
  await app.gone("Send the money");
  await send(app);
  await backOnGroup(app);

  const claim = (await current()).contributions.find(({ status }) => status === "pending");
  await server.confirm(organizer, claim);
  await organizer.post("/refunds", server.paymentFor(membership, { amountCents: 400000 }));
  await app.goto(minePath);
  await app.see("Refund due to you");
  await app.see(/^285\.72 ETB$/);
  await app.see("4,000.00 ETB");
  await app.shot("left");
});

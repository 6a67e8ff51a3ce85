import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import sharp from "sharp";
import { e2e } from "./support/index.js";

const PASTE = "Paste the bank's message";
const BANK_BALANCE = "11,630.41";
const MESSAGE = `Dear Sample Selam
You have transferred ETB 4,285.72 to Sample Organizer (2519****0000) on 04/01/2027 08:54:37. Your transaction number is EA47CKG7T3. The service fee is ETB 5.22 and 15% VAT on the service fee is ETB 0.78. Your current E-Money Account balance is ETB ${BANK_BALANCE}.
Thank you for using telebirr`;

/** Selam holds one of seven shares in a 30,000 birr ox, so she owes 4,285.72. */
async function joined(server) {
  const organizer = await server.signIn("Sample Dawit");
  const member = await server.signIn("Sample Selam");
  const group = await server.createGroup(organizer, { shareCount: 7 });
  const membership = await server.join(member, group);
  return {
    organizer,
    member,
    group,
    membership,
    current: () => member.get(`/memberships/${membership.id}`),
    groupPath: `/app/group/${group.id}`,
    payPath: `/app/pay?membershipId=${membership.id}`,
    minePath: `/app/membership/${membership.id}/payments`,
  };
}

async function send(app, button = "Submit payment") {
  await app.tap(button);
  await app.tap("Confirm");
}

const backOnGroup = (app) => app.page.waitForURL(/\/app\/group\/[\w-]+$/);
const stored = (app) => app.page.evaluate(() => JSON.stringify(localStorage));

async function choosePhoto(app, buffer, mimeType = "image/jpeg") {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("Choose photo");
  await (await chooser).setFiles({ name: "photo", mimeType, buffer });
}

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

e2e("a copied bank message pays in four taps and no typing", async ({ server, open }) => {
  const { member, current, groupPath } = await joined(server);
  const app = await open(member, { path: groupPath });
  const requests = [];
  app.page.on("request", (request) => requests.push(`${request.url()} ${request.postData()}`));
  await app.setClipboard(MESSAGE);
  await app.page.evaluate(() => {
    window.inputs = [];
    for (const type of ["pointerdown", "keydown", "input"])
      window.addEventListener(type, () => window.inputs.push(type), true);
  });

  await app.tap("Pay");
  await app.see("1. Send the money");
  await app.shot("pay");
  await app.checkAccess();
  await app.tap(PASTE);
  await app.see("Filled in from the message");
  await app.shot("pasted");
  assert.ok(!(await stored(app)).includes(BANK_BALANCE));
  await app.tap("Submit payment");
  await app.shot("review");
  await app.tap("Confirm");
  await backOnGroup(app);
  await app.shot("returned");

  assert.deepEqual(await app.page.evaluate(() => window.inputs), Array(4).fill("pointerdown"));
  const [{ method, reference, amountCents, status }] = (await current()).contributions;
  assert.deepEqual(
    { method, reference, amountCents, status },
    { method: "telebirr", reference: "EA47CKG7T3", amountCents: 428572, status: "pending" },
  );
  assert.ok(!`${requests} ${await stored(app)}`.includes(BANK_BALANCE));
});

e2e(
  "acceptance check 5: the same reference and method again is refused, and nothing is saved",
  async ({ server, open }) => {
    const { member, current, payPath } = await joined(server);
    const app = await open(member, { path: payPath });
    await app.fill("Reference", "EA47CKG7T3");
    await app.fill("Amount", "2000");
    await send(app);
    await backOnGroup(app);

    await app.goto(payPath);
    await app.fill("Reference", " ea47 ckg7t3 ");
    await send(app);
    await app.see("This reference was already submitted.");
    await app.shot("duplicate");
    assert.equal(await app.field("Reference").inputValue(), " ea47 ckg7t3 ");
    const { contributions, pendingCents } = await current();
    assert.deepEqual([contributions.length, pendingCents], [1, 200000]);
  },
);

e2e("three partial payments add up to Paid", async ({ server, open }) => {
  const { organizer, member, current, payPath, minePath } = await joined(server);
  const app = await open(member, { path: payPath });
  await app.fill("Reference", "EA47CKG7T3");
  await app.fill("Amount", "2,000");
  await app.see("This leaves 2,285.72 ETB to pay");
  await send(app);
  await backOnGroup(app);

  await app.goto(payPath);
  await app.see("Do not pay that again. Only 2,285.72 ETB is left to send.");
  assert.equal(await app.field("Amount").inputValue(), "2285.72");
  await app.tap(/^Method/);
  await app.shot("methods");
  await app.tap("CBE");
  await app.fill("Reference", "FT27004DVCLV");
  await app.tap("Half");
  await send(app);
  await backOnGroup(app);

  await app.goto(payPath);
  await app.see("Only 1,142.72 ETB is left to send.");
  await app.tap(/^Method/);
  await app.tap("Cash");
  await app.see("Cash needs no reference");
  await send(app);
  await backOnGroup(app);

  await app.goto(payPath);
  await app.see("Do not pay again. You have nothing more to send.");
  await app.gone("Submit payment");
  await app.shot("covered");

  for (const claim of (await current()).contributions) await server.confirm(organizer, claim);
  await app.goto(minePath);
  await app.see("Paid in full");
  await app.shot("paid");
  const { status, paidCents } = await current();
  assert.deepEqual([status, paidCents], ["paid", 428572]);
});

e2e("one santim short is not Paid, and the screen says so", async ({ server, open }) => {
  const { organizer, member, current, payPath } = await joined(server);
  const app = await open(member, { path: payPath });
  await app.fill("Reference", "EA47CKG7T3");
  await app.fill("Amount", "4285.73");
  await app.see("This is 0.01 ETB more than you owe");
  await app.fill("Amount", "4285,71");
  await app.see("This leaves 0.01 ETB to pay. You are not Paid");
  await send(app);
  await backOnGroup(app);

  await server.confirm(organizer, (await current()).contributions[0]);
  await app.goto(payPath);
  await app.see(/^0\.01 ETB$/);
  assert.equal(await app.field("Amount").inputValue(), "0.01");
  assert.equal((await current()).status, "joined");
});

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

e2e("a reply lost after the server saved is retried harmlessly", async ({ server, open }) => {
  const { member, current, payPath } = await joined(server);
  const app = await open(member, { path: payPath });
  await app.fill("Reference", "EA47CKG7T3");
  await app.fill("Amount", "1000");
  await app.loseNextReply("POST", "/contributions");
  await send(app);
  await app.enabled("Retry");
  await app.shot("lost");
  assert.equal((await current()).contributions.length, 1);
  await app.tap("Retry");
  await backOnGroup(app);
  assert.equal((await current()).contributions.length, 1);

  // With no Retry, the next start finds the payment by itself.
  await app.goto(payPath);
  await app.fill("Reference", "EA47CKG7T4");
  await app.loseNextReply("POST", "/contributions");
  await send(app);
  await app.enabled("Retry");
  await app.restart();
  await app.see("Your payment of 3,285.72 ETB was saved");
  await app.gone("Submit payment");
  assert.equal((await current()).contributions.length, 2);
});

e2e("the draft survives a restart, and waits while offline", async ({ server, open }) => {
  const { member, current, payPath } = await joined(server);
  const app = await open(member, { path: payPath });
  await app.tap("Copy CBE");
  assert.equal(await app.clipboard(), "1000000000000");
  await app.tap(/^Method/);
  await app.tap("CBE");
  await app.fill("Reference", "FT2700");
  await app.see("Check this: it is usually FT and 10 more characters");
  await app.fill("Amount", "1,500.5");

  await app.goOffline();
  await app.restart();
  await app.disabled("Submit payment");
  assert.equal(await app.field("Reference").inputValue(), "FT2700");
  assert.equal(await app.field("Amount").inputValue(), "1,500.5");
  await app.goOnline();
  await send(app);
  await backOnGroup(app);
  const [{ method, amountCents }] = (await current()).contributions;
  assert.deepEqual([method, amountCents], ["cbe", 150050]);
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
  const zoomed = await picture.boundingBox();
  assert.ok(zoomed.width > 1.5 * fitted.width);
  await app.page.mouse.move(180, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(240, 300, { steps: 3 });
  await app.page.mouse.up();
  assert.equal(Math.round((await picture.boundingBox()).x - zoomed.x), 60);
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
  await app.see("Top-up for the shortfall: 333.33 ETB");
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
  await app.see("Cash recorded by the organizer");
  await app.see("Self-confirmed");
  await app.shot("history");
  await app.checkAccess();
});

e2e("a changed agreement comes before the next payment", async ({ server, open }) => {
  const { organizer, member, group, current, payPath } = await joined(server);
  const app = await open(member, { path: payPath });
  await app.fill("Reference", "EA47CKG7T3");
  await organizer.patch(`/groups/${group.id}`, {
    agreementText: "Sample agreement: we now also share the butcher's fee.",
  });
  await app.tap("Read the new agreement");
  await app.tap(/I accept/);
  await app.tap(/^Accept/);
  await send(app);
  await backOnGroup(app);
  assert.equal((await current()).contributions[0].reference, "EA47CKG7T3");
});

e2e("someone who has left reports a transfer and is refunded", async ({ server, open }) => {
  const { organizer, member, membership, current, minePath } = await joined(server);
  await server.pay(member, membership, { amountCents: 5000 });
  const app = await open(member, { path: minePath });
  await app.tap("Take back");
  await app.tap("Take it back");
  await app.see("Taken back");
  await app.tap("Withdraw from the group");
  await app.tap("Withdraw");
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

e2e("paying works in Amharic on a 320 pt phone", async ({ server, open }) => {
  const { member, current, payPath, minePath, groupPath } = await joined(server);
  const app = await open(member, { path: payPath, language: "am", width: 320, height: 640 });
  await app.see("ቀሪ ክፍያ");
  await app.shot("am-pay");
  await app.setClipboard(MESSAGE);
  await app.tap("የባንኩን መልእክት ለጥፍ");
  await app.see("ከመልእክቱ ተሞልቷል");
  await app.shot("am-pasted");
  await app.tap("ክፍያውን አሳውቅ");
  await app.tap("አረጋግጥ");
  await backOnGroup(app);
  assert.equal((await current()).pendingCents, 428572);

  await app.goto(minePath);
  await app.see("ደግመው አይክፈሉ");
  await app.shot("am-mine");
  await app.goto(`${groupPath}/statement`);
  await app.see("በአዘጋጁ እጅ ያለ");
  await app.shot("am-statement");
  await app.tap("ታሪክ");
  await app.see("Sample Selam 4,285.72 ብር መክፈላቸውን አሳውቀዋል");
  await app.shot("am-history");
});

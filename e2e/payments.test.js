import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { backOnGroup, BANK_BALANCE, joined, MESSAGE, PASTE, send } from "./support/paying.js";

const stored = (app) => app.page.evaluate(() => JSON.stringify(localStorage));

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
    await app.holds("Reference", " ea47 ckg7t3 ");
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
  await app.holds("Amount", "2285.72");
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
  await app.holds("Amount", "0.01");
  assert.equal((await current()).status, "joined");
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
  await app.holds("Amount", "3285.72");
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
  await app.see("Check the reference: it is usually FT and 10 more characters");
  await app.fill("Amount", "1,500.5");

  await app.goOffline();
  await app.restart();
  await app.disabled("Submit payment");
  await app.holds("Reference", "FT2700");
  await app.holds("Amount", "1,500.5");
  await app.goOnline();
  await send(app);
  await backOnGroup(app);
  const [{ method, amountCents }] = (await current()).contributions;
  assert.deepEqual([method, amountCents], ["cbe", 150050]);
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

e2e("paying works in Amharic on a 320 pt phone", async ({ server, open }) => {
  const { member, current, payPath, minePath, groupPath } = await joined(server);
  const app = await open(member, { path: payPath, language: "am", width: 320, height: 640 });
  await app.see("ቀሪ ክፍያ");
  await app.shot("am-pay");
  await app.setClipboard(MESSAGE);
  await app.tap("የባንኩን መልዕክት ለጥፍ");
  await app.see("ከመልዕክቱ ተሞልቷል");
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

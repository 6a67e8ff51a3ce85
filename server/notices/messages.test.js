import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, LIMITS, MESSAGE_TOPICS, MINUTE } from "#rules";
import { ACCOUNT_NUMBER } from "../testing/everything.js";
import { startTestServer } from "../testing/server.js";
import { messageText } from "./messageText.js";
import { sendDueMessages } from "./messages.js";

/** A group of three, and `after(span)`, which lets time pass and gives the texts that then go. */
async function setUp(t, stage = "open", services = {}) {
  const server = await startTestServer();
  t.after(() => server.close());
  const scene = await server.groupAt(stage);
  const gateway = { down: false, sent: [] };
  async function send(message) {
    if (gateway.down) throw new Error("down");
    gateway.sent.push(message);
  }
  const all = {
    db: server.db,
    clock: server.clock.now,
    limits: LIMITS,
    smsPerDay: 1000,
    senders: { phone: send, email: send },
    ...services,
  };
  const onError = (error) => assert.equal(error.message, "down");
  async function after(span, to) {
    server.clock.advance(span);
    await sendDueMessages(all, onError);
    const sent = gateway.sent.splice(0);
    return sent.filter(({ contact }) => !to || contact === to.contact).map(({ text }) => text);
  }
  const edit = (changes) => scene.organizer.patch(`/groups/${scene.group.id}`, changes);
  return { server, gateway, after, edit, ...scene };
}

async function reject({ server, organizer, members, memberships }) {
  const payment = await server.pay(members[1], memberships[1]);
  return organizer.post(`/contributions/${payment.id}/reject`, { reason: "Not received" });
}

test("an unread notice goes once, after ten minutes, in its user's language", async (t) => {
  const scene = await setUp(t);
  await scene.members[1].patch("/users/me", { language: "am" });
  await reject(scene);
  assert.deepEqual(await scene.after(10 * MINUTE - 1), []);
  assert.deepEqual(await scene.after(1), ["ቅርጫ (Sample Genna ox): ክፍያዎ ውድቅ ተደርጓል። መተግበሪያውን ይክፈቱ።"]);
  assert.deepEqual(await scene.after(DAY), []);
});

test("nothing goes that was read, switched off or since settled", async (t) => {
  const scene = await setUp(t);
  const member = scene.members[1];
  const ways = [
    () => member.post("/notices/read"),
    ({ id }) => member.post(`/contributions/${id}/resubmit`),
    () => member.patch("/users/me", { wantsMessages: false }),
  ];
  for (const settle of ways) {
    const payment = await reject(scene);
    await settle(payment);
    assert.deepEqual(await scene.after(HOUR), []);
    await member.post(`/contributions/${payment.id}/retract`);
  }
});

test("changes of account, day and place, and a cancellation, each go without their details", async (t) => {
  const { server, edit, after, group, organizer, members } = await setUp(t);
  const title = `Pay ${ACCOUNT_NUMBER} at example.org`;
  await edit({ title, receivingAccounts: { telebirr: "0900000000", cbe: ACCOUNT_NUMBER } });
  await edit({ slaughterAt: new Date(server.clock.now() + 9 * DAY).toISOString() });
  for (const pickupPoint of ["Gate one", "Gate two"]) await edit({ pickupPoint });
  const texts = await after(HOUR, members[1]);
  assert.deepEqual(texts.map((text) => /The \w+/.exec(text)[0]).sort(), [
    "The account",
    "The day",
    "The place",
  ]);
  assert.doesNotMatch(texts.join(), /\d|Gate|example\.org/);
  await organizer.post(`/groups/${group.id}/cancel`, { reason: "No ox" });
  assert.match((await after(HOUR, members[1])).join(), /cancelled/);
});

test("a top-up and the meat go only to those who have not yet paid or collected", async (t) => {
  const { server, after, group, organizer, members, memberships } = await setUp(t, "funded");
  const advance = (body) => organizer.post(`/groups/${group.id}/advance`, body);
  await advance({ to: "purchased", actualPriceCents: 3_300_000, liveWeightKg: 300 });
  await server.pay(members[1], memberships[1], { amountCents: 100_000 });
  await advance({ to: "butchered", meatKg: 100 });
  await advance({ to: "ready" });
  await organizer.post(`/memberships/${memberships[2].id}/handover`, { collectedBy: "Sample Son" });
  const texts = await after(HOUR);
  assert.deepEqual(texts.map((text) => /top-up|ready/.exec(text)[0]).sort(), ["ready", "top-up"]);
});

test("a gateway that is down loses nothing and spends no budget", async (t) => {
  const scene = await setUp(t, "open", { smsPerDay: 1 });
  await reject(scene);
  scene.gateway.down = true;
  for (let hour = 0; hour < 5; hour += 1) assert.deepEqual(await scene.after(HOUR), []);
  scene.gateway.down = false;
  assert.equal((await scene.after(HOUR)).length, 1);
});

test("SMS needs a budget, and what does not fit in a day's waits for the next", async (t) => {
  const none = await setUp(t, "open", { smsPerDay: 0 });
  await reject(none);
  assert.deepEqual(await none.after(HOUR), []);

  const { edit, after } = await setUp(t, "open", { smsPerDay: 1 });
  await edit({ pickupPoint: "Gate one" });
  assert.deepEqual(
    [await after(HOUR), await after(HOUR), await after(DAY)].map((texts) => texts.length),
    [1, 0, 1],
  );
});

test("one group can cause only so many messages in a day", async (t) => {
  for (const [limits, most] of [
    [LIMITS, 2 * LIMITS.messagesADayForAMember],
    [{ ...LIMITS, messagesADayForAGroup: 3 }, 3],
  ]) {
    const { edit, after } = await setUp(t, "open", { limits });
    let count = 0;
    for (let gate = 0; gate < 12; gate += 1) {
      await edit({ pickupPoint: `Gate ${gate}` });
      count += (await after(11 * MINUTE)).length;
    }
    assert.equal(count, most);
  }
});

test("every message fits one SMS, whatever the title", () => {
  for (const topic of new Set(Object.values(MESSAGE_TOPICS))) {
    for (const language of ["en", "am"]) {
      for (const title of ["በ".repeat(60), "x".repeat(60), "🐂", undefined]) {
        const { text } = messageText(topic, title, language);
        assert.ok(text.length <= (/^[ -~]*$/.test(text) ? 160 : 70), text);
        assert.doesNotMatch(text, /undefined|\(\)/);
      }
    }
  }
});

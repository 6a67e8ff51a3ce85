import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "#rules";
import { useHandoverScene } from "../testing/handover.js";
import { has, noticeTypes, refused, statusesOf } from "../testing/suite.js";

const { server, scene } = useHandoverScene();

test("of three after two places, one hears Slot full; changing gives a place back", async () => {
  const { slot, book, roster } = await scene("butchered");
  const [small, large] = [await slot({ capacity: 2 }), await slot()];
  const replies = await Promise.all([0, 1, 2].map((index) => book(index, small)));
  assert.deepEqual(await statusesOf(replies), [201, 201, 409]);
  const loser = replies.findIndex(({ status }) => status === 409);
  assert.equal(replies[loser].body.message, "Slot full");
  await book((loser + 1) % 3, large);
  for (let tries = 0; tries < 2; tries += 1) has(await book(loser, small), { status: 201 });
  assert.deepEqual((await roster()).slots.map(({ booked }) => booked).sort(), [1, 2]);
});

test("booking opens at Funded, in the group's own coming slots", async () => {
  const [early, funded] = [await scene("open"), await scene("funded")];
  const [foreign, slot] = [await early.slot(), await funded.slot()];
  await refused(early.book(1, foreign), 409, "wrong_stage");
  await refused(funded.book(1, foreign), 400, "slot_mismatch");
  await funded.book(0, slot);
  await refused(funded.organizer.try.delete(`/slots/${slot.id}`), 409, "slot_in_use");
  server.clock.advance(2 * DAY);
  await refused(funded.book(1, slot), 409, "slot_passed");
});

test("delivery needs an address and a phone, and pickup credits the fee", async () => {
  const { slot, book, own } = await scene("butchered", { terms: { deliveryFeeCents: 5000 } });
  const delivery = await slot({ kind: "delivery" });
  const { fields } = await refused(book(1, delivery, { phone: "12345678" }), 400, "invalid");
  assert.deepEqual(Object.keys(fields), ["address", "phone"]);
  has((await book(1, delivery, { address: "Bole 03", phone: "0911 00 00 01" })).body, {
    phone: "+251911000001",
  });
  has((await book(1, await slot())).body, { address: null });
  has((await own(1)).membership, { status: "paid", refundDueCents: 5000 });
});

test("Completed follows once everyone has collected or missed, and the missed can still collect", async () => {
  const { organizer, members, slot, book, codeOf, act, roster } = await scene("ready");
  const booking = (await book(0, await slot())).body;
  has(await organizer.post(`/fulfilments/${booking.id}/handover`, { code: await codeOf(0) }), {
    status: "handed_over",
  });
  await refused(act(0, "missed"), 409, "already_handed_over");
  has((await act(1, "handover", { code: await codeOf(1) })).body, {
    status: "handed_over",
    slotId: null,
  });
  assert.equal((await roster()).group.status, "ready");
  await act(2, "missed");
  assert.equal((await noticeTypes(members[1]))[0], "group_completed");
  has((await act(2, "handover", { code: await codeOf(2) })).body, { status: "handed_over" });
});

test("five wrong guesses an hour, for each member", async () => {
  const { codeOf, act } = await scene("ready");
  const [code, another] = [await codeOf(1), await codeOf(2)];
  const guesses = Array.from({ length: 7 }, () => act(1, "handover", { code: another }));
  assert.deepEqual(await statusesOf(guesses), [400, 400, 400, 400, 400, 429, 429]);
  await refused(act(1, "handover", { code }), 429, "too_many_guesses");
  has(await act(2, "handover", { code: another }), { status: 200 });
  server.clock.advance(HOUR);
  has(await act(1, "handover", { code }), { status: 200 });
});

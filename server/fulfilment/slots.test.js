import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "#rules";
import { newNotices, useHandoverScene } from "../testing/handover.js";
import { has, refused } from "../testing/suite.js";

const { server, scene } = useHandoverScene();
const later = (instant, hours) => new Date(Date.parse(instant) + hours * HOUR).toISOString();

test("members hear of slots added, moved and removed, and of five in a sitting once", async () => {
  const { organizer, members, slot, book } = await scene("funded");
  const news = await newNotices(members[1], members[2]);
  const first = await slot();
  await book(1, first);
  const others = [await slot(), await slot(), await slot(), await slot()];
  assert.deepEqual(await news(), [["slot_added"], ["slot_added"]]);

  const times = { start: later(first.start, 1), end: later(first.end, 1) };
  for (let tries = 0; tries < 2; tries += 1) await organizer.patch(`/slots/${first.id}`, times);
  assert.deepEqual(await news(), [["booking_moved"], ["slots_changed"]]);
  for (const { id } of others) await organizer.delete(`/slots/${id}`);
  assert.deepEqual(await news(), [["slots_changed"], ["slots_changed"]]);
  await slot();
  server.clock.advance(HOUR);
  await slot();
  assert.deepEqual((await news())[0], ["slot_added", "slot_added"]);
});

test("a booked slot can be corrected, but keeps its kind and room for those in it", async () => {
  const { organizer, slot, book, own } = await scene("funded");
  const made = await slot();
  const edit = (body) => organizer.try.patch(`/slots/${made.id}`, body);
  for (const index of [1, 2]) await book(index, made);
  await refused(edit({ capacity: 1 }), 409, "slot_too_small");
  await refused(edit({ kind: "delivery" }), 409, "slot_in_use");
  await refused(edit({ start: made.end }), 400, "end_before_start");
  const past = { start: later(made.start, -48), end: later(made.end, -48) };
  await refused(edit(past), 400, "time_in_past");
  const end = later(made.end, 3);
  has((await edit({ end, capacity: 2 })).body, { end, capacity: 2, booked: 2 });
  has((await own(1)).fulfilment, { start: made.start, end });
});

test("those who run the group hear of a booking and of its change, but not of a retry", async () => {
  const { organizer, members, memberships, slot, book } = await scene("funded");
  await organizer.put(`/memberships/${memberships[2].id}/co-organizer`);
  const [first, second] = [await slot(), await slot()];
  const news = await newNotices(organizer, members[2]);
  for (const chosen of [first, first, second]) await book(1, chosen);
  const told = ["slot_booked", "booking_changed"];
  assert.deepEqual(await news(), [told, told]);
});

test("bookings and codes outlast a reopening, and leaving frees the place", async () => {
  const made = await scene("funded", { terms: { deliveryFeeCents: 5000 } });
  const { organizer, members, memberships, slot, book, own, codeOf, roster } = made;
  const share = `/memberships/${memberships[1].id}`;
  const [first, second] = [await slot(), await slot()];
  await book(1, first);
  await refused(members[1].try.patch(share, { collection: "delivery" }), 409, "change_the_booking");
  const code = await codeOf(1);
  assert.match(code, /^\d{6}$/);

  const [payment] = (await organizer.get(`/memberships/${memberships[2].id}`)).contributions;
  await organizer.post(`/contributions/${payment.id}/reverse`, { reason: "Not received" });
  const reopened = await own(1);
  assert.deepEqual([reopened.group.status, reopened.confirmationCode], ["open", code]);
  has((await book(1, second)).body, { slotId: second.id });
  await refused(book(2, first), 409, "wrong_stage");

  await members[1].post(`${share}/withdraw`);
  has(await own(1), { confirmationCode: null, fulfilment: null });
  assert.ok((await roster()).slots.every(({ booked }) => booked === 0));
});

test("in a Completed group a slot can be added, and whoever missed hears and books it", async () => {
  const { members, slot, book, act, roster } = await scene("ready");
  for (const index of [0, 1]) await act(index, "handover", { collectedBy: "Sample Son" });
  await act(2, "missed");
  const news = await newNotices(members[1], members[2]);
  const added = await slot();
  assert.deepEqual(await news(), [[], ["slot_added"]]);
  has((await book(2, added)).body, { slotId: added.id });
  await refused(book(1, added), 409, "already_handed_over");
  assert.equal((await roster()).group.status, "completed");
});

test("every change to a slot or a booking raises the group's version", async () => {
  const { group, organizer, slot, book } = await scene("funded");
  const version = async () =>
    (await server.db.selectFrom("groups").select("version").where("id", "=", group.id).execute())[0]
      .version;
  const [kept, spare] = [await slot(), await slot()];
  for (const change of [
    slot,
    () => book(1, kept),
    () => organizer.patch(`/slots/${kept.id}`, { capacity: 3 }),
    () => organizer.delete(`/slots/${spare.id}`),
  ]) {
    const before = await version();
    await change();
    assert.ok((await version()) > before);
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { cutWeights } from "./cuts.js";
import { cutSheet } from "./cutSheet.js";
import { compareWithEqual, explainWishes, suggestMet } from "./explain.js";

function share(cuts, wishLists) {
  const weight = cuts.reduce((total, cut) => total + cut.weight, 0) / wishLists.length;
  const sheet = cutSheet(
    cuts,
    wishLists.map((wishes, index) => ({ id: `m${index}`, weight, wishes })),
  );
  return sheet.map((heap) => ({
    ...heap,
    reasons: explainWishes(heap, wishLists).map((wish) => wish.reason),
  }));
}

const ox = (entered) => cutWeights("ox", 12000, entered).cuts;
const others = (count, wishes = []) => Array(count).fill(wishes);

test("a small table, worked by hand", () => {
  const cuts = [
    { id: "tenderloin", grade: "prime", weight: 600 },
    { id: "leg", grade: "standard", weight: 3600 },
    { id: "offal", grade: "offal", weight: 600 },
    { id: "bones", grade: "bone", weight: 1200 },
  ];
  const [almaz, bekele, chaltu] = share(cuts, [["tenderloin"], ["offal"], []]);
  assert.deepEqual(almaz.equal, { tenderloin: 200, leg: 1200, offal: 200, bones: 400 });
  assert.deepEqual(almaz.cuts, { tenderloin: 250, leg: 1250, offal: 100, bones: 400 });
  assert.deepEqual(bekele.cuts, { tenderloin: 100, leg: 1100, offal: 400, bones: 400 });
  assert.deepEqual(chaltu.cuts, almaz.cuts);
});

test("when everyone wants the tenderloin it is divided by shares", () => {
  for (const heap of share(ox(), others(12, ["tenderloin"]))) {
    assert.equal(heap.cuts.tenderloin, 20);
    assert.deepEqual(heap.reasons, ["divided"]);
    assert.equal(suggestMet(heap), false);
  }
});

test("a wish for some liver doubles it and does not fill the heap", () => {
  const [heap] = share(ox(), [["offal"], ...others(11)]);
  assert.equal(heap.equal.offal, 100);
  assert.ok(heap.cuts.offal >= 200 && heap.cuts.offal < 300);
  assert.deepEqual(heap.reasons, ["capped"]);
  assert.equal(suggestMet(heap), true);
});

test("a request alone brings exactly twice the equal amount", () => {
  const [heap] = share(ox(), [["tenderloin", "leg"], ...others(11)]);
  assert.equal(heap.cuts.tenderloin, 2 * heap.equal.tenderloin);
  assert.equal(heap.reasons[0], "capped");
});

test("a second choice that others put first stays at the equal amount", () => {
  const [heap] = share(ox(), [["ribs", "hump"], ...others(11, ["hump"])]);
  assert.deepEqual(heap.reasons, ["topped_up", "gone"]);
  assert.equal(heap.cuts.hump, heap.equal.hump);
});

test("a second choice shares what the first choosers left", () => {
  const [heap] = share(ox(), [["tenderloin", "ribs"], ...others(8, ["ribs"]), ...others(3)]);
  assert.deepEqual(heap.reasons, ["topped_up", "remainder"]);
});

test("a first choice is not called divided by shares when others ranked it lower", () => {
  const [first, lower] = share(ox(), [
    ...others(6, ["ribs"]),
    ...others(2, ["hump", "ribs"]),
    ...others(4),
  ]).slice(5);
  assert.ok(first.cuts.ribs > lower.cuts.ribs);
  assert.deepEqual(first.reasons, ["by_rank"]);
});

test("a lone wish for loin shares it with those who asked for nothing", () => {
  assert.deepEqual(share(ox(), [["loin"], ...others(11)])[0].reasons, ["spread"]);
});

test("large choices can fill a heap before its third is reached", () => {
  const [heap] = share(ox(), [["leg", "bones", "hump"], ...others(11)]);
  assert.deepEqual(heap.reasons, ["capped", "filled", "no_room"]);
});

test("a cut that weighed nothing is passed over", () => {
  const [heap] = share(ox({ hump: 0 }), [["hump", "offal"], ...others(11)]);
  assert.deepEqual(heap.reasons, ["absent", "capped"]);
  assert.equal(heap.cuts.hump, 0);
});

test("a note alone gets no suggestion", () => {
  assert.equal(suggestMet(share(ox(), others(2))[0]), null);
});

test("a difference that the eye cannot see counts as the same", () => {
  assert.equal(compareWithEqual(4, 3), "same");
  assert.equal(compareWithEqual(210, 200), "same");
  assert.equal(compareWithEqual(211, 200), "more");
  assert.equal(compareWithEqual(189, 200), "less");
});

test("heaps that do not fit the table are refused", () => {
  assert.throws(() => cutSheet(ox(), [{ id: "a", weight: 1, wishes: [] }]), /weigh the same/);
  assert.throws(() => share(ox(), [["wing"], []]), /not on the table/);
});

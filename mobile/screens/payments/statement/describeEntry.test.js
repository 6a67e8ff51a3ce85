import { HISTORY_TYPES, ORDER_STATUSES } from "@kircha/rules";

import { i18n } from "../../../locales";
import { formatFor } from "../../../utils/format";
import { describeEntry } from "./describeEntry";

const DATA = {
  amountCents: 500000,
  method: "cbe",
  shares: 2,
  newName: "Almaz",
  toName: "Almaz",
  agreementVersion: 2,
  closesAt: "2027-01-07T20:59:59.999Z",
  meatKg: 100,
  costs: [],
};
const VARIANTS = {
  handed_over: [{}, { collectedBy: "Abel" }],
  handover_doubted: [{ why: "code" }, { why: "passed" }],
  collection_changed: [{ collection: "pickup" }, { collection: "delivery" }],
  group_cancelled: [{ by: "organizer" }, { by: "operator" }, { by: "deadline" }],
  order_updated: ORDER_STATUSES.map((status) => ({ status })),
  payment_confirmed: [{}, { selfConfirmed: true }],
};

const say = (type, data, language = "en") =>
  describeEntry(
    { type, data, actorName: "Dawit", subjectName: "Selam" },
    i18n.getFixedT(language),
    formatFor(language),
  );

test.each(["en", "am"])(
  "every type that the server writes has its own sentence in %s",
  (language) => {
    const unknown = say("a_later_type", {}, language).sentence;
    const sentences = HISTORY_TYPES.flatMap((type) =>
      (VARIANTS[type] ?? [{}]).map((data) => say(type, { ...DATA, ...data }, language).sentence),
    );
    expect(sentences).not.toContain(unknown);
    expect(new Set(sentences).size).toBe(sentences.length);
    for (const sentence of sentences) expect(sentence).toMatch(/^[^{}_]+[.።]$/);
  },
);

test("a different amount keeps both figures and the note", () => {
  const data = { amountCents: 500000, receivedCents: 498500, note: "Less a fee" };
  expect(say("payment_confirmed", data)).toMatchObject({
    sentence: "Dawit confirmed 4,985.00 ETB from Selam.",
    details: ["5,000.00 ETB was reported", "Note: Less a fee"],
    label: null,
  });
});

test("money that only the organizer vouches for is labelled", () => {
  expect(say("payment_confirmed", { selfConfirmed: true }).label).toBe("Self-confirmed");
  expect(say("cash_recorded", {}).label).toBe("Recorded, not reported by the payer");
});

test("a correction lists only what changed", () => {
  const from = { actualPriceCents: 3000000, meatKg: null, costs: [], cutWeights: {} };
  const to = { ...from, actualPriceCents: 3100000, cutWeights: { ribs: 12.5 } };
  expect(say("group_corrected", { from, to }).details).toEqual([
    "Price: from 30,000.00 ETB to 31,000.00 ETB",
    "Weighed cuts: from nothing to Ribs 12.50 kg",
  ]);
});

test("the history names who acted for a member, but not the staff", () => {
  const data = { amountCents: 100, method: "cash" };
  expect(say("payment_retracted", data).details).toEqual(["By Dawit"]);
  expect(say("payment_rejected", data).details).toEqual([]);
  expect(say("reference_freed", data).details).toEqual([]);
});

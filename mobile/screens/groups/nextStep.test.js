import { DAY, HOUR } from "@kircha/rules";

import { permissionsOf } from "../../hooks/usePermissions";
import { sampleReplies } from "../../testing/samples";
import { announcement } from "./announcement";
import { extensionDays } from "./closing";
import { nextStep } from "./nextStep";
import { STEPS } from "./steps";

const SAMPLES = sampleReplies("groups");

function stepOf(name, now = Date.now(), changes = {}) {
  const { user, group: read } = SAMPLES[name];
  const group = { ...read, ...changes };
  return nextStep(group, permissionsOf(user, group, now).can, now);
}

test.each([
  ["stranger", "join"],
  ["strangerToFull", null],
  ["owing", "pay"],
  ["partPending", "pay"],
  ["rejected", "fixPayment"],
  ["allPending", "setPreferences"],
  ["allPendingWithCuts", "awaitConfirmation"],
  ["owingUnderOldAgreement", "acceptAgreement"],
  ["paidUnderOldAgreement", "invite"],
  ["left", "join"],
  ["leftAndOwed", "awaitRefund"],
  ["leftBeforeCancelling", "awaitRefund"],
  ["memberAt-funded", null],
  ["offeredAt-funded", "book"],
  ["bookedAt-funded", null],
  ["owingTopUp", "pay"],
  ["memberAt-purchased", "setPreferences"],
  ["memberAt-butchered", "viewAllocation"],
  ["memberAt-ready", "book"],
  ["bookedAt-ready", "collect"],
  ["owedSurplus", "awaitRefund"],
  ["empty", "invite"],
  ["organizer", "invite"],
  ["organizerOfFull", "matchMessages"],
  ["organizerWithPending", "reviewPayments"],
  ["organizerAt-funded", "recordPurchase"],
  ["organizerAt-purchased", "recordButchering"],
  ["organizerAt-butchered", "divideMeat"],
  ["organizerAt-ready", "handOver"],
  ["organizerAt-cancelled", "recordRefunds"],
])("the next step of %s is %s", (name, step) => {
  expect(stepOf(name)).toBe(step);
  if (step) expect(STEPS).toHaveProperty(step);
});

test("after closing only the organizer is asked to extend, and only once", () => {
  const { closesAt } = SAMPLES.organizer.group;
  const late = Date.parse(closesAt) + HOUR;
  expect(stepOf("stranger", late)).toBeNull();
  expect(stepOf("owing", late)).toBe("pay");
  expect(stepOf("coOrganizer", late)).toBe("pay");
  expect(stepOf("organizerWithPending", late)).toBe("extend");
  expect(stepOf("organizer", late, { extendedAt: closesAt })).toBeNull();
});

test("a missed handover comes before a top-up", () => {
  const membership = { ...SAMPLES.owingTopUp.group.membership, fulfilmentStatus: "missed" };
  expect(stepOf("owingTopUp", Date.now(), { status: "completed", membership })).toBe("collect");
});

test("an extension offers only days that end within its 14 days", () => {
  const days = (closesAt, span) =>
    extensionDays({ ...SAMPLES.organizer.group, closesAt }, Date.parse(closesAt) + span);
  const endOfDay = "2027-01-11T20:59:59.999Z";
  expect(days(endOfDay, -DAY)).toEqual({ min: "2027-01-12", max: "2027-01-25" });
  expect(days(endOfDay, DAY + HOUR)).toEqual({ min: "2027-01-13", max: "2027-01-25" });
  expect(days("2027-01-11T06:00:00.000Z", 0)).toEqual({ min: "2027-01-11", max: "2027-01-24" });
});

test("each stage has its own short text for the chat, in both languages, with nothing private", () => {
  const groups = Object.entries(SAMPLES)
    .filter(([name]) => /^organizer($|At)/.test(name))
    .map(([, { group }]) => group);
  expect(groups).toHaveLength(7);
  const openings = groups.map((group) => {
    const text = announcement(group);
    const [amharic, english, link] = text.split("\n\n");
    expect(amharic).toMatch(/[ሀ-ፚ]{3}/);
    expect(english).not.toMatch(/[ሀ-ፚ]/);
    expect(link).toContain(`/app/group/${group.id}`);
    expect(amharic + english).not.toMatch(/0900000|Abel|{{|undefined|groups\./);
    expect(text.length).toBeLessThan(600);
    return english.split("\n")[0];
  });
  expect(new Set(openings).size).toBe(7);
});

import { DAY, HOUR } from "@kircha/rules";

import { extensionDays } from "./closing";
import { nextStep } from "./nextStep";
import { NO_TASKS, paidMembership, sampleGroup, sampleMembership } from "./samples";
import { STEPS } from "./steps";

const now = Date.now();
const closed = { closesAt: new Date(now - HOUR).toISOString() };
const left = { leftAt: "2027-01-04T07:00:00.000Z", remainingCents: 0 };
const member = (changes) => ({ membership: sampleMembership(changes) });
const paid = (status, changes) => ({
  status,
  membership: paidMembership({ requestedCuts: ["ribs"], ...changes }),
});
const organizer = (status, tasks) => ({ status, tasks: { ...NO_TASKS, ...tasks } });

test.each([
  ["a stranger to an open group", {}, "join"],
  ["a stranger to a full group", { sharesTaken: 10 }, null],
  ["a stranger after closing", closed, null],
  ["a member who owes", member(), "pay"],
  ["a member who owes, after closing", { ...member(), ...closed }, "pay"],
  ["a member with a part pending", member({ pendingCents: 1, pendingCount: 1 }), "pay"],
  [
    "a member with all pending",
    member({ pendingCents: 300_000, pendingCount: 1 }),
    "setPreferences",
  ],
  [
    "the same, with cuts chosen",
    member({ pendingCents: 300_000, pendingCount: 1, requestedCuts: [] }),
    "awaitConfirmation",
  ],
  ["a rejected payer", member({ rejectedCount: 1 }), "fixPayment"],
  ["a member under an old agreement", member({ mustAcceptAgreement: true }), "acceptAgreement"],
  ["a former member", member(left), "join"],
  ["a former member who is owed", member({ ...left, refundDueCents: 5 }), "awaitRefund"],
  ["a paid member with shares still free", paid("open"), "invite"],
  ["a paid member of a funded group", paid("funded"), null],
  [
    "a member who owes a top-up",
    paid("purchased", { remainingCents: 5, requestedCuts: null }),
    "pay",
  ],
  ["a member at Butchered", paid("butchered", { requestedCuts: null }), "viewAllocation"],
  ["a member at Ready", paid("ready"), "book"],
  ["a member who has booked", paid("ready", { fulfilmentStatus: "scheduled" }), "collect"],
  [
    "a member who missed the handover",
    paid("completed", { fulfilmentStatus: "missed", remainingCents: 5 }),
    "collect",
  ],
  [
    "a member who is owed surplus at the end",
    paid("completed", { refundDueCents: 5 }),
    "awaitRefund",
  ],
  ["a member of a cancelled group", paid("cancelled", { requestedCuts: null }), null],
  ["the organizer of an empty group", { ...organizer("open"), sharesTaken: 0 }, "join"],
  ["an organizer with no share", organizer("open"), "invite"],
  [
    "an organizer with claims waiting",
    { ...organizer("open", { pendingCount: 1 }), ...member() },
    "reviewPayments",
  ],
  [
    "an organizer after closing",
    { ...organizer("open", { pendingCount: 1 }), ...closed },
    "extend",
  ],
  [
    "the same, once extended",
    { ...organizer("open"), ...closed, extendedAt: closed.closesAt },
    null,
  ],
  ["an organizer at Funded", organizer("funded"), "recordPurchase"],
  ["an organizer at Purchased", organizer("purchased", { refundsDueCount: 2 }), "recordButchering"],
  ["an organizer at Butchered", organizer("butchered"), "markReady"],
  ["an organizer at Ready", organizer("ready"), "handOver"],
  ["an organizer who cancelled", organizer("cancelled", { refundsDueCount: 1 }), "recordRefunds"],
])("the next step of %s", (_, changes, step) => {
  expect(nextStep(sampleGroup(changes), now)).toBe(step);
  if (step) expect(STEPS).toHaveProperty(step);
});

test("an extension offers only days that end within its 14 days", () => {
  const days = (closesAt, span) =>
    extensionDays(sampleGroup({ closesAt }), Date.parse(closesAt) + span);
  const endOfDay = "2027-01-11T20:59:59.999Z";
  expect(days(endOfDay, -DAY)).toEqual({ min: "2027-01-12", max: "2027-01-25" });
  expect(days(endOfDay, DAY + HOUR)).toEqual({ min: "2027-01-13", max: "2027-01-25" });
  expect(days("2027-01-11T06:00:00.000Z", 0)).toEqual({ min: "2027-01-11", max: "2027-01-24" });
});

import { DAY } from "./calendar.js";

/** Every limit on size, number and rate. docs/running.md lists the same. */
export const LIMITS = {
  // Quotas, refused with 409
  pendingPaymentsPerBill: 10,
  paymentsPerBill: 200,
  editsPerPayment: 10,
  movesPerBill: 100,
  openGroupsPerUser: 20,
  unpaidMembershipsPerUser: 20,
  unpaidOrdersPerUser: 10,
  agreementVersions: 20,
  coOrganizers: 2,
  comingSlots: 200,

  // Rates, refused with 429
  joinsPerHour: 30,
  wrongHandoverCodesPerHour: 5,

  // Times
  shareLinkLifetime: 3 * DAY,
  unpaidSlotHold: DAY,
};

import { DAY, HOUR, MINUTE } from "./calendar.js";

const MB = 1024 * 1024;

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
  requestChangesAfterPurchase: 50,

  // Rates, refused with 429
  requestsPerMinute: 12_000,
  codesInAllPerHour: 1000,
  percentOfCodesForAddress: 10,
  percentOfCodesForNewContacts: 50,
  codesForContactPerHour: 12,
  codesForContactFromAddressPerHour: 6,
  triesPerCode: 5,
  wrongCodesForContactPerHour: 30,
  wrongCodesFromAddressPerHour: 15,
  uploadsAtOncePerUser: 4,
  noticeWaitsPerUser: 20,
  repeatsToldADay: 3,
  joinsPerHour: 30,
  wrongHandoverCodesPerHour: 5,

  // Sizes, refused with 413
  jsonBytes: 1 * MB,
  receiptBytes: 16 * MB,
  receiptPixels: 64_000_000,
  receiptSide: 20_000,
  receiptDecodingBytes: 75 * MB,
  receiptDecodingTime: 15_000,

  // Fields, refused with 400. Lengths are in letters
  birr: 100_000_000,
  kg: 5000,
  shares: 40,
  slotPlaces: 1000,
  orderQuantity: 500,
  orderLines: 20,
  moneyLines: 20,
  paymentsPerRequest: 100,
  noticesPerRequest: 1000,
  pageSize: 100,
  jsonValues: 10_000,
  namedValues: 50,
  nameLength: 40,
  labelLength: 40,
  referenceLength: 40,
  titleLength: 60,
  cityLength: 60,
  accountLength: 60,
  keyLength: 60,
  accountNameLength: 80,
  placeLength: 120,
  noteLength: 200,
  tokenLength: 200,
  contactLength: 300,
  pastedReferenceLength: 500,
  agreementLength: 5000,

  // Text that is read on the phone
  pastedMessageLength: 20_000,
  pastedInboxLength: 200_000,

  // Work in flight in one process
  uploadsAtOnce: 48,
  bytesInTransit: 16 * MB,

  // Messages to a closed app, which wait for the next day
  messagesADayForAMember: 5,
  messagesADayForAGroup: 120,

  // Times
  codeLifetime: 10 * MINUTE,
  tokenLifetime: 15 * MINUTE,
  sessionLifetime: 180 * DAY,
  requestTime: 5 * MINUTE,
  requestMemory: 60 * DAY,
  // Under the 30 to 60 seconds after which carriers and proxies drop a silent connection.
  noticeWait: 25_000,
  gatewayWait: 10_000,
  lockWait: 4000,
  statementTime: 10_000,
  shortestOutage: HOUR,
  shareLinkLifetime: 3 * DAY,
  messageDelay: 10 * MINUTE,
  messageLifetime: 14 * DAY,
  unpaidSlotHold: DAY,
};

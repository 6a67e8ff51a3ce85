export default [
  {
    name: "Payments",
    path: "group/:groupId/payments",
    title: "treasury.title",
    load: () => import("./PaymentsScreen"),
  },
  {
    name: "MatchMessages",
    path: "group/:groupId/payments/match",
    title: "treasury.match.title",
    load: () => import("./MatchMessagesScreen"),
  },
  {
    name: "MemberPayments",
    path: "group/:groupId/payments/member/:membershipId",
    title: "treasury.title",
    load: () => import("./MemberPaymentsScreen"),
  },
];

export default [
  { name: "Pay", path: "pay", title: "payments.pay.title", load: () => import("./pay/PayScreen") },
  {
    name: "CorrectPayment",
    path: "payment/:paymentId/correct",
    title: "payments.correct.title",
    load: () => import("./pay/CorrectPaymentScreen"),
  },
  {
    name: "MyPayments",
    path: "membership/:membershipId/payments",
    title: "payments.mine.title",
    load: () => import("./track/MyPaymentsScreen"),
  },
  {
    name: "EarlierPayments",
    path: "membership/:membershipId/earlier-payments",
    title: "payments.mine.title",
    load: () => import("./track/EarlierPaymentsScreen"),
  },
  {
    name: "Statement",
    path: "group/:groupId/statement",
    title: "payments.statement.title",
    load: () => import("./statement/StatementScreen"),
  },
  {
    name: "Payments",
    path: "group/:groupId/payments",
    title: "ledger.title",
    load: () => import("./manage/PaymentsScreen"),
  },
  {
    name: "MatchMessages",
    path: "group/:groupId/payments/match",
    title: "match.title",
    load: () => import("./match/MatchMessagesScreen"),
  },
  {
    name: "MemberPayments",
    path: "group/:groupId/payments/member/:membershipId",
    title: "ledger.title",
    load: () => import("./collect/MemberPaymentsScreen"),
  },
];

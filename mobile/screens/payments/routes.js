export default [
  { name: "Pay", path: "pay", title: "payments.pay.title", load: () => import("./PayScreen") },
  {
    name: "CorrectPayment",
    path: "payment/:paymentId/correct",
    title: "payments.correct.title",
    load: () => import("./CorrectPaymentScreen"),
  },
  {
    name: "MyPayments",
    path: "membership/:membershipId/payments",
    title: "payments.mine.title",
    load: () => import("./MyPaymentsScreen"),
  },
  {
    name: "Statement",
    path: "group/:groupId/statement",
    title: "payments.statement.title",
    load: () => import("./StatementScreen"),
  },
];

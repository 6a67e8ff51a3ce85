export default [
  {
    name: "Agreement",
    path: "group/:groupId/agreement",
    title: "members.agreement.title",
    load: () => import("./join/AgreementScreen"),
  },
];

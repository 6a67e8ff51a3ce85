export default [
  {
    name: "Outbox",
    path: "outbox",
    title: "common.outbox.title",
    load: () => import("./OutboxScreen"),
  },
];

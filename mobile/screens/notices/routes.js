export default [
  {
    name: "Notices",
    path: "notices",
    title: "notices.title",
    load: () => import("./NoticesScreen"),
  },
];

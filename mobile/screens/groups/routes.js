export default [
  {
    name: "CreateGroup",
    path: "create-group",
    title: "groups.form.screen",
    load: () => import("./CreateGroupScreen"),
  },
  {
    name: "GroupDetail",
    path: "group/:groupId",
    title: "groups.detail.title",
    load: () => import("./GroupDetailScreen"),
  },
  {
    name: "AboutGroup",
    path: "group/:groupId/about",
    title: "groups.step.about",
    load: () => import("./AboutGroupScreen"),
  },
  {
    name: "EditGroup",
    path: "group/:groupId/edit",
    title: "groups.edit.title",
    load: () => import("./EditGroupScreen"),
  },
  {
    name: "Progress",
    path: "group/:groupId/progress",
    title: "groups.console.progress",
    load: () => import("./ProgressScreen"),
  },
  {
    name: "CorrectFigures",
    path: "group/:groupId/progress/:stage",
    title: "groups.progress.correction",
    load: () => import("./CorrectFiguresScreen"),
  },
];

export default [
  {
    name: "EditProfile",
    path: "profile/edit",
    title: "profile.edit",
    load: () => import("./EditProfileScreen"),
  },
  {
    name: "PastGroups",
    path: "profile/past-groups",
    title: "profile.pastGroups",
    load: () => import("./PastGroupsScreen"),
  },
];

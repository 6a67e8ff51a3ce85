export default [
  {
    name: "Agreement",
    path: "group/:groupId/agreement",
    title: "members.agreement.title",
    load: () => import("./join/AgreementScreen"),
  },
  {
    name: "Members",
    path: "group/:groupId/members",
    title: "members.title",
    load: () => import("./MembersScreen"),
  },
  {
    name: "AddMembers",
    path: "group/:groupId/add-members",
    title: "members.add.title",
    load: () => import("./AddMembersScreen"),
  },
  {
    name: "Member",
    path: "group/:groupId/members/:membershipId",
    title: "members.share.title",
    load: () => import("./share/MemberScreen"),
  },
  {
    name: "PassOn",
    path: "membership/:membershipId/pass-on",
    title: "members.pass.title",
    load: () => import("./pass/PassOnScreen"),
  },
  {
    name: "TakeShare",
    path: "share/:membershipId/:token",
    title: "members.take.title",
    load: () => import("./pass/TakeShareScreen"),
  },
];

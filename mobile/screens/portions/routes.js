export default [
  {
    name: "Portions",
    path: "membership/:membershipId/portions",
    title: "portions.choose.title",
    load: () => import("./choose/PortionsScreen"),
  },
  {
    name: "MyAllocation",
    path: "group/:groupId/my-allocation",
    title: "portions.mine.title",
    load: () => import("./heaps/MyAllocationScreen"),
  },
  {
    name: "Heaps",
    path: "group/:groupId/heaps",
    title: "portions.mine.everyHeap",
    load: () => import("./heaps/HeapsScreen"),
  },
  {
    name: "Cutting",
    path: "group/:groupId/cutting",
    title: "portions.cutting.title",
    load: () => import("./cutting/CuttingScreen"),
  },
  {
    name: "Allocation",
    path: "group/:groupId/allocation",
    title: "portions.sheet.title",
    load: () => import("./AllocationScreen"),
  },
];

export default [
  {
    name: "Portions",
    path: "membership/:membershipId/portions",
    title: "portions.choose.title",
    load: () => import("./PortionsScreen"),
  },
  {
    name: "MyAllocation",
    path: "group/:groupId/my-allocation",
    title: "portions.mine.title",
    load: () => import("./MyAllocationScreen"),
  },
  {
    name: "Heaps",
    path: "group/:groupId/heaps",
    title: "portions.mine.everyHeap",
    load: () => import("./HeapsScreen"),
  },
  {
    name: "Allocation",
    path: "group/:groupId/allocation",
    title: "portions.sheet.title",
    load: () => import("./AllocationScreen"),
  },
];

export default [
  {
    name: "Fulfilment",
    path: "membership/:membershipId/fulfilment",
    title: "fulfilment.title",
    load: () => import("./FulfilmentScreen"),
  },
  {
    name: "Slots",
    path: "group/:groupId/slots",
    title: "fulfilment.slot.title",
    load: () => import("./SlotsScreen"),
  },
  {
    name: "AddSlot",
    path: "group/:groupId/slots/new",
    title: "fulfilment.slot.add",
    load: () => import("./AddSlotScreen"),
  },
  {
    name: "EditSlot",
    path: "slot/:slotId",
    title: "fulfilment.slot.edit",
    load: () => import("./EditSlotScreen"),
  },
];

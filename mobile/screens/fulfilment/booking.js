// The form's side of BookingFields. `prefix` is the booking's path in the request body.

export const KINDS = ["pickup", "delivery"];
export const KIND_ICONS = { pickup: "walk-outline", delivery: "bicycle-outline" };

export const bookingDraftKey = (owner) => `booking:${owner.membershipId ?? owner.orderId}`;

export const placesLeft = (slot) => slot.capacity - slot.booked;

export const isFull = (slot, heldSlotId) => slot.id !== heldSlotId && placesLeft(slot) <= 0;

/** A delivery loses its address and phone when its share is passed on. */
export const lacksAddress = (fulfilment) =>
  Boolean(fulfilment?.slotId) && fulfilment.kind === "delivery" && !fulfilment.address;

/** A share as rules/permissions.js takes it. */
export const shareOf = (membership, fulfilment) => ({
  ...membership,
  fulfilmentStatus: fulfilment?.status ?? null,
});

export const slotsOfKind = (slots, kind) => slots.filter((slot) => slot.kind === kind);

export const bookingValues = ({ kind, slotId, address, phone }, prefix = "") => ({
  [`${prefix}kind`]: kind ?? "pickup",
  [`${prefix}slotId`]: slotId ?? "",
  [`${prefix}address`]: address ?? "",
  [`${prefix}phone`]: phone ?? "",
});

/** A slot that has ended or been removed since it was chosen counts as no choice. */
export const chosenSlot = (values, slots, prefix = "") =>
  slotsOfKind(slots, values[`${prefix}kind`]).find(({ id }) => id === values[`${prefix}slotId`]);

export function bookingInput(values, slots, prefix = "") {
  const [kind, address, phone] = ["kind", "address", "phone"].map((name) => values[prefix + name]);
  const slotId = chosenSlot(values, slots, prefix)?.id;
  return kind === "delivery" ? { kind, slotId, address, phone } : { kind, slotId };
}

/** Whether any slot of the chosen kind has a free place, or is the one already held. */
export const hasRoom = (values, slots, { prefix = "", heldSlotId } = {}) =>
  slotsOfKind(slots, values[`${prefix}kind`]).some((slot) => !isFull(slot, heldSlotId));

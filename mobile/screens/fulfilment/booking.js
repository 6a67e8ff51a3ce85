// The form's side of BookingFields. `prefix` is the booking's path in the request body.

export const KINDS = ["pickup", "delivery"];
export const KIND_ICONS = { pickup: "walk-outline", delivery: "bicycle-outline" };

export const bookingDraftKey = (owner) => `booking:${owner.membershipId ?? owner.orderId}`;

export const placesLeft = (slot) => slot.capacity - slot.booked;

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

/** Whether a slot has been chosen, or one with a free place could be. */
export const canBook = (values, slots, prefix = "") =>
  Boolean(chosenSlot(values, slots, prefix)) ||
  slotsOfKind(slots, values[`${prefix}kind`]).some((slot) => placesLeft(slot) > 0);

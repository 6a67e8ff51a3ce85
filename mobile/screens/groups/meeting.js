import { hasReached, isOver } from "@kircha/rules";

export const dayOf = ({ slaughterAt }, format) =>
  format.dayDate(slaughterAt) + format.words.comma + format.time(slaughterAt);

export const placeOf = ({ pickupPoint, city }, format) =>
  pickupPoint + format.words.comma + format.city(city);

/** From Funded until the viewer has their meat, when and where matter more than the money. */
export function meetingLeads({ status, restricted, membership }) {
  if (restricted || !hasReached(status, "funded")) return false;
  return !isOver(status) || membership?.fulfilmentStatus === "missed";
}

/** When, where, whom to call and the viewer's own booking, each as `{ key, icon, text }`. */
export function meetingLines(group, t, format) {
  const { slaughterAt, contactPhone, membership } = group;
  const booking = membership?.fulfilmentStatus === "scheduled" && membership.booking;
  return [
    slaughterAt && {
      key: "day",
      icon: "calendar-outline",
      text: t("groups.tell.day", { when: dayOf(group, format) }),
    },
    { key: "place", icon: "location-outline", text: placeOf(group, format) },
    booking && {
      key: "booking",
      icon: booking.kind === "pickup" ? "walk-outline" : "bicycle-outline",
      text: t(`groups.meeting.${booking.kind}`, {
        when: format.window(booking.start, booking.end),
      }),
    },
    contactPhone && {
      key: "phone",
      icon: "phone-portrait-outline",
      text: t("groups.meeting.call", { phone: format.spaced(contactPhone) }),
    },
  ].filter(Boolean);
}

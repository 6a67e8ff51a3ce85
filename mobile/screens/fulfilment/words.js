import { addisDay, amountToPay } from "@kircha/rules";

/** "Heap 2 · 33.33 kg". The weight is known from butchering on, and the number once lots are drawn. */
export const heapText = ({ heap, kg, kgEstimated }, t, format) =>
  [heap !== null && t("fulfilment.heap", { heap }), kg !== null && format.apiKg(kg, kgEstimated)]
    .filter(Boolean)
    .join(" · ");

/** A slot's hours. The day is written apart from them, so an end on a later day names its own. */
export const hoursOf = ({ start, end }, format) =>
  addisDay(start) === addisDay(end)
    ? format.timeRange(start, end)
    : `${format.time(start)} – ${format.dateTime(end)}`;

/** What a member has yet to send, and what they have sent that waits; or "" if nothing is owed. */
export function debtText(member, t, format) {
  if (member.remainingCents === 0) return "";
  const say = (key, cents) =>
    cents > 0 && t(`fulfilment.roster.${key}`, { amount: format.birr(cents) });
  return [say("owes", amountToPay(member)), say("pending", member.pendingCents)]
    .filter(Boolean)
    .join("\n");
}

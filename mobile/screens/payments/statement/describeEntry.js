import { sum } from "@kircha/rules";

import { shownReference } from "../paymentState";

const MONEY_IN = { icon: "checkmark", tone: "success" };
const WAITING = { icon: "time-outline", tone: "warning" };
const UNDONE = { icon: "arrow-undo-outline", tone: "error" };
const PERSON = { icon: "person-outline", tone: "neutral" };
const STAGE = { icon: "flag-outline", tone: "success" };
const EDIT = { icon: "create-outline", tone: "neutral" };

const LOOKS = {
  payment_submitted: WAITING,
  payment_resubmitted: WAITING,
  payment_confirmed: MONEY_IN,
  cash_recorded: MONEY_IN,
  payment_recorded: MONEY_IN,
  payment_rejected: { icon: "close", tone: "error" },
  payment_reversed: UNDONE,
  payment_retracted: { ...UNDONE, tone: "neutral" },
  receipt_attached: { icon: "receipt-outline", tone: "neutral" },
  refund_recorded: { icon: "return-down-back-outline", tone: "info" },
  refund_voided: UNDONE,
  money_moved: { icon: "arrow-forward", tone: "info" },
  move_voided: UNDONE,
  member_joined: PERSON,
  member_added: PERSON,
  shares_added: PERSON,
  share_passed: PERSON,
  member_withdrew: PERSON,
  member_released: PERSON,
  handed_over: MONEY_IN,
  handover_missed: WAITING,
  handover_doubted: { icon: "alert-circle-outline", tone: "error" },
  missed_undone: { ...UNDONE, tone: "neutral" },
  group_created: STAGE,
  group_funded: STAGE,
  group_reopened: { ...STAGE, tone: "warning" },
  group_purchased: STAGE,
  group_butchered: STAGE,
  lots_drawn: STAGE,
  group_ready: STAGE,
  group_completed: STAGE,
  group_cancelled: { icon: "close", tone: "error" },
};

/** How each field that an entry can report as changed is written. */
function fieldWriters(t, format) {
  const list = (items) => items.join(", ") || t("payments.history.none");
  const method = (id) => t(`payments.method.${id}`);
  const lines = (all) =>
    list(all.map(({ label, amountCents }) => `${label} ${format.birr(amountCents)}`));
  return {
    title: String,
    animal: (animal) => t(`ui.animal.${animal}`),
    targetPriceCents: format.birr,
    shareCount: String,
    deliveryFeeCents: format.birr,
    city: format.city,
    pickupPoint: String,
    slaughterAt: format.dateTime,
    contactPhone: String,
    listed: (listed) => t(`payments.history.${listed ? "listed" : "unlisted"}`),
    acceptedMethods: (ids) => list(ids.map(method)),
    receivingAccountName: String,
    receivingAccounts: (bills) =>
      list(Object.entries(bills).map(([id, number]) => `${method(id)} ${number}`)),
    actualPriceCents: format.birr,
    liveWeightKg: (kg) => format.apiKg(kg),
    costs: lines,
    income: lines,
    meatKg: (kg, figures) => format.apiKg(kg, figures.meatEstimated),
    cutWeights: (weights) =>
      list(
        Object.entries(weights).map(([id, kg]) => `${t(`portions.cut.${id}`)} ${format.apiKg(kg)}`),
      ),
  };
}

function changesOf({ from, to }, t, format) {
  if (!to) return [];
  return Object.entries(fieldWriters(t, format)).flatMap(([name, write]) => {
    const [before, after] = [from, to].map((figures) =>
      (figures[name] ?? null) === null ? t("payments.history.none") : write(figures[name], figures),
    );
    if (before === after) return [];
    return t("payments.history.change", {
      field: t(`payments.history.field.${name}`),
      before,
      after,
    });
  });
}

/** i18next's context, for the types that have more than one sentence. */
function variantOf({ type, data }) {
  if (type === "payment_confirmed") return data.selfConfirmed ? "own" : undefined;
  if (type === "price_expected") return data.expectedPriceCents === null ? "none" : undefined;
  if (type === "group_cancelled") return data.by;
  if (type === "order_updated") return data.status;
  if (type === "handed_over") return data.collectedBy && "collector";
  if (type === "handover_doubted") return data.why;
  return data.collection;
}

/** Whether someone who runs the group did what the sentence puts down to a member. Staff stay unnamed. */
const actedForAnother = ({ type, actorName, subjectName }, sentence) =>
  Boolean(actorName && subjectName) &&
  !["reference_freed", "order_updated"].includes(type) &&
  !sentence.includes(actorName);

/** A history entry as `{ icon, tone, sentence, details, label }`, in the reader's language. */
export function describeEntry(entry, t, format) {
  const { type, data } = entry;
  const say = (key, more) => t(`payments.history.${key}`, more);
  const cents =
    data.receivedCents ??
    data.amountCents ??
    data.actualPriceCents ??
    data.expectedPriceCents ??
    data.totalCents ??
    0;
  const shares = data.added ?? data.shares ?? data.shareCount;
  const [costsCents, incomeCents] = [data.costs, data.income].map((lines = []) =>
    type === "group_purchased" ? sum(lines, (line) => line.amountCents) : 0,
  );
  const reference = data.reference && shownReference(data);

  // A newer server may write a type that this app does not know.
  const sentence = t([`payments.history.entry.${type}`, "payments.history.unknown"], {
    context: variantOf(entry),
    actor: entry.actorName,
    name: entry.subjectName,
    newName: data.newName,
    toName: data.toName,
    collector: data.collectedBy,
    when: data.start && format.window(data.start, data.end),
    amount: format.birr(cents),
    method: data.method && t(`payments.method.${data.method}`),
    shares: shares && t("payments.history.shares", { count: shares }),
    version: data.agreementVersion,
    date: data.closesAt && format.date(data.closesAt),
    kg: data.meatKg && format.apiKg(data.meatKg, data.meatEstimated),
  });

  const details = [
    actedForAnother(entry, sentence) && say("by", { actor: entry.actorName }),
    data.receivedCents &&
      data.receivedCents !== data.amountCents &&
      say("claimed", { amount: format.birr(data.amountCents) }),
    data.feeChangeCents && say("fee", { amount: format.signedBirr(data.feeChangeCents) }),
    costsCents && say("costs", { amount: format.birr(costsCents) }),
    incomeCents && say("income", { amount: format.birr(incomeCents) }),
    reference && say("reference", { reference }),
    data.reason && say("reason", { reason: data.reason }),
    data.note && say("note", { note: data.note }),
    ...changesOf(data, t, format),
  ].filter(Boolean);

  let label = null;
  if (data.selfConfirmed) label = say("selfConfirmed");
  else if (["cash_recorded", "payment_recorded"].includes(type)) label = say("recorded");
  else if (data.collectedBy) label = say("withoutCode");
  return { ...(LOOKS[type] ?? EDIT), sentence, details, label };
}

import { section } from "../manage/rows";

const VERDICT_TONES = { exact: "success", amount_differs: "warning", likely: "warning" };

/** A claim's mark against the pasted messages, as `{tone, icon, text}`. */
export function describeVerdict({ t, format }, { result, reason, ambiguous, message }, payment) {
  if (!message) {
    const tone = reason === "message_used" ? "error" : "neutral";
    return { tone, text: t(`match.verdict.${reason ?? "not_found"}`) };
  }
  const facts = {
    amount: format.birr(message.amountCents),
    reference: message.reference ?? message.altReference,
    method: message.method && t(`payments.method.${message.method}`),
  };
  const say = (key) => t(`match.verdict.${key}`, facts);
  const isLikely = result === "likely";
  const sentences = [
    say(isLikely ? reason : result),
    reason === "amount" && facts.reference && say("itsReference"),
    isLikely && message.amountCents !== payment.amountCents && say("itsAmount"),
    ambiguous && reason !== "shared_reference" && say("ambiguous"),
  ];
  return {
    tone: VERDICT_TONES[result],
    icon: "chatbubble-ellipses",
    text: sentences.filter(Boolean).join(" "),
  };
}

export const withResult = (match, result) =>
  match.claims.filter((verdict) => verdict.result === result);

/** The review: every pending claim and every received message, each under one heading. */
export function matchRows(t, match) {
  const part = (kind, items) =>
    section(kind, items, {
      title: t(`match.${kind}.title`, { number: items.length }),
      subtitle: t(`match.${kind}.hint`),
    });
  return [
    ...["exact", "amount_differs", "likely", "not_found"].flatMap((result) =>
      part(result, withResult(match, result)),
    ),
    ...part("unclaimed", match.unclaimed),
    ...part("alreadyConfirmed", match.alreadyConfirmed),
  ];
}

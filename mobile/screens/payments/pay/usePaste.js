import { paymentFromMessage, toDecimal } from "@kircha/rules";
import { useState } from "react";

/**
 * Fills `form` from a bank's message. The message shows its owner's balance, so its text is never
 * kept. What was read from it joins the draft as `reading`, so that its warnings outlive a restart.
 */
export function usePaste(form, payee) {
  const [refusal, setRefusal] = useState(null);
  const { reading } = form.values;
  const acceptedMethods = [...payee.acceptedMethods, ...payee.formerMethods];

  function fill(next) {
    const { method, reference, amountCents } = next;
    const changes = { reading: next, method };
    if (amountCents !== null) changes.amountCents = toDecimal(amountCents);
    // An earlier message's reference, or a preset method, must not pass for this message's.
    if (reference !== null) changes.reference = reference;
    else if (form.values.reference === reading?.reference) changes.reference = "";
    form.update(changes);
  }

  return {
    reading: refusal ?? reading,
    read: (text) => paymentFromMessage(text, { ...payee, acceptedMethods }),
    show(next) {
      if (!next.problem) fill(next);
      setRefusal(next.problem ? next : null);
      form.controls.get("message")?.reveal();
    },
  };
}

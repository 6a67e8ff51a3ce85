import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../../hooks/useAction";
import { useUser } from "../../../hooks/useUser";
import { refreshVisible } from "../../../store/visible";
import { showToast } from "../../../utils/toast";
import { countAll, countOne, moveOfferAfter } from "./counting";

/** Stands for a key, where the request is for all of the sure transfers. */
export const ALL = "all sure";

/**
 * Makes transfers count, one request at a time: `all(transfers)`, or `one(transfer, choice)`. What
 * failed is given by `refusalOf(key)`. Trying again is safe, since a key counts only once.
 */
export function useCounting(ledger, onMoveOffer) {
  const user = useUser();
  const { t } = useTranslation();
  const [refusals, setRefusals] = useState({});
  const [subject, setSubject] = useState(null);

  async function perform(transfers, choice) {
    setSubject(choice ? transfers[0].key : ALL);
    const desk = { ledger, refusalOf, t };
    if (!choice) return countAll(desk, transfers);
    await countOne(desk, transfers[0], choice);
    return {};
  }

  const action = useAction(perform, {
    onSuccess(refused, transfers, choice) {
      setRefusals(refused);
      const counted = transfers
        .filter(({ key }) => !refused[key])
        .map((each) => ({ ...each, ...choice }));
      const wasCounted = ledger.payment(choice?.contributionId)?.status === "confirmed";
      if (wasCounted) return showToast(t("match.tied"));
      if (counted.length > 0) showToast(t("match.confirmed", { count: counted.length }));
      onMoveOffer(moveOfferAfter(ledger, counted, user));
    },
    // The server may have saved what it could not answer.
    onError: (error) => error.retryable && refreshVisible(),
  });

  function refusalOf(key) {
    return (key === subject && action.failure) || refusals[key];
  }

  return {
    all: (transfers) => action.run(transfers),
    one: (transfer, choice) => action.run([transfer], choice),
    busy: action.busy,
    isOn: (key) => action.busy && subject === key,
    refusalOf,
  };
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { queueFormPhoto } from "../../../store/receipts";
import { drafts } from "../../../store/userData";
import { isSameTransfer, payDraftKey } from "./transfer";

/**
 * A payment that bears the draft's id was saved, though its reply never came. That finishes the
 * draft, so that it cannot be mistaken for a payment still to be made. A draft that has since been
 * changed into another transfer is kept.
 */
export function useLostReply(bill, { paused = false, onFound } = {}) {
  const focused = useIsFocused();
  const key = payDraftKey(bill);
  const draft = drafts.useValue(key);
  const saved = bill.contributions.find(({ id }) => id === draft?.id);
  const found = focused && !paused && saved && isSameTransfer(saved, { ...saved, ...draft.edits });

  const finish = useEffectEvent(() => {
    queueFormPhoto(key, saved.id);
    drafts.remove(key);
    onFound?.(saved);
  });
  useEffect(() => {
    if (found) finish();
  }, [found]);
}

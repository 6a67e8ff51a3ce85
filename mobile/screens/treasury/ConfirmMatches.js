import { sum } from "@kircha/rules";

import ActionError from "../../components/ActionError";
import Button from "../../components/Button";
import Text from "../../components/Text";
import { useOnline } from "../../hooks/useOnline";
import { bulkEffect } from "./effects";
import { useWords } from "./useWords";

/** The one button for all exact matches, under what it will do. */
export default function ConfirmMatches({ book, claims, action }) {
  const { t, format } = useWords();
  const online = useOnline();
  const { paidCount, fundsGroup, refundDueCents } = bulkEffect(book, claims);
  const parts = [
    format.birr(sum(claims, (claim) => claim.amountCents)),
    paidCount > 0 && t("treasury.match.paidCount", { count: paidCount }),
    fundsGroup && t("treasury.effect.funds"),
    refundDueCents > 0 && t("treasury.effect.over", { amount: format.birr(refundDueCents) }),
  ];
  return (
    <>
      {/* The button is the retry: it sends the claims that are on the list now. */}
      <ActionError action={{ error: action.error }} />
      <Text variant="small" color="textSecondary" align="center">
        {parts.filter(Boolean).join(" · ")}
      </Text>
      <Button
        icon="checkmark-done"
        label={t("treasury.match.confirmAll", { count: claims.length })}
        busy={action.busy}
        disabled={!online}
        onPress={() => action.run(claims)}
      />
    </>
  );
}

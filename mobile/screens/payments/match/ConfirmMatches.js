import { sum } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ActionError from "../../../components/feedback/ActionError";
import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import { useOnline } from "../../../hooks/useOnline";
import { useFormat } from "../../../utils/format";
import { bulkEffect } from "../decide/effects";

/** The one button for all exact matches, under what it will do. */
export default function ConfirmMatches({ ledger, claims, action }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { paidCount, fundsGroup, refundDueCents } = bulkEffect(ledger, claims);
  const parts = [
    format.birr(sum(claims, (claim) => claim.amountCents)),
    paidCount > 0 && t("match.paidCount", { count: paidCount }),
    fundsGroup && t("ledger.effect.funds"),
    refundDueCents > 0 && t("ledger.effect.over", { amount: format.birr(refundDueCents) }),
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
        label={t("match.confirmAll", { count: claims.length })}
        busy={action.busy}
        disabled={!online}
        onPress={() => action.run(claims)}
      />
    </>
  );
}

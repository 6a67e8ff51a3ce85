import { sum } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import ActionError from "../../../components/feedback/ActionError";
import { useOnline } from "../../../hooks/useOnline";
import { errorText } from "../../../utils/errorText";
import { useFormat } from "../../../utils/format";
import { bulkEffect } from "../decide/effects";
import { ALL } from "./useCounting";

/** The one button for all sure transfers, under what it will do. */
export default function ConfirmSure({ ledger, transfers, counting }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const failure = counting.refusalOf(ALL);
  const { paidCount, fundsGroup, refundDueCents } = bulkEffect(ledger, transfers);
  const parts = [
    format.birr(sum(transfers, ({ amountCents }) => amountCents)),
    paidCount > 0 && t("match.paidCount", { count: paidCount }),
    fundsGroup && t("ledger.effect.funds"),
    refundDueCents > 0 && t("ledger.effect.over", { amount: format.birr(refundDueCents) }),
  ];
  return (
    <>
      {/* The button is the retry: it sends the transfers that are on the list now. */}
      <ActionError action={{ error: failure && errorText(t, failure) }} />
      <Text variant="small" color="textSecondary" align="center">
        {parts.filter(Boolean).join(" · ")}
      </Text>
      <Button
        icon="checkmark-done"
        label={t("match.confirmAll", { count: transfers.length })}
        busy={counting.isOn(ALL)}
        disabled={!online || (counting.busy && !counting.isOn(ALL))}
        onPress={() => counting.all(transfers)}
      />
    </>
  );
}

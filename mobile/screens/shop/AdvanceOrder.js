import { nextOrderStage } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { advanceOrder } from "../../api/orders";
import ActionSheet from "../../components/sheets/ActionSheet";
import Button from "../../components/buttons/Button";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";

export default function AdvanceOrder({ order }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  // The sheet keeps the step it was opened for, even if another operator moves the order meanwhile.
  const [to, setTo] = useState(null);
  const next = nextOrderStage(order.status);

  return (
    <>
      <Button
        label={t(`operator.advance.${next}`)}
        disabled={!online}
        onPress={() => setTo(next)}
      />
      {to && (
        <ActionSheet
          title={t(`operator.advance.${to}`)}
          message={t("operator.advance.message", { name: order.displayName })}
          rows={[
            order.remainingCents > 0 && {
              label: t("operator.advance.owed"),
              value: format.birr(order.remainingCents),
              color: "warningText",
            },
          ]}
          onClose={() => setTo(null)}
          form={{ submit: () => advanceOrder(order.id, to) }}
        />
      )}
    </>
  );
}

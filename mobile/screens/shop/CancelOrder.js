import { reasonSchema } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { cancelOrder } from "../../api/orders";
import ActionSheet from "../../components/sheets/ActionSheet";
import Button from "../../components/buttons/Button";
import ReasonField from "../../components/fields/ReasonField";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";

const REASONS = { buyer: ["mind", "mistake"], operator: ["stock", "unpaid", "asked"] };

/** The button and its sheet. `by` is "buyer" or "operator". */
export default function CancelOrder({ order, by }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const reasons = REASONS[by].filter((id) => id !== "unpaid" || order.remainingCents > 0);
  const row = (name, cents) =>
    cents > 0 && { label: t(`shop.cancel.${name}`), value: format.birr(cents) };

  return (
    <>
      <Button
        variant="dangerQuiet"
        label={t("shop.cancel.action")}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ActionSheet
          danger
          title={t("shop.cancel.title")}
          message={t("shop.cancel.message")}
          rows={[row("refund", order.paidCents), row("pending", order.pendingCents)]}
          confirmLabel={t("shop.cancel.action")}
          cancelLabel={t("shop.cancel.keep")}
          onClose={() => setOpen(false)}
          form={{
            draft: `cancel-order:${order.id}`,
            initial: { reason: "" },
            schema: reasonSchema,
            submit: (input) => cancelOrder(order.id, input),
            success: t("shop.cancel.done"),
          }}
        >
          {(form) => (
            <ReasonField form={form} reasons={reasons.map((id) => t(`shop.cancel.reason.${id}`))} />
          )}
        </ActionSheet>
      )}
    </>
  );
}

import { reasonSchema } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { voidMove, voidRefund } from "../../../api/payments";
import ReasonField from "../../../components/fields/ReasonField";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useFormat } from "../../../utils/format";

/** Voids the `refund` or the `move`, whichever is given. */
export default function VoidSheet({ ledger, refund, move, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, amountCents } = refund ?? move;
  const say = (key, more) => t(`ledger.void.${key}`, { context: move && "move", ...more });
  const names = move ? { from: move.fromName, to: move.toName } : { name: ledger.nameOn(refund) };
  const reasons = move ? ["mistake"] : ["mistake", "failed"];
  return (
    <ActionSheet
      danger
      title={say("title")}
      message={say("effect", { ...names, amount: format.birr(amountCents) })}
      confirmLabel={say("action")}
      onClose={onClose}
      form={{
        draft: `void:${id}`,
        initial: { reason: "" },
        schema: reasonSchema,
        submit: (input) => (move ? voidMove : voidRefund)(id, input),
        success: say("done"),
      }}
    >
      {(form) => <ReasonField form={form} reasons={reasons.map((key) => say(`reasons.${key}`))} />}
    </ActionSheet>
  );
}

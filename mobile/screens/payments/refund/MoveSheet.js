import { formatBirr, moveSchema, readBirr, toDecimal } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { moveMoney } from "../../../api/payments";
import AmountField from "../../../components/fields/AmountField";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import SelectField from "../../../components/fields/SelectField";
import ActionSheet from "../../../components/sheets/ActionSheet";
import { useFormat } from "../../../utils/format";

/**
 * Pays another share with what is due back to `bill`. `targets` are the shares that can take it,
 * with what they owe where the user may know that. `offered` tells that the user did not ask.
 */
export default function MoveSheet({ bill, targets, offered, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const due = bill.refundDueCents;
  const find = (id) => targets.find((target) => target.id === id);
  const mostFor = (id) => Math.min(due, find(id)?.remainingCents ?? due);
  const choice = (id) => ({ toMembershipId: id, amountCents: toDecimal(mostFor(id)) });

  function amountProblem({ toMembershipId, amountCents }) {
    if (amountCents > due) return { code: "refund_too_large", params: { amount: formatBirr(due) } };
    return amountCents > mostFor(toMembershipId) && { code: "move_too_large" };
  }

  const options = targets.map(({ id, displayName, remainingCents }) => ({
    value: id,
    label: displayName,
    subtitle: remainingCents && t("ledger.move.owes", { amount: format.birr(remainingCents) }),
  }));

  return (
    <ActionSheet
      title={t(offered ? "ledger.move.offer" : "ledger.move.open")}
      message={t("ledger.move.effect", { name: bill.displayName, amount: format.birr(due) })}
      confirmLabel={t("ledger.move.action")}
      cancelLabel={offered ? t("ledger.move.decline") : undefined}
      onClose={onClose}
      form={{
        draft: `move:${bill.id}`,
        initial: choice(targets.length === 1 ? targets[0].id : null),
        read: { amountCents: readBirr },
        schema: moveSchema,
        check: (values) => ({
          toMembershipId: !find(values.toMembershipId) && { code: "cannot_move_there" },
          amountCents: amountProblem(values),
        }),
        creates: true,
        submit: (input) => moveMoney(bill.id, input),
        success: t("ledger.move.done"),
      }}
    >
      {(form) => (
        <>
          <FormChoice
            form={form}
            name="toMembershipId"
            as={SelectField}
            label={t("ledger.move.to")}
            options={options}
            onChange={(id) => form.update(choice(id))}
          />
          <FormField
            form={form}
            name="amountCents"
            as={AmountField}
            label={t("payments.field.amount")}
            hint={options.find(({ value }) => value === form.values.toMembershipId)?.subtitle}
          />
        </>
      )}
    </ActionSheet>
  );
}

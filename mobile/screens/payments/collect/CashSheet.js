import { amountToPay, readBirr, toDecimal, transferSchema } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { submitContribution } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import FormField from "../../../components/fields/FormField";
import { useFormat } from "../../../utils/format";
import { payerOf } from "../paymentState";
import { recordsOf } from "../manage/ledger";
import { describeConfirming } from "../decide/effects";

export default function CashSheet({ ledger, bill, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [payments] = useState(() => recordsOf(bill, ledger.payments));
  const toPay = amountToPay(bill);
  const claimsCash = payments.some(
    ({ status, method }) => status === "pending" && method === "cash",
  );

  function effect({ amountCents }) {
    const { value } = readBirr(amountCents);
    if (!value) return null;
    const { tone, text } = describeConfirming({ t, format }, bill, value, ledger.group);
    return <Banner tone={tone} title={text} />;
  }

  return (
    <ActionSheet
      title={t("ledger.cash.title", { name: bill.displayName })}
      message={t(ledger.group ? "ledger.cash.seenByGroup" : "ledger.cash.seenByBuyer")}
      rows={[
        { label: t("ledger.figures.owed"), value: format.birr(bill.remainingCents) },
        bill.pendingCents > 0 && {
          label: t("ledger.figures.pending"),
          value: format.birr(bill.pendingCents),
        },
      ]}
      confirmLabel={t("ledger.cash.action")}
      onClose={onClose}
      form={{
        // With the count in its key, the id of cash whose reply was lost never serves later cash.
        draft: `cash:${bill.id}:${payments.length}`,
        initial: { amountCents: toPay > 0 ? toDecimal(toPay) : "" },
        read: { amountCents: readBirr },
        toInput: (values) => ({ ...values, ...payerOf(bill), method: "cash" }),
        schema: transferSchema,
        creates: true,
        submit: submitContribution,
        success: t("ledger.cash.done"),
      }}
    >
      {(form) => (
        <>
          {claimsCash && <Banner message={t("ledger.cash.alreadyClaimed")} />}
          <FormField
            form={form}
            name="amountCents"
            as={AmountField}
            label={t("payments.field.amount")}
          />
          {effect(form.values)}
        </>
      )}
    </ActionSheet>
  );
}

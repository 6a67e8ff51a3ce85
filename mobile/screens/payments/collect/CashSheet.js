import { amountToPay, readBirr, toDecimal, transferSchema } from "@kircha/rules";
import { useState } from "react";

import { submitContribution } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import FormField from "../../../components/fields/FormField";
import { payerOf } from "../paymentState";
import { recordsOf } from "../manage/ledger";
import { describeConfirming } from "../decide/effects";
import { useWords } from "../manage/useWords";

export default function CashSheet({ book, account, onClose }) {
  const words = useWords();
  const { t, format } = words;
  const [payments] = useState(() => recordsOf(account, book.payments));
  const toPay = amountToPay(account);
  const claimsCash = payments.some(
    ({ status, method }) => status === "pending" && method === "cash",
  );

  function effect({ amountCents }) {
    const { value } = readBirr(amountCents);
    if (!value) return null;
    const { tone, text } = describeConfirming(words, account, value, book.group);
    return <Banner tone={tone} title={text} />;
  }

  return (
    <ActionSheet
      title={t("ledger.cash.title", { name: account.displayName })}
      message={t(book.group ? "ledger.cash.seenByGroup" : "ledger.cash.seenByBuyer")}
      rows={[
        { label: t("ledger.figures.owed"), value: format.birr(account.remainingCents) },
        account.pendingCents > 0 && {
          label: t("ledger.figures.pending"),
          value: format.birr(account.pendingCents),
        },
      ]}
      confirmLabel={t("ledger.cash.action")}
      onClose={onClose}
      form={{
        // With the count in its key, the id of cash whose reply was lost never serves later cash.
        draft: `cash:${account.id}:${payments.length}`,
        initial: { amountCents: toPay > 0 ? toDecimal(toPay) : "" },
        read: { amountCents: readBirr },
        toInput: (values) => ({ ...values, ...payerOf(account), method: "cash" }),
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

import { amountToPay, readBirr, toDecimal, transferSchema } from "@kircha/rules";
import { useState } from "react";

import { submitContribution } from "../../api/payments";
import ActionSheet from "../../components/ActionSheet";
import AmountField from "../../components/AmountField";
import Banner from "../../components/Banner";
import FormField from "../../components/FormField";
import { payerOf } from "../payments/paymentState";
import { recordsOf } from "./book";
import { describeConfirming } from "./effects";
import { useWords } from "./useWords";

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
      title={t("treasury.cash.title", { name: account.displayName })}
      message={t(book.group ? "treasury.cash.seenByGroup" : "treasury.cash.seenByBuyer")}
      rows={[
        { label: t("treasury.figures.owed"), value: format.birr(account.remainingCents) },
        account.pendingCents > 0 && {
          label: t("treasury.figures.pending"),
          value: format.birr(account.pendingCents),
        },
      ]}
      confirmLabel={t("treasury.cash.action")}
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
        success: t("treasury.cash.done"),
      }}
    >
      {(form) => (
        <>
          {claimsCash && <Banner message={t("treasury.cash.alreadyClaimed")} />}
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

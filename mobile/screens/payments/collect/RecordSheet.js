import {
  amountToPay,
  likelyDouble,
  normalizeReference,
  readBirr,
  toDecimal,
  transferSchema,
} from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { submitContribution } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import { useFormat } from "../../../utils/format";
import { payerOf } from "../paymentState";
import { recordsOf } from "../manage/ledger";
import { describeConfirming, describeDouble } from "../decide/effects";
import MethodField from "../pay/MethodField";

/** Money that the confirmer has received from `bill`'s payer, by any method. It counts at once. */
export default function RecordSheet({ ledger, bill, onClose, onReceived }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [payments] = useState(() => recordsOf(bill, ledger.payments));
  const toPay = amountToPay(bill);

  function consequences({ method, reference, ...values }) {
    const amountCents = readBirr(values.amountCents).value;
    if (!amountCents) return null;
    const typed = { ...payerOf(bill), amountCents, method };
    typed.reference = method === "cash" ? "" : normalizeReference(method, reference);
    const double = likelyDouble(typed, ledger.payments);
    const { tone, text } = describeConfirming({ t, format }, bill, amountCents, ledger.group);
    return (
      <>
        {double && <Banner message={describeDouble({ t, format }, ledger, double)} />}
        <Banner tone={tone} title={text} />
      </>
    );
  }

  return (
    <ActionSheet
      title={t("ledger.record.title", { name: bill.displayName })}
      message={t(ledger.group ? "ledger.record.seenByGroup" : "ledger.record.seenByBuyer")}
      rows={[
        { label: t("ledger.figures.owed"), value: format.birr(bill.remainingCents) },
        bill.pendingCents > 0 && {
          label: t("ledger.figures.pending"),
          value: format.birr(bill.pendingCents),
        },
      ]}
      confirmLabel={t("ledger.record.action")}
      onClose={onClose}
      form={{
        // With the count in its key, the id of a payment whose reply was lost serves no later one.
        draft: `cash:${bill.id}:${payments.length}`,
        initial: { amountCents: toPay > 0 ? toDecimal(toPay) : "", method: "cash", reference: "" },
        read: { amountCents: readBirr },
        toInput: ({ amountCents, method, reference }) => ({
          ...payerOf(bill),
          amountCents,
          method,
          ...(method !== "cash" && { reference }),
        }),
        schema: transferSchema,
        creates: true,
        submit: submitContribution,
        success: t("ledger.record.done"),
        onSuccess: ({ receivedCents }) => onReceived(bill, receivedCents),
      }}
    >
      {(form) => (
        <>
          <FormChoice form={form} name="method" as={MethodField} />
          {form.values.method !== "cash" && (
            <FormField
              form={form}
              name="reference"
              label={t("payments.field.reference")}
              hint={ledger.group ? t("ledger.record.referenceHint") : undefined}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
          <FormField
            form={form}
            name="amountCents"
            as={AmountField}
            label={t("payments.field.amount")}
          />
          {!form.busy && consequences(form.values)}
        </>
      )}
    </ActionSheet>
  );
}

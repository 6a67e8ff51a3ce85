import { formatBirr, normalizeReference, readBirr, toDecimal, transferSchema } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { recordRefund } from "../../../api/payments";
import ActionSheet from "../../../components/sheets/ActionSheet";
import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import CopyRow from "../../../components/buttons/CopyRow";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import MethodField from "../pay/MethodField";
import { payerOf } from "../paymentState";
import { recordsOf } from "../manage/ledger";

export default function RefundSheet({ ledger, bill, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [refundCount] = useState(() => recordsOf(bill, ledger.refunds).length);
  const isOwn = useUser().id === bill.userId;
  const due = bill.refundDueCents;
  const lastPaid = recordsOf(bill, ledger.decided).find(({ status }) => status === "confirmed");
  const toOthers = bill.phone ? "sendFirst" : "askWhere";
  const [advice, method] = isOwn ? ["own", "cash"] : [toOthers, lastPaid?.method];

  function afterwards({ amountCents }) {
    const { value } = readBirr(amountCents);
    if (value === due) return t("ledger.refund.inFull");
    const isPart = value > 0 && value < due;
    return isPart ? t("ledger.refund.inPart", { amount: format.birr(due - value) }) : undefined;
  }

  // One transfer can repay a son and his mother, so this only warns.
  function usedForAnother({ method: chosen, reference }) {
    const typed = chosen && chosen !== "cash" && normalizeReference(chosen, reference);
    const other = ledger.refunds.find(
      (refund) =>
        refund.reference === typed && !refund.voidedAt && ledger.billOf(refund).id !== bill.id,
    );
    return (
      other && <Banner message={t("ledger.refund.sameReference", { name: ledger.nameOn(other) })} />
    );
  }

  return (
    <ActionSheet
      title={t("ledger.refund.title", { name: bill.displayName })}
      message={t(`ledger.refund.${advice}`, { amount: format.birr(due) })}
      confirmLabel={t("ledger.refund.action")}
      onClose={onClose}
      form={{
        // With the count in its key, the id of a refund whose reply was lost never serves the next.
        draft: `refund:${bill.id}:${refundCount}`,
        initial: { amountCents: toDecimal(due), method, reference: "" },
        read: { amountCents: readBirr },
        toInput: ({ reference, ...values }) => ({
          ...values,
          ...payerOf(bill),
          ...(values.method !== "cash" && { reference }),
        }),
        schema: transferSchema,
        check: ({ amountCents }) => ({
          amountCents: amountCents > due && {
            code: "refund_too_large",
            params: { amount: formatBirr(due) },
          },
        }),
        creates: true,
        submit: recordRefund,
        success: t("ledger.refund.done"),
      }}
    >
      {(form) => (
        <>
          {advice === "sendFirst" ? (
            <CopyRow spaced label={t("ledger.member.phone")} value={bill.phone} />
          ) : null}
          <FormField
            form={form}
            name="amountCents"
            as={AmountField}
            label={t("payments.field.amount")}
            hint={afterwards(form.values)}
          />
          <FormChoice form={form} name="method" as={MethodField} />
          {form.values.method !== "cash" && (
            <FormField
              form={form}
              name="reference"
              label={t("payments.field.reference")}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          {usedForAnother(form.values)}
        </>
      )}
    </ActionSheet>
  );
}

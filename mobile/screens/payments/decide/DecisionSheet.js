import { paymentState } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import ActionSheet from "../../../components/sheets/ActionSheet";
import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import SummaryRows from "../../../components/display/SummaryRows";
import { useFormat } from "../../../utils/format";
import { shownReference } from "../paymentState";

const methodAndReference = (t, record) =>
  [t(`payments.method.${record.method}`), shownReference(record)].filter(Boolean).join(" · ");

/**
 * A sheet that decides on `payment` as it was when the sheet opened. If the payment changes
 * meanwhile, the decision waits until the confirmer has looked at the new one.
 */
export default function DecisionSheet({ ledger, payment, onReview, form, children, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = ledger.payment(payment.id) ?? payment;
  const isSettled = latest.status !== payment.status;
  const isStale = isSettled || latest.version !== payment.version;
  const name = ledger.nameOn(payment);
  const reference = shownReference(payment);

  const rows = [
    { label: t("ledger.payment.from"), value: name },
    { label: t("payments.field.method"), value: t(`payments.method.${payment.method}`) },
    reference && { label: t("payments.field.reference"), value: reference },
    {
      label: t(`ledger.payment.${payment.status === "pending" ? "claimed" : "received"}`),
      value: format.birr(payment.receivedCents ?? payment.amountCents),
      strong: true,
    },
  ];

  const change = (live) =>
    isSettled ? (
      <Banner
        tone="info"
        message={t("ledger.stale.settled", {
          status: t(`payments.status.${paymentState(latest)}`),
        })}
      />
    ) : (
      <Banner
        title={t("ledger.stale.changed", { name })}
        message={t("ledger.stale.now", {
          amount: format.birr(latest.amountCents),
          details: methodAndReference(t, latest),
        })}
      >
        <Button
          compact
          variant="secondary"
          label={t("ledger.stale.review")}
          onPress={() => {
            live.reset();
            onReview(latest);
          }}
        />
      </Banner>
    );

  return (
    <ActionSheet
      {...sheet}
      disabled={isStale}
      form={{
        ...form,
        toInput: (values) => ({ ...(form.toInput?.(values) ?? values), version: payment.version }),
      }}
    >
      {(live) =>
        // While the request is out, the change may be this very decision.
        isStale && !live.busy ? (
          change(live)
        ) : (
          <>
            <SummaryRows rows={rows} />
            {children(live)}
          </>
        )
      }
    </ActionSheet>
  );
}

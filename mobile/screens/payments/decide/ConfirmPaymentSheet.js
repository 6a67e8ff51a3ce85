import { confirmSchema, readBirr } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { confirmContribution } from "../../../api/payments";
import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import Checkbox from "../../../components/fields/Checkbox";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import ReasonField from "../../../components/fields/ReasonField";
import { useFormat } from "../../../utils/format";
import PaymentFlags from "./PaymentFlags";
import DecisionSheet from "./DecisionSheet";
import { describeConfirming } from "./effects";

export default function ConfirmPaymentSheet({ onReceived, ...decision }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ledger, payment } = decision;
  const bill = ledger.billOf(payment);

  const form = {
    draft: `confirm:${payment.id}:${payment.version}`,
    initial: { differs: false, receivedCents: "", note: "" },
    // The amount is read only while its field is shown.
    toInput: ({ differs: shown, receivedCents, note }) =>
      shown ? { receivedCents: readBirr(receivedCents).value, note } : {},
    check(values) {
      if (!values.differs) return {};
      const { value, error } = readBirr(values.receivedCents);
      return {
        receivedCents: error && { code: error },
        note: value !== payment.amountCents && !values.note.trim() && t("ledger.confirm.why"),
      };
    },
    schema: confirmSchema,
    submit: (input) => confirmContribution(payment.id, input),
    onSuccess: ({ receivedCents }) => onReceived(bill, receivedCents),
    success: t("ledger.confirm.done"),
  };

  function effect(values) {
    const cents = values.differs ? readBirr(values.receivedCents).value : payment.amountCents;
    if (!cents) return null;
    const { tone, text } = describeConfirming({ t, format }, bill, cents, ledger.group);
    return <Banner tone={tone} title={text} />;
  }

  return (
    <DecisionSheet
      {...decision}
      title={t("ledger.confirm.title")}
      confirmLabel={t("ledger.confirm.action")}
      form={form}
    >
      {(live) => (
        <>
          <PaymentFlags ledger={ledger} payment={payment} />
          {!live.values.differs && effect(live.values)}
          <FormChoice
            form={live}
            name="differs"
            as={Checkbox}
            label={t("ledger.confirm.differs")}
          />
          {live.values.differs && (
            <>
              <FormField
                form={live}
                name="receivedCents"
                as={AmountField}
                label={t("ledger.confirm.arrived")}
                autoFocus={live.values.receivedCents === ""}
              />
              {effect(live.values)}
              <ReasonField
                form={live}
                name="note"
                label={t("ledger.confirm.note")}
                reasons={["fee", "typo"].map((key) => t(`ledger.confirm.notes.${key}`))}
              />
            </>
          )}
        </>
      )}
    </DecisionSheet>
  );
}

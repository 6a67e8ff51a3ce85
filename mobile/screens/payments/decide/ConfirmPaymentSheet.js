import { confirmSchema, readBirr, toDecimal } from "@kircha/rules";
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
import { describeVerdict } from "../match/matching";
import MessageExcerpt from "../match/MessageExcerpt";
import Remark from "./Remark";

export default function ConfirmPaymentSheet({ verdict, ...decision }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ledger, payment } = decision;
  const arrived = verdict?.message?.amountCents ?? payment.amountCents;
  const differs = arrived !== payment.amountCents;

  const form = {
    // Nothing that was read from a message is saved on the phone.
    draft: verdict ? undefined : `confirm:${payment.id}:${payment.version}`,
    initial: {
      differs,
      receivedCents: differs ? toDecimal(arrived) : "",
      note: differs ? t("ledger.confirm.notes.message") : "",
    },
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
    submit: (input) =>
      confirmContribution(payment.id, { ...input, messageKey: verdict?.message?.key }),
    success: t("ledger.confirm.done"),
  };

  function effect(values) {
    const cents = values.differs ? readBirr(values.receivedCents).value : payment.amountCents;
    if (!cents) return null;
    const { tone, text } = describeConfirming(
      { t, format },
      ledger.billOf(payment),
      cents,
      ledger.group,
    );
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
          {verdict ? <Remark {...describeVerdict({ t, format }, verdict, payment)} /> : null}
          <MessageExcerpt message={verdict?.message} />
          <PaymentFlags payment={payment} />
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
                autoFocus={!differs && live.values.receivedCents === ""}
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

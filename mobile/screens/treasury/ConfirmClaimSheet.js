import { confirmSchema, readBirr, toDecimal } from "@kircha/rules";

import { confirmContribution } from "../../api/payments";
import AmountField from "../../components/AmountField";
import Banner from "../../components/Banner";
import Checkbox from "../../components/Checkbox";
import FormChoice from "../../components/FormChoice";
import FormField from "../../components/FormField";
import ReasonField from "../../components/ReasonField";
import ClaimFlags from "./ClaimFlags";
import DecisionSheet from "./DecisionSheet";
import { describeConfirming } from "./effects";
import { describeVerdict } from "./matching";
import MessageExcerpt from "./MessageExcerpt";
import Remark from "./Remark";
import { useWords } from "./useWords";

export default function ConfirmClaimSheet({ verdict, ...decision }) {
  const words = useWords();
  const { t } = words;
  const { book, payment } = decision;
  const arrived = verdict?.message?.amountCents ?? payment.amountCents;
  const differs = arrived !== payment.amountCents;

  const form = {
    // Nothing that was read from a message is saved on the phone.
    draft: verdict ? undefined : `confirm:${payment.id}:${payment.version}`,
    initial: {
      differs,
      receivedCents: differs ? toDecimal(arrived) : "",
      note: differs ? t("treasury.confirm.notes.message") : "",
    },
    // The amount is read only while its field is shown.
    toInput: ({ differs: shown, receivedCents, note }) =>
      shown ? { receivedCents: readBirr(receivedCents).value, note } : {},
    check(values) {
      if (!values.differs) return {};
      const { value, error } = readBirr(values.receivedCents);
      return {
        receivedCents: error && { code: error },
        note: value !== payment.amountCents && !values.note.trim() && t("treasury.confirm.why"),
      };
    },
    schema: confirmSchema,
    submit: (input) =>
      confirmContribution(payment.id, { ...input, messageKey: verdict?.message?.key }),
    success: t("treasury.confirm.done"),
  };

  function effect(values) {
    const cents = values.differs ? readBirr(values.receivedCents).value : payment.amountCents;
    if (!cents) return null;
    const { tone, text } = describeConfirming(words, book.accountOf(payment), cents, book.group);
    return <Banner tone={tone} title={text} />;
  }

  return (
    <DecisionSheet
      {...decision}
      title={t("treasury.confirm.title")}
      confirmLabel={t("treasury.confirm.action")}
      form={form}
    >
      {(live) => (
        <>
          {verdict ? <Remark {...describeVerdict(words, verdict, payment)} /> : null}
          <MessageExcerpt message={verdict?.message} />
          <ClaimFlags payment={payment} />
          {!live.values.differs && effect(live.values)}
          <FormChoice
            form={live}
            name="differs"
            as={Checkbox}
            label={t("treasury.confirm.differs")}
          />
          {live.values.differs && (
            <>
              <FormField
                form={live}
                name="receivedCents"
                as={AmountField}
                label={t("treasury.confirm.arrived")}
                autoFocus={!differs && live.values.receivedCents === ""}
              />
              {effect(live.values)}
              <ReasonField
                form={live}
                name="note"
                label={t("treasury.confirm.note")}
                reasons={["fee", "typo"].map((key) => t(`treasury.confirm.notes.${key}`))}
              />
            </>
          )}
        </>
      )}
    </DecisionSheet>
  );
}

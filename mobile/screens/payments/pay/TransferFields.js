import { normalizeReference, parseBirr, paymentState, toDecimal } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import AmountField from "../../../components/fields/AmountField";
import Banner from "../../../components/feedback/Banner";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import Stack from "../../../components/layout/Stack";
import { useFormat } from "../../../utils/format";
import MethodField from "./MethodField";
import { wordingFor } from "../paymentState";
import { isSameTransfer, oddReference, openCents, outcomeOf } from "./transfer";

const BIRR = 100;

/** All that is open, and a half and a quarter of it in whole birr. */
function quickAmounts(open, t) {
  if (open === 0) return [];
  const part = (parts) => Math.ceil(open / parts / BIRR) * BIRR;
  const parts = open >= 100 * BIRR ? { half: part(2), quarter: part(4) } : {};
  return Object.entries({ all: open, ...parts }).map(([name, cents]) => ({
    label: t(`payments.quick.${name}`),
    value: toDecimal(cents),
  }));
}

function referenceHint({ method, reference }, others, t) {
  const stored = normalizeReference(method, reference);
  if (!method || stored === "") return t("payments.reference.where");
  const twin = others.find((other) => isSameTransfer(other, { method, reference }));
  if (twin)
    return t("payments.reference.own", { status: t(`payments.status.${paymentState(twin)}`) });
  return oddReference({ method, reference }, t);
}

const isWholeMessage = (text) => text.length > 40 && text.trim().split(/\s+/).length > 4;

/** Method, reference and amount, for a new payment or for the one being `corrected`. */
export default function TransferFields({ form, paste, bill, corrected }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { values } = form;
  const cents = parseBirr(values.amountCents);
  const others = bill.contributions.filter(
    ({ id, retractedAt }) => id !== corrected?.id && !retractedAt,
  );
  const { acceptedMethods, formerMethods } = bill.payee;
  const own = bill.isOrganizer && "cash";
  const methods = new Set([
    ...acceptedMethods,
    ...formerMethods,
    own,
    corrected?.method,
    values.method,
  ]);
  const inCash = values.method === "cash";

  return (
    <>
      <FormChoice
        form={form}
        name="method"
        as={MethodField}
        methods={[...methods].filter(Boolean)}
        hint={inCash ? t("payments.reference.cash", wordingFor(bill)) : undefined}
        // A reference is unique per method, so its refusal goes with a change of method.
        onChange={(method) => form.update({ method, reference: values.reference })}
      />
      {!inCash && (
        <FormField
          form={form}
          name="reference"
          label={t("payments.field.reference")}
          onChangeText={(text) =>
            isWholeMessage(text) ? paste.show(paste.read(text)) : form.set("reference", text)
          }
          hint={referenceHint(values, others, t)}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
        />
      )}
      <Stack gap="sm">
        <FormField
          form={form}
          name="amountCents"
          as={AmountField}
          label={t("payments.field.amount")}
          quick={quickAmounts(openCents(bill, corrected), t)}
        />
        {cents > 0 && <Banner {...outcomeOf(bill, cents, corrected, t, format)} />}
      </Stack>
    </>
  );
}

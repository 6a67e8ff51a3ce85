import { ACCOUNT_DIGITS, accountLooksRight, METHODS, WALLETS } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Chips from "../../../components/buttons/Chips";
import FormChoice from "../../../components/fields/FormChoice";
import FormField from "../../../components/fields/FormField";
import Stack from "../../../components/layout/Stack";
import { accountField, methodsNeedingAccount } from "./payeeForm";

function accountKind(method) {
  if (WALLETS.includes(method)) return { label: "groups.payee.wallet", keypad: "phone" };
  if (method === "other_bank") return { label: "groups.payee.otherBank", keypad: "text" };
  return { label: "groups.payee.bank", keypad: "number" };
}

/** Where money is sent, for a group or the shop. The form's side is in payeeForm.js. */
export default function PayeeFields({ form }) {
  const { t } = useTranslation();
  const nameOf = (method) => t(`payments.method.${method}`);

  function doubt(method) {
    const typed = form.values[accountField(method)];
    if (!typed || accountLooksRight(method, typed)) return undefined;
    const digits = ACCOUNT_DIGITS[method]?.join("–");
    return t(digits ? "groups.payee.oddAccount" : "groups.payee.oddPhone", { digits });
  }

  return (
    <Stack gap="lg">
      <FormChoice
        form={form}
        name="acceptedMethods"
        as={Chips}
        multiple
        label={t("groups.payee.methods")}
        options={METHODS.map((method) => ({ value: method, label: nameOf(method) }))}
      />
      {methodsNeedingAccount(form.values).map((method) => (
        <FormField
          key={method}
          form={form}
          name={accountField(method)}
          label={t(accountKind(method).label, { method: nameOf(method) })}
          warning={doubt(method)}
          keypad={accountKind(method).keypad}
        />
      ))}
      <FormField
        form={form}
        name="receivingAccountName"
        label={t("groups.payee.name")}
        hint={t("groups.payee.nameHint")}
        autoCapitalize="words"
      />
    </Stack>
  );
}

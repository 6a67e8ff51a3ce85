import { METHODS, WALLETS } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import SelectField from "../../../components/fields/SelectField";

const INITIALS = {
  telebirr: "TB",
  cbe: "CBE",
  cbe_birr: "CB",
  mpesa: "MP",
  awash: "AW",
  dashen: "DB",
  abyssinia: "BoA",
  other_bank: "B",
  cash: "Br",
};

function iconOf(method) {
  if (method === "cash") return "cash-outline";
  return WALLETS.includes(method) ? "phone-portrait-outline" : "business-outline";
}

export default function MethodField({ methods = METHODS, label, ...props }) {
  const { t } = useTranslation();
  const options = methods.map((method) => ({
    value: method,
    label: t(`payments.method.${method}`),
    initials: INITIALS[method],
  }));
  return (
    <SelectField
      label={label ?? t("payments.field.method")}
      options={options}
      icon={props.value ? iconOf(props.value) : undefined}
      {...props}
    />
  );
}

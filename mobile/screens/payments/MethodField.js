import { METHODS } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import SelectField from "../../components/SelectField";
import { METHOD_INITIALS } from "./methods";

export default function MethodField({ methods = METHODS, label, ...props }) {
  const { t } = useTranslation();
  const options = methods.map((method) => ({
    value: method,
    label: t(`payments.method.${method}`),
    initials: METHOD_INITIALS[method],
  }));
  return <SelectField label={label ?? t("payments.field.method")} options={options} {...props} />;
}

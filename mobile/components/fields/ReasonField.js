import { useTranslation } from "react-i18next";

import Chips from "../buttons/Chips";
import FormField from "./FormField";
import Stack from "../layout/Stack";

/** A form's `reason`: typed, or filled by one tap on a common one. */
export default function ReasonField({ form, reasons = [], name = "reason", label, ...field }) {
  const { t } = useTranslation();
  return (
    <Stack>
      {reasons.length > 0 && (
        <Chips
          accessibilityLabel={t("common.commonReasons")}
          options={reasons.map((reason) => ({ value: reason, label: reason }))}
          value={form.values[name]}
          onChange={(reason) => form.set(name, reason)}
        />
      )}
      <FormField form={form} name={name} label={label ?? t("common.reason")} {...field} />
    </Stack>
  );
}

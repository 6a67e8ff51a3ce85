import { useTranslation } from "react-i18next";

import FormField from "../../../components/fields/FormField";
import { useFormat } from "../../../utils/format";

export default function LiveWeightField({ form }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="liveWeightKg"
      label={t("groups.progress.liveWeight")}
      hint={t("groups.progress.liveWeightHint")}
      keypad="decimal"
      suffix={useFormat().words.kg}
    />
  );
}

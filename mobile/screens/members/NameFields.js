import { useTranslation } from "react-i18next";

import FormField from "../../components/fields/FormField";

/** A named member's `name` and `phone`. */
export default function NameFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField form={form} name="name" label={t("members.name")} autoCapitalize="words" />
      <FormField form={form} name="phone" label={t("members.phone")} keypad="phone" optional />
    </>
  );
}

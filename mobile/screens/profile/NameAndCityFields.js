import { useTranslation } from "react-i18next";

import CityField from "../../components/fields/CityField";
import FormChoice from "../../components/fields/FormChoice";
import FormField from "../../components/fields/FormField";

export default function NameAndCityFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="displayName"
        label={t("profile.name")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormChoice form={form} name="city" as={CityField} label={t("profile.city")} />
    </>
  );
}

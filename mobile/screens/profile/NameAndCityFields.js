import { useTranslation } from "react-i18next";

import CityField from "../../components/CityField";
import FormChoice from "../../components/FormChoice";
import FormField from "../../components/FormField";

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

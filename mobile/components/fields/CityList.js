import { canonicalCity, CITIES, searchCities } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../utils/format";
import Field from "./Field";
import OptionList from "./OptionList";

export default function CityList({ label, value, anyLabel, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState("");

  const typed = canonicalCity(search);
  const isUnlisted = (name) => name && !CITIES.some((city) => city.name === name);
  const options = [
    !typed && anyLabel && { value: "", label: anyLabel },
    !typed && isUnlisted(value) && { value, label: value },
    ...searchCities(search).map(({ name }) => ({ value: name, label: format.city(name) })),
    isUnlisted(typed) && { value: typed, label: t("ui.city.use", { name: typed }), icon: "add" },
  ].filter(Boolean);

  return (
    <>
      <Field
        aria-label={t("ui.city.search")}
        placeholder={t("ui.city.search")}
        icon="search"
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => typed && onChoose(options[0].value)}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <OptionList label={label} options={options} value={value} onChoose={onChoose} />
    </>
  );
}

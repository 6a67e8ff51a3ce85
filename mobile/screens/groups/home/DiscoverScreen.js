import { ANIMALS } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { discoverUrl } from "../../../api/groups";
import AnimalArt from "../../../components/art/AnimalArt";
import CityField from "../../../components/fields/CityField";
import Row from "../../../components/layout/Row";
import SelectField from "../../../components/fields/SelectField";
import { usePagedList } from "../../../hooks/usePagedList";
import { useUser } from "../../../hooks/useUser";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import GroupList from "./GroupList";
import OpenGroupCard from "./OpenGroupCard";

export default function DiscoverScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCity = useUser()?.city;
  const [chosenCity, setCity] = useState(null);
  const [animal, setAnimal] = useState("");
  const city = chosenCity ?? homeCity;
  const list = usePagedList(discoverUrl(city, animal));

  const filters = (
    <Row wrap style={styles.filters}>
      <CityField
        compact
        label={t("groups.form.city")}
        anyLabel={t("groups.discover.anyCity")}
        value={city}
        onChange={setCity}
      />
      <SelectField
        compact
        label={t("groups.form.animal")}
        options={[
          { value: "", label: t("groups.discover.anyAnimal") },
          ...ANIMALS.map((value) => ({
            value,
            label: t(`ui.animal.${value}`),
            left: <AnimalArt animal={value} size={40} />,
          })),
        ]}
        value={animal}
        onChange={setAnimal}
      />
    </Row>
  );

  return (
    <GroupList
      list={list}
      card={OpenGroupCard}
      top={filters}
      emptyAnimal={animal || "sheep"}
      emptyHint={
        city
          ? t("groups.discover.emptyIn", { city: format.city(city) })
          : t("groups.discover.emptyAnywhere")
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: 0, marginVertical: -space.xs },
});

import { cutsOf, cutWeights, parseKg, toDecimal } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import Field from "../../../components/fields/Field";
import Row from "../../../components/layout/Row";
import Section from "../../../components/layout/Section";
import { errorText } from "../../../utils/errorText";
import { readTypedWeights } from "./cutWeightsText";

/** Optional real weights for the butchering. An empty field shows the estimate that it stands for. */
export default function CutWeightsFields({ animal, meatKgText, value, onChange, error }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);

  if (!opened && !error && Object.keys(value ?? {}).length === 0) {
    return (
      <Button
        compact
        variant="quiet"
        icon="scale-outline"
        label={t("portions.weights.open")}
        onPress={() => setOpened(true)}
      />
    );
  }

  const { weights, errors } = readTypedWeights(value);
  const meat = parseKg(meatKgText);
  const { cuts, problem } = meat ? cutWeights(animal, meat, weights) : {};
  const unreadable = Object.keys(errors).length > 0;
  const message = problem ? errorText(t, problem) : !unreadable && error;

  return (
    <Section title={t("portions.weights.title")} subtitle={t("portions.weights.hint")}>
      {message ? <Banner tone="error" message={message} /> : null}
      <Row wrap gap="md" align="flex-start">
        {cutsOf(animal).map(({ id }, index) => (
          <Field
            key={id}
            label={t(`portions.cut.${id}`)}
            keypad="decimal"
            suffix={t("portions.kg")}
            value={value?.[id] ?? ""}
            placeholder={cuts ? `≈ ${toDecimal(cuts[index].weight)}` : ""}
            onChangeText={(text) => onChange({ ...value, [id]: text })}
            error={errors[id] && errorText(t, { code: errors[id] })}
            style={styles.field}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: "40%" },
});

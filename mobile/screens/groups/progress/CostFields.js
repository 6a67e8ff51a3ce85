import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../../components/layout/Card";
import Chip from "../../../components/buttons/Chip";
import Field from "../../../components/fields/Field";
import FormControl from "../../../components/fields/FormControl";
import IconButton from "../../../components/buttons/IconButton";
import Row from "../../../components/layout/Row";
import Section from "../../../components/layout/Section";
import { useFormat } from "../../../utils/format";

const COMMON = ["butcher", "transport"];
const MAX_COSTS = 20;

export default function CostFields({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { costs } = form.values;
  const add = (label) => form.set("costs", [...costs, { label, amount: "" }]);
  const remove = (index) =>
    form.set(
      "costs",
      costs.filter((_, at) => at !== index),
    );
  const change = (index, changes) =>
    form.set(
      "costs",
      costs.map((cost, at) => (at === index ? { ...cost, ...changes } : cost)),
    );
  const unused = COMMON.map((id) => t(`groups.progress.cost.${id}`)).filter((label) =>
    costs.every((cost) => cost.label !== label),
  );

  return (
    <Section title={t("groups.progress.costs")} subtitle={t("groups.progress.costsHint")}>
      {costs.map((cost, index) => (
        <FormControl key={index} form={form} name={`costs.${index}`}>
          <Card>
            <Field
              label={t("groups.progress.costLabel", { number: index + 1 })}
              value={cost.label}
              onChangeText={(label) => change(index, { label })}
              error={form.errorFor(`costs.${index}.label`)}
              right={
                <IconButton
                  icon="trash-outline"
                  color="textSecondary"
                  label={t("groups.progress.removeCost", { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
            <Field
              label={t("groups.progress.costAmount", { number: index + 1 })}
              keypad="decimal"
              suffix={format.currency}
              value={cost.amount}
              onChangeText={(amount) => change(index, { amount })}
              error={form.errorFor(`costs.${index}.amountCents`)}
            />
          </Card>
        </FormControl>
      ))}
      {costs.length < MAX_COSTS && (
        <Row wrap style={styles.chips}>
          {unused.map((label) => (
            <Chip key={label} icon="add" label={label} onPress={() => add(label)} />
          ))}
          <Chip icon="add" label={t("groups.progress.cost.other")} onPress={() => add("")} />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});

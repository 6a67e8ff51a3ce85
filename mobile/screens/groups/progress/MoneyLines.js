import { LIMITS } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Chip from "../../../components/buttons/Chip";
import IconButton from "../../../components/buttons/IconButton";
import Field from "../../../components/fields/Field";
import FormControl from "../../../components/fields/FormControl";
import Card from "../../../components/layout/Card";
import Row from "../../../components/layout/Row";
import Section from "../../../components/layout/Section";
import { useFormat } from "../../../utils/format";

const COMMON = { costs: ["butcher", "transport"], income: ["hide"] };

/** The form's list of "costs" or of "income", each line a label and an amount. */
export default function MoneyLines({ form, name }) {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (key, more) => t(`ledger.lines.${name}.${key}`, more);
  const lines = form.values[name];
  const add = (label) => form.set(name, [...lines, { label, amount: "" }]);
  const remove = (index) =>
    form.set(
      name,
      lines.filter((_, at) => at !== index),
    );
  const change = (index, changes) =>
    form.set(
      name,
      lines.map((line, at) => (at === index ? { ...line, ...changes } : line)),
    );
  const unused = COMMON[name]
    .map((id) => say(id))
    .filter((label) => lines.every((line) => line.label !== label));

  return (
    <Section title={say("title")} subtitle={say("hint")}>
      {lines.map((line, index) => (
        <FormControl key={index} form={form} name={`${name}.${index}`}>
          <Card>
            <Field
              label={say("label", { number: index + 1 })}
              value={line.label}
              onChangeText={(label) => change(index, { label })}
              error={form.errorFor(`${name}.${index}.label`)}
              right={
                <IconButton
                  icon="trash-outline"
                  color="textSecondary"
                  label={say("remove", { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
            <Field
              label={say("amount", { number: index + 1 })}
              keypad="decimal"
              suffix={format.currency}
              value={line.amount}
              onChangeText={(amount) => change(index, { amount })}
              error={form.errorFor(`${name}.${index}.amountCents`)}
            />
          </Card>
        </FormControl>
      ))}
      {lines.length < LIMITS.moneyLines && (
        <Row wrap style={styles.chips}>
          {unused.map((label) => (
            <Chip key={label} icon="add" label={label} onPress={() => add(label)} />
          ))}
          <Chip icon="add" label={say("other")} onPress={() => add("")} />
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});

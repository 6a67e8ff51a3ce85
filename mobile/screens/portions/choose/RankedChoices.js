import { compareCut } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "../../../components/layout/Card";
import IconButton from "../../../components/buttons/IconButton";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { space } from "../../../theme";
import { useFormat } from "../../../utils/format";
import NumberDisc from "../NumberDisc";
import { COMPARED_COLORS } from "../sheetRows";
import { useCutNames } from "../useCutNames";

/** The chosen cuts in order. With `onChange` they can be moved and removed. */
export default function RankedChoices({ value, preview, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, otherName } = useCutNames();
  const without = (id) => value.filter((chosen) => chosen !== id);

  function moveUp(id, index) {
    const others = without(id);
    others.splice(index - 1, 0, id);
    onChange(others);
  }

  return (
    <Card gap="xs" style={styles.card}>
      {value.map((id, index) => (
        <Row key={id} gap="md" testID={`choice-${index + 1}`} style={styles.row}>
          <NumberDisc number={index + 1} />
          <Stack gap={0} flex>
            <Text variant="label">{name(id)}</Text>
            <Row wrap gap={6} style={styles.details}>
              <Text variant="caption" color="textSecondary">
                {otherName(id)}
              </Text>
              {preview ? (
                <Text
                  variant="caption"
                  weight="semibold"
                  color={COMPARED_COLORS[compareCut(preview, id)]}
                >
                  {t("portions.about", { kg: format.kg(preview.cuts[id]) })}
                </Text>
              ) : null}
            </Row>
          </Stack>
          {onChange ? (
            <Row gap={0}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t("portions.choose.moveUp", { cut: name(id) })}
                  onPress={() => moveUp(id, index)}
                />
              )}
              <IconButton
                icon="close"
                color="textSecondary"
                label={t("portions.choose.remove", { cut: name(id) })}
                onPress={() => onChange(without(id))}
              />
            </Row>
          ) : null}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingRight: space.xs },
  row: { minHeight: 48 },
  details: { rowGap: 0 },
});

import { cutsOf } from "@kircha/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import Touchable from "../../../components/buttons/Touchable";
import { colors, space, TOUCH } from "../../../theme";
import NumberDisc from "../NumberDisc";
import { useCutNames } from "../useCutNames";

export default function CutList({ animal, chosen, counts, onToggle }) {
  const { t } = useTranslation();
  const { name, otherName } = useCutNames();
  return (
    <View role="group" aria-label={t("portions.choose.prompt")}>
      {cutsOf(animal).map(({ id, grade }) => {
        const rank = chosen.indexOf(id) + 1;
        const others = t("portions.choose.others", { count: counts[id] });
        const spoken = [name(id), others, rank > 0 && t("portions.choose.rank", { rank })];
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={rank > 0}
            aria-label={spoken.filter(Boolean).join(", ")}
            onPress={() => onToggle(id)}
            style={styles.row}
          >
            <Stack gap={0} flex>
              <Row wrap gap={6} align="baseline" style={styles.names}>
                <Text variant="label">{name(id)}</Text>
                <Text variant="small" color="textSecondary">
                  {otherName(id)}
                </Text>
              </Row>
              <Text variant="caption" color="textSecondary">
                {`${t(`portions.grade.${grade}`)} · ${others}`}
              </Text>
            </Stack>
            {rank > 0 ? (
              <NumberDisc number={rank} />
            ) : (
              <Icon name="add-circle-outline" size={26} color="textSecondary" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fill,
  },
  names: { rowGap: 0 },
});

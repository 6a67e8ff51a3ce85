import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Text from "../../../components/display/Text";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import BottomSheet from "../../../components/sheets/BottomSheet";

const GUARANTEES = ["weight", "asked", "half", "bone", "prime", "same"];

export default function FairnessSheet({ sheet, heap, onClose }) {
  const { t } = useTranslation();
  // A sheet from before every asked cut was guaranteed promised only the first choice.
  const gotLess = heap.request?.cuts.some((cut) => heap.compared[cut] === "less");
  const names = GUARANTEES.filter((name) => name !== "asked" || !gotLess);
  return (
    <BottomSheet visible title={t("portions.fair.title")} onClose={onClose}>
      <Text variant="small" color="textSecondary">
        {t("portions.fair.intro")}
      </Text>
      <Stack gap="sm">
        {names.map((guarantee) => (
          <Row key={guarantee} align="flex-start">
            <Icon name="checkmark-circle" size={18} color="accent" style={styles.tick} />
            <Text variant="small">{t(`portions.fair.${guarantee}`)}</Text>
          </Row>
        ))}
      </Stack>
      <Text variant="caption" color="textSecondary">
        {t(`portions.fair.rounding.${sheet.cutBy}`)}
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  tick: { marginTop: 1 },
});

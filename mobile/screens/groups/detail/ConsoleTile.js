import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Badge from "../../../components/Badge";
import Card from "../../../components/Card";
import IconTile from "../../../components/IconTile";
import Row from "../../../components/Row";
import Stack from "../../../components/Stack";
import Text from "../../../components/Text";
import { space } from "../../../theme";

export default function ConsoleTile({ icon, title, note, count = 0, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.half}>
      <Card
        gap="sm"
        aria-label={count > 0 ? t("ui.withCount", { label: title, number: count }) : title}
        accessibilityHint={note}
        onPress={onPress}
        style={styles.tile}
      >
        <Row between align="flex-start">
          <IconTile icon={icon} tone="success" size={36} />
          <Badge count={count} />
        </Row>
        <Stack gap={0}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        </Stack>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: "40%" },
  tile: { flexGrow: 1, padding: space.md },
});

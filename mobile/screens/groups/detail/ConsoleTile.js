import { StyleSheet, View } from "react-native";

import Badge from "../../../components/display/Badge";
import Card from "../../../components/layout/Card";
import IconTile from "../../../components/art/IconTile";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { space } from "../../../theme";

export default function ConsoleTile({ icon, title, note, count = 0, onPress }) {
  return (
    <View style={styles.half}>
      <Card gap="sm" onPress={onPress} style={styles.tile}>
        <IconTile icon={icon} tone="success" size={36} />
        <Stack gap={0}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        </Stack>
        <View style={styles.corner}>
          <Badge count={count} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: "40%" },
  tile: { flexGrow: 1, padding: space.md },
  corner: { position: "absolute", top: space.md, right: space.md },
});

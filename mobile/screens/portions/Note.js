import { StyleSheet } from "react-native";

import Icon from "../../components/art/Icon";
import Row from "../../components/layout/Row";
import Text from "../../components/display/Text";
import { colors, radius, space } from "../../theme";

export default function Note({ text }) {
  if (!text) return null;
  return (
    <Row align="flex-start" style={styles.note}>
      <Icon name="chatbubble-outline" size={16} color="textSecondary" style={styles.icon} />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
  icon: { marginTop: 2 },
});

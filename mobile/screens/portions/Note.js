import { StyleSheet } from "react-native";

import Icon from "../../components/art/Icon";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import Text from "../../components/display/Text";
import { colors, radius, space } from "../../theme";

export default function Note({ title, text }) {
  if (!text) return null;
  return (
    <Row align="flex-start" style={styles.note}>
      <Icon name="chatbubble-outline" size={16} color="textSecondary" style={styles.icon} />
      <Stack gap={0} flex>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant={title ? "body" : "small"}>{text}</Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.fill },
  icon: { marginTop: 2 },
});

import { StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Row from "../../../components/layout/Row";
import Text from "../../../components/display/Text";
import { tones } from "../../../theme";

const ICONS = {
  success: "checkmark-circle",
  info: "information-circle",
  warning: "alert-circle",
  error: "alert-circle",
  neutral: "information-circle",
};

/** One coloured sentence with its icon: lighter than a Banner, for use inside a card. */
export default function Remark({ tone, icon = ICONS[tone], text }) {
  const color = tones[tone].text;
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text variant="small" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
});

import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../../theme";
import Icon from "../art/Icon";
import Row from "../layout/Row";
import Text from "./Text";

export default function StatusPill({ label, tone = "neutral", icon, style, testID }) {
  const { soft, text, border } = tones[tone];
  // The outer row keeps the pill at its own width in a column, and centred in a row.
  return (
    <Row style={[styles.holder, style]} testID={testID}>
      <View style={[styles.pill, { backgroundColor: soft, borderColor: border }]}>
        {icon ? <Icon name={icon} size={13} color={text} /> : null}
        <Text variant="caption" weight="semibold" color={text}>
          {label}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});

import { StyleSheet } from "react-native";
import { colors, space } from "../../theme";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "./Text";

export default function SummaryRows({ rows, ...props }) {
  return (
    <Stack gap={10} {...props}>
      {rows.filter(Boolean).map(({ label, value, strong, color }, index) => (
        <Row key={index} gap="md" align="baseline" style={strong && index > 0 && styles.total}>
          <Text
            variant={strong ? "label" : "small"}
            color={strong ? "text" : "textSecondary"}
            style={styles.label}
          >
            {label}
          </Text>
          <Text
            variant={strong ? "strong" : "label"}
            weight={strong ? "bold" : "semibold"}
            color={color}
            align="right"
            style={styles.value}
          >
            {value}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: "62%" },
  total: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: space.md },
});

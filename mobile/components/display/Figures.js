import { StyleSheet } from "react-native";
import { space } from "../../theme";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "./Text";

/** Figures wrap onto a second line whole, because a sum of money must never break or be cut. */
export default function Figures({ items, onDark, ...props }) {
  return (
    <Row gap="md" align="flex-start" wrap {...props}>
      {items.filter(Boolean).map(({ label, value, color }) => (
        <Stack key={label} gap={2} style={styles.figure}>
          <Text variant="caption" color={onDark ? "onDarkSecondary" : "textSecondary"}>
            {label}
          </Text>
          <Text
            variant={onDark ? "label" : "strong"}
            weight="bold"
            color={color ?? (onDark ? "onDark" : "text")}
          >
            {value}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%", paddingRight: space.xs },
});

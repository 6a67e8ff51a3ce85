import { StyleSheet } from "react-native";
import { space } from "../../theme";
import Button from "../buttons/Button";
import Row from "./Row";
import Stack from "./Stack";
import Text from "../display/Text";

export default function Section({ title, subtitle, actionLabel, onAction, children, ...props }) {
  return (
    <Stack {...props}>
      <Row>
        <Stack gap={2} flex>
          <Text variant="heading">{title}</Text>
          {subtitle ? (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actionLabel ? (
          <Button
            variant="quiet"
            compact
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        ) : null}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: { maxWidth: "50%", paddingHorizontal: space.xs, marginVertical: -space.sm },
});

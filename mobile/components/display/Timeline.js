import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../theme";
import Icon from "../art/Icon";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "./Text";

const MARKS = { done: "checkmark", failed: "close" };
const TITLE_COLORS = { current: "primary", todo: "textSecondary", failed: "errorText" };

export default function Timeline({ steps, ...props }) {
  const { t } = useTranslation();
  return (
    <View role="list" {...props}>
      {steps.map(({ key, title, subtitle, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row key={key ?? title} role="listitem" gap="md" align="stretch">
            <View style={styles.rail}>
              <View
                accessible
                role="img"
                aria-label={t(`ui.step.${state}`)}
                style={[styles.dot, styles[state]]}
              >
                {MARKS[state] ? <Icon name={MARKS[state]} size={14} color="onDark" /> : null}
                {state === "current" ? <View style={styles.core} /> : null}
              </View>
              {isLast ? null : <View style={[styles.line, state === "done" && styles.done]} />}
            </View>
            <Stack gap={2} flex style={!isLast && styles.spaced}>
              <Text variant={state === "todo" ? "small" : "label"} color={TITLE_COLORS[state]}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  dot: {
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  done: { backgroundColor: colors.accent },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.primarySoft },
  todo: { borderWidth: 2, borderColor: colors.border, backgroundColor: colors.card },
  failed: { backgroundColor: colors.error },
  core: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
});

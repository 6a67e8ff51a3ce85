import * as Clipboard from "expo-clipboard";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../utils/format";
import Button from "./Button";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "../display/Text";

const OUTCOME_MS = 2000;
const ICONS = { copy: "copy-outline", copied: "checkmark", copyFailed: "alert-circle-outline" };

export default function CopyRow({ label, value, spaced, onDark, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [state, setState] = useState("copy");

  useEffect(() => {
    if (state === "copy") return undefined;
    const timer = setTimeout(() => setState("copy"), OUTCOME_MS);
    return () => clearTimeout(timer);
  }, [state]);

  async function copy() {
    const copied = await Clipboard.setStringAsync(value).catch(() => false);
    setState(copied ? "copied" : "copyFailed");
  }

  return (
    <Row gap="md" {...props}>
      <Stack gap={2} flex>
        <Text variant="caption" color={onDark ? "onDarkSecondary" : "textSecondary"}>
          {label}
        </Text>
        <Text
          selectable
          variant="strong"
          weight="bold"
          color={onDark ? "onDark" : "text"}
          style={spaced && styles.spaced}
        >
          {spaced ? format.spaced(value) : value}
        </Text>
      </Stack>
      <Button
        compact
        variant={onDark ? "light" : "secondary"}
        icon={ICONS[state]}
        label={t(`ui.${state}`)}
        accessibilityLabel={state === "copy" ? t("ui.copyLabel", { label }) : undefined}
        aria-live="polite"
        onPress={copy}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: { letterSpacing: 0.5 },
});

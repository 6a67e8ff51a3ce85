import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSteps } from "../../hooks/useStep";
import { useStorageFailed } from "../../store/disk";
import { space, tones, TOUCH } from "../../theme";
import Icon from "../art/Icon";
import Touchable from "../buttons/Touchable";
import Text from "../display/Text";

/** What is on this phone only: steps that wait or were refused, and what it could not store. */
export default function OutboxBanner() {
  const { t } = useTranslation();
  const steps = useSteps();
  const storageFailed = useStorageFailed();
  return (
    <>
      {storageFailed && (
        <Strip role="alert" tone="error" icon="alert-circle" text={t("common.storageFailed")} />
      )}
      {steps.length > 0 && <StepsStrip steps={steps} />}
    </>
  );
}

function StepsStrip({ steps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refused = steps.filter((step) => step.refusal).length;
  if (useRoute().name === "Outbox") return null;
  return (
    <Strip
      aria-live="polite"
      tone={refused ? "error" : "info"}
      icon={refused ? "alert-circle" : "cloud-upload-outline"}
      text={t(`common.outbox.${refused ? "refusedCount" : "waitingCount"}`, {
        number: refused || steps.length,
      })}
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}

function Strip({ tone, icon, text, ...props }) {
  const { soft, text: ink } = tones[tone];
  const Holder = props.onPress ? Touchable : View;
  return (
    <Holder accessible style={[styles.strip, { backgroundColor: soft }]} {...props}>
      <Icon name={icon} size={18} color={ink} />
      <Text variant="label" color={ink} style={styles.text}>
        {text}
      </Text>
      {props.onPress && <Icon name="chevron-forward" size={18} color={ink} />}
    </Holder>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH,
    paddingHorizontal: space.page,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});

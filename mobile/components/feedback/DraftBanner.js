import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, radius, space } from "../../theme";
import Button from "../buttons/Button";
import Text from "../display/Text";
import Row from "../layout/Row";
import Banner from "./Banner";

/** Tells when a form shows something other than what is saved, or when an earlier attempt was. */
export default function DraftBanner({ form }) {
  const { t } = useTranslation();
  const button = (key, onPress) => (
    <Button compact variant="secondary" label={t(`common.draft.${key}`)} onPress={onPress} />
  );

  if (form.earlier?.changed) {
    return (
      <Banner aria-live="polite" message={t("common.draft.arrivedUnchanged")}>
        {button("sendAsNew", () => form.sendAsNew())}
      </Banner>
    );
  }
  if (!form.unsaved || form.busy || form.error) return null;
  if (form.unsaved === "offered") {
    return (
      <Banner icon="create-outline" message={t("common.draft.offered")}>
        <Row gap="sm" wrap>
          {button("resume", () => form.resume())}
          {button("discard", () => form.reset())}
        </Row>
      </Banner>
    );
  }
  // One line, since it stays above the keyboard.
  return (
    <Row gap="sm" style={styles.line}>
      <Text variant="label" color="warningText" style={styles.text}>
        {t("common.draft.restored")}
      </Text>
      <Button compact variant="quiet" label={t("common.draft.undo")} onPress={() => form.reset()} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
});

import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import Banner from "../../../components/feedback/Banner";
import Button from "../../../components/buttons/Button";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";

const SOURCES = { camera: "camera-outline", library: "image-outline" };

/** The two ways to a photo for a usePhotoPicker, and what went wrong with the last try. */
export default function PhotoButtons({ picker: { pick, busy, problem } }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Row wrap>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Button
            key={source}
            compact
            variant="secondary"
            icon={icon}
            label={t(`payments.receipt.${source}`)}
            style={styles.half}
            onPress={() => pick(source)}
          />
        ))}
      </Row>
      {busy && (
        <Text variant="small" color="textSecondary" aria-live="polite">
          {t("payments.receipt.preparing")}
        </Text>
      )}
      {problem && (
        <Banner aria-live="polite" message={t(`payments.receipt.problem.${problem}`)}>
          {problem === "denied" && (
            <Button
              compact
              variant="secondary"
              label={t("payments.receipt.settings")}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Banner>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
});

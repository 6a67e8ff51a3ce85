import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../../../components/buttons/Button";
import IconButton from "../../../components/buttons/IconButton";
import Row from "../../../components/layout/Row";
import Stack from "../../../components/layout/Stack";
import Text from "../../../components/display/Text";
import { colors, space } from "../../../theme";
import { errorText } from "../../../utils/errorText";
import { photoUri } from "../../../utils/receiptPhoto";
import { useReceiptImage } from "./useReceiptImage";
import ZoomableImage from "./ZoomableImage";

/** A receipt at full size: the server's at `url`, or a `photo` that is still on the phone. */
export default function ReceiptViewer({ url, photo, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const saved = useReceiptImage(photo ? null : url);
  const uri = photo ? photoUri(photo) : saved.uri;
  const title = t("payments.receipt.title");

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row between style={styles.header}>
          <Text variant="heading" color="onDark">
            {title}
          </Text>
          <IconButton icon="close" color="onDark" label={t("ui.close")} onPress={onClose} />
        </Row>
        {uri ? (
          <ZoomableImage uri={uri} label={title} />
        ) : (
          <Stack flex align="center" style={styles.middle}>
            {saved.error ? (
              <>
                <Text role="alert" color="onDark" align="center">
                  {errorText(t, saved.error)}
                </Text>
                <Button variant="light" label={t("ui.retry")} onPress={saved.retry} />
              </>
            ) : (
              <ActivityIndicator aria-label={t("ui.loading")} size="large" color={colors.onDark} />
            )}
          </Stack>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.slate },
  header: { paddingVertical: space.sm, paddingLeft: space.page, paddingRight: space.sm },
  middle: { justifyContent: "center", padding: space.xxl },
});

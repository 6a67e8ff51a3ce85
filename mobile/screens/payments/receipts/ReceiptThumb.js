import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import Icon from "../../../components/art/Icon";
import Touchable from "../../../components/buttons/Touchable";
import { colors, radius } from "../../../theme";
import { photoUri } from "../../../utils/receiptPhoto";
import ReceiptViewer from "./ReceiptViewer";
import { useReceiptImage } from "./useReceiptImage";

/** Opens the viewer. Takes the server's `url`, or a `photo` that is still on the phone. */
export default function ReceiptThumb({ url, photo, size = 56 }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const saved = useReceiptImage(photo ? null : url);
  const uri = photo ? photoUri(photo) : saved.uri;
  const square = { width: size, height: size };

  function close() {
    setOpen(false);
    if (saved.error) saved.retry();
  }

  return (
    <>
      <Touchable
        aria-label={t("payments.receipt.view")}
        style={[styles.thumb, square]}
        onPress={() => setOpen(true)}
      >
        {uri ? (
          // Android decodes it at this size, not the photo's.
          <Image aria-hidden source={{ uri }} resizeMethod="resize" style={square} />
        ) : (
          <Icon name="receipt-outline" color="textSecondary" />
        )}
      </Touchable>
      {open && <ReceiptViewer url={url} photo={photo} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumb: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
});

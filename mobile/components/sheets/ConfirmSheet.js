import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, radius, space } from "../../theme";
import Banner from "../feedback/Banner";
import BottomSheet from "./BottomSheet";
import Button from "../buttons/Button";
import SummaryRows from "../display/SummaryRows";
import Text from "../display/Text";

export default function ConfirmSheet({
  onClose,
  message,
  rows,
  children,
  error,
  busy,
  disabled,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  ...props
}) {
  const { t } = useTranslation();
  // The sheet stays while its request is out, so that the answer has somewhere to be shown.
  const close = () => !busy && onClose();
  const footer = (
    <>
      {error ? <Banner tone="error" message={error} /> : null}
      <Button
        label={confirmLabel ?? t("ui.confirm")}
        variant={danger ? "danger" : "primary"}
        busy={busy}
        disabled={disabled}
        onPress={() => onConfirm()}
      />
      <Button
        compact
        variant="quiet"
        label={cancelLabel ?? t("ui.cancel")}
        disabled={busy}
        onPress={close}
      />
    </>
  );
  return (
    <BottomSheet onClose={close} footer={footer} {...props}>
      {message ? (
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      ) : null}
      {rows?.some(Boolean) ? <SummaryRows rows={rows} style={styles.summary} /> : null}
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.page },
});

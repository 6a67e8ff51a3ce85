import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { endAllSessions, leaveThisPhone, signOut } from "../../api/auth";
import Button from "../../components/buttons/Button";
import Stack from "../../components/layout/Stack";
import ConfirmSheet from "../../components/sheets/ConfirmSheet";
import { useAction } from "../../hooks/useAction";
import { useOnline } from "../../hooks/useOnline";
import UnsentWarning from "../outbox/UnsentWarning";

export default function SignOut() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  // "here" or "everywhere" while the sheet is open.
  const [asked, setAsked] = useState(null);
  const everywhere = asked === "everywhere";

  const leave = useAction(async () => {
    if (everywhere) await endAllSessions();
    // Home first, so that a browser's address does not send the next user to Profile.
    navigation.navigate("Home");
    await (everywhere ? leaveThisPhone() : signOut());
  });

  function close() {
    setAsked(null);
    leave.clearError();
  }

  return (
    <Stack gap={0}>
      <Button
        variant="dangerQuiet"
        icon="log-out-outline"
        label={t("profile.signOut")}
        onPress={() => setAsked("here")}
      />
      <Button
        compact
        variant="quiet"
        label={t("profile.everywhere")}
        disabled={!online}
        onPress={() => setAsked("everywhere")}
      />
      <ConfirmSheet
        danger
        visible={asked !== null}
        title={everywhere ? t("profile.everywhereTitle") : t("profile.signOutTitle")}
        message={[everywhere && t("profile.everywhereMessage"), t("profile.signOutMessage")]
          .filter(Boolean)
          .join("\n\n")}
        confirmLabel={everywhere ? t("profile.everywhere") : t("profile.signOut")}
        busy={leave.busy}
        error={leave.error}
        onConfirm={() => leave.run()}
        onClose={close}
      >
        <UnsentWarning />
      </ConfirmSheet>
    </Stack>
  );
}

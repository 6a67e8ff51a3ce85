import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "../../api/auth";
import { meUrl } from "../../api/users";
import Avatar from "../../components/art/Avatar";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import ConfirmSheet from "../../components/sheets/ConfirmSheet";
import Divider from "../../components/layout/Divider";
import ListRow from "../../components/layout/ListRow";
import Row from "../../components/layout/Row";
import Screen from "../../components/pages/Screen";
import Stack from "../../components/layout/Stack";
import SwitchRow from "../../components/fields/SwitchRow";
import Text from "../../components/display/Text";
import { useAction } from "../../hooks/useAction";
import { useNoticeChoice } from "../notices/useNoticeChoice";
import { useResource } from "../../hooks/useResource";
import { useUser } from "../../hooks/useUser";
import { updateUser } from "../../store/session";
import { useFormat } from "../../utils/format";
import LanguageSwitch from "./LanguageSwitch";

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const notices = useNoticeChoice();
  const [leaving, setLeaving] = useState(false);
  // Home first, so that a browser's address does not send the next user to Profile.
  const leave = useAction(() => {
    navigation.navigate("Home");
    return signOut();
  });

  // The role can change on the server, and the name on another phone.
  const latest = useResource(meUrl()).data;
  useEffect(() => {
    if (latest) updateUser(latest);
  }, [latest]);

  return (
    <Screen title={t("common.tabs.profile")}>
      <Card>
        <Row gap="lg">
          <Avatar name={user.displayName} size={64} />
          <Stack gap={2} flex>
            <Text variant="heading">{user.displayName}</Text>
            {[...new Set([format.city(user.city), user.authId, user.phone])]
              .filter(Boolean)
              .map((line) => (
                <Text key={line} variant="small" color="textSecondary">
                  {line}
                </Text>
              ))}
          </Stack>
        </Row>
      </Card>
      <Card gap="sm">
        <ListRow
          icon="create-outline"
          title={t("profile.edit")}
          onPress={() => navigation.navigate("EditProfile")}
        />
        <Divider />
        <ListRow
          icon="time-outline"
          title={t("profile.pastGroups")}
          onPress={() => navigation.navigate("PastGroups")}
        />
        {user.role === "operator" && (
          <>
            <Divider />
            <ListRow
              icon="shield-checkmark-outline"
              tone="info"
              title={t("profile.operator")}
              onPress={() => navigation.navigate("Operator")}
            />
          </>
        )}
      </Card>
      <Card gap="lg">
        <LanguageSwitch labelled />
        <Divider />
        <SwitchRow
          label={t("profile.notices")}
          hint={t("profile.noticesHint")}
          value={notices.on}
          onChange={notices.choose}
        />
      </Card>
      <Button
        variant="dangerQuiet"
        icon="log-out-outline"
        label={t("profile.signOut")}
        onPress={() => setLeaving(true)}
      />
      <ConfirmSheet
        danger
        visible={leaving}
        title={t("profile.signOutTitle")}
        message={t("profile.signOutMessage")}
        confirmLabel={t("profile.signOut")}
        busy={leave.busy}
        error={leave.error}
        onConfirm={() => leave.run()}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}

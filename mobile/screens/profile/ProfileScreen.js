import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { meUrl } from "../../api/users";
import Avatar from "../../components/art/Avatar";
import Card from "../../components/layout/Card";
import Divider from "../../components/layout/Divider";
import ListRow from "../../components/layout/ListRow";
import Row from "../../components/layout/Row";
import Screen from "../../components/pages/Screen";
import Stack from "../../components/layout/Stack";
import SwitchRow from "../../components/fields/SwitchRow";
import Text from "../../components/display/Text";
import MessagesSwitch from "../notices/MessagesSwitch";
import { useNoticeChoice } from "../notices/useNoticeChoice";
import { useResource } from "../../hooks/useResource";
import { useUser } from "../../hooks/useUser";
import { updateUser } from "../../store/session";
import { useFormat } from "../../utils/format";
import LanguageSwitch from "./LanguageSwitch";
import SignOut from "./SignOut";

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useUser();
  const notices = useNoticeChoice();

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
        <Divider />
        <MessagesSwitch />
      </Card>
      <SignOut />
    </Screen>
  );
}

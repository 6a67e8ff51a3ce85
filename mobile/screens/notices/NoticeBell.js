import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { noticesUrl } from "../../api/notices";
import IconButton from "../../components/buttons/IconButton";
import { cache } from "../../store/userData";

/** Makes no request: PushChannel keeps the saved notices current. */
export default function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = cache.useValue(noticesUrl())?.data.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      variant="filled"
      badge={unread}
      label={t("notices.title")}
      onPress={() => navigation.navigate("Notices")}
    />
  );
}

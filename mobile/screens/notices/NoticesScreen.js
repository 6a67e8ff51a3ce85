import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { markNoticesRead, noticesUrl } from "../../api/notices";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { useOnline } from "../../hooks/useOnline";
import { usePagedList } from "../../hooks/usePagedList";
import { refreshVisible } from "../../store/visible";
import NoticeCard from "./NoticeCard";

export default function NoticesScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const list = usePagedList(noticesUrl());
  const unreadCount = list.data?.unreadCount ?? 0;

  // Looking marks them read, yet they stay labelled as new until the screen is left.
  const [newIds, setNewIds] = useState([]);
  const arrivals = list.items.filter(({ id, read }) => !read && !newIds.includes(id));
  if (arrivals.length > 0) setNewIds([...newIds, ...arrivals.map(({ id }) => id)]);

  useFocusEffect(
    useCallback(() => {
      // If this fails they simply stay unread.
      if (online && unreadCount > 0) markNoticesRead().then(refreshVisible, () => {});
    }, [online, unreadCount]),
  );

  return (
    <ListScreen
      list={list}
      renderItem={(notice) => <NoticeCard notice={notice} isNew={newIds.includes(notice.id)} />}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("notices.empty")}
          message={t("notices.emptyHint")}
        />
      }
    />
  );
}

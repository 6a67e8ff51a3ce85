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
  const [shownIds, setShownIds] = useState([]);
  const onShown = useCallback(
    (id) => setShownIds((ids) => (ids.includes(id) ? ids : [...ids, id])),
    [],
  );

  // Drawing an unread notice marks it read, yet it stays labelled as new until the screen is left.
  const toMark = list.items
    .filter(({ id, read }) => !read && shownIds.includes(id))
    .map(({ id }) => id)
    .join();

  useFocusEffect(
    useCallback(() => {
      // If this fails they simply stay unread.
      if (online && toMark)
        markNoticesRead(toMark.split(",").map(Number)).then(refreshVisible, () => {});
    }, [online, toMark]),
  );

  return (
    <ListScreen
      list={list}
      renderItem={(notice) => (
        <NoticeCard
          notice={notice}
          isNew={!notice.read || shownIds.includes(notice.id)}
          onShown={onShown}
        />
      )}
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

import { LIMITS } from "@kircha/rules";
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

const RETRY_MS = 3000;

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
    .slice(-LIMITS.noticesPerRequest)
    .join();

  useFocusEffect(
    useCallback(() => {
      if (!online || !toMark) return undefined;
      let wanted = true;
      let timer;
      const mark = () =>
        markNoticesRead(toMark.split(",").map(Number)).then(refreshVisible, (error) => {
          if (wanted && error.retryable) timer = setTimeout(mark, RETRY_MS);
        });
      mark();
      return () => {
        wanted = false;
        clearTimeout(timer);
      };
    }, [online, toMark]),
  );

  return (
    <ListScreen
      list={list}
      onlyInView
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

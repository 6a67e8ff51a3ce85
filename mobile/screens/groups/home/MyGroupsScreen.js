import { useTranslation } from "react-i18next";

import { myGroupsUrl } from "../../../api/groups";
import { useNoticeChoice } from "../../notices/useNoticeChoice";
import { usePagedList } from "../../../hooks/usePagedList";
import NoticesPrompt from "../../notices/NoticesPrompt";
import GroupList from "./GroupList";
import MyGroupCard from "./MyGroupCard";

export default function MyGroupsScreen() {
  const { t } = useTranslation();
  const { answered } = useNoticeChoice();
  const list = usePagedList(myGroupsUrl());
  return (
    <GroupList
      list={list}
      card={MyGroupCard}
      above={!answered && list.items.length > 0 && <NoticesPrompt />}
      emptyAnimal="ox"
      emptyHint={t("groups.home.emptyHint")}
    />
  );
}

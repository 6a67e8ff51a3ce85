import { useTranslation } from "react-i18next";

import { myGroupsUrl } from "../../../api/groups";
import { useNoticeChoice } from "../../../hooks/useNoticeChoice";
import NoticesPrompt from "../../notices/NoticesPrompt";
import GroupList from "./GroupList";
import MyGroupCard from "./MyGroupCard";

export default function MyGroupsScreen() {
  const { t } = useTranslation();
  const { answered } = useNoticeChoice();
  return (
    <GroupList
      address={myGroupsUrl()}
      card={MyGroupCard}
      above={!answered && <NoticesPrompt />}
      emptyAnimal="ox"
      emptyHint={t("groups.home.emptyHint")}
    />
  );
}

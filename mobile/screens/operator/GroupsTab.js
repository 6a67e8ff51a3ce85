import { isOver } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { allGroupsUrl } from "../../api/operator";
import AnimalArt from "../../components/art/AnimalArt";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ListRow from "../../components/layout/ListRow";
import ListScreen from "../../components/pages/ListScreen";
import Row from "../../components/layout/Row";
import { useOnline } from "../../hooks/useOnline";
import { usePagedList } from "../../hooks/usePagedList";
import { useFormat } from "../../utils/format";
import CancelGroupSheet from "../groups/CancelGroupSheet";
import GroupStatusPill from "../../components/display/GroupStatusPill";

export default function GroupsTab({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const list = usePagedList(allGroupsUrl());
  const [cancelling, setCancelling] = useState(null);

  const card = (group) => (
    <Card gap="sm">
      <ListRow
        left={<AnimalArt animal={group.animal} size={48} />}
        title={group.title}
        subtitle={`${group.organizerName} · ${format.city(group.city)}`}
        onPress={() => navigation.navigate("GroupDetail", { groupId: group.id })}
      />
      <Row between wrap>
        <GroupStatusPill status={group.status} />
        {!isOver(group.status) && (
          <Button
            compact
            variant="dangerQuiet"
            label={t("groups.cancel.action")}
            accessibilityLabel={`${t("groups.cancel.action")}: ${group.title}`}
            disabled={!online}
            onPress={() => setCancelling(group)}
          />
        )}
      </Row>
    </Card>
  );

  return (
    <>
      <ListScreen
        list={list}
        renderItem={card}
        empty={<EmptyState icon="people-outline" title={t("operator.noGroups")} />}
      />
      {cancelling && <CancelGroupSheet group={cancelling} onClose={() => setCancelling(null)} />}
    </>
  );
}

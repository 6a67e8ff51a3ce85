import { hasReached, isOver } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { rosterUrl } from "../../api/fulfilment";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import Text from "../../components/display/Text";
import { useOnline } from "../../hooks/useOnline";
import { useResource } from "../../hooks/useResource";
import HandoverSheet from "./HandoverSheet";
import RosterRow from "./RosterRow";
import RosterSummary from "./RosterSummary";
import SlotCard from "./SlotCard";

export default function SlotsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { groupId } = route.params;
  const resource = useResource(rosterUrl(groupId));
  const [openId, setOpenId] = useState(null);
  const { group, slots = [], members = [] } = resource.data ?? {};
  const over = isOver(group?.status);
  const handing = hasReached(group?.status, "ready");
  const opened = members.find((member) => member.id === openId);

  const rowsOf = (slotId) =>
    members
      .filter((member) => (member.fulfilment?.slotId ?? null) === slotId)
      .map((member) => (
        <RosterRow
          key={member.id}
          member={member}
          onPress={handing ? () => setOpenId(member.id) : undefined}
        />
      ));
  const unbooked = hasReached(group?.status, "butchered") ? rowsOf(null) : [];

  function takeCash() {
    setOpenId(null);
    navigation.navigate("MemberPayments", { groupId, membershipId: openId });
  }

  return (
    <>
      <ListScreen
        list={resource}
        items={slots}
        above={(roster) => <RosterSummary roster={roster} />}
        renderItem={(slot) => (
          <SlotCard slot={slot} locked={over}>
            {rowsOf(slot.id)}
          </SlotCard>
        )}
        empty={
          !over &&
          unbooked.length === 0 && (
            <EmptyState
              icon="calendar-outline"
              title={t("fulfilment.slot.empty")}
              message={t("fulfilment.slot.emptyHint")}
            />
          )
        }
        below={
          unbooked.length > 0 && (
            <Card>
              <Text variant="strong">{t("fulfilment.roster.unbooked")}</Text>
              {unbooked}
            </Card>
          )
        }
        footer={
          !over && (
            <Button
              variant={handing && slots.length > 0 ? "secondary" : "primary"}
              icon="add"
              label={t("fulfilment.slot.add")}
              disabled={!online}
              onPress={() => navigation.navigate("AddSlot", { groupId })}
            />
          )
        }
      />
      {opened && (
        <HandoverSheet member={opened} onTakeCash={takeCash} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}

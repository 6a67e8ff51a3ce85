import { deliveryFeeFor, hasReached, isNamed } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { rosterUrl } from "../../api/fulfilment";
import Button from "../../components/buttons/Button";
import Text from "../../components/display/Text";
import EmptyState from "../../components/feedback/EmptyState";
import ListScreen from "../../components/pages/ListScreen";
import { useOnline } from "../../hooks/useOnline";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import { shareOf } from "./booking";
import HandoverSheet from "./HandoverSheet";
import PickupSheet from "./PickupSheet";
import RosterRow from "./RosterRow";
import RosterSummary from "./RosterSummary";
import SlotSummary from "./SlotSummary";

/** One flat list, so that only the rows in view are drawn: each slot, then those who booked it. */
function rowsOf({ group, slots, members }) {
  const bookedIn = (slotId) =>
    members
      .filter((member) => (member.fulfilment?.slotId ?? null) === slotId)
      .map((member) => ({ id: member.id, member }));
  const listedFrom = slots.length > 0 ? "funded" : "butchered";
  const unbooked = hasReached(group.status, listedFrom) ? bookedIn(null) : [];
  return [
    ...slots.flatMap((slot) => [{ id: slot.id, slot }, ...bookedIn(slot.id)]),
    ...(unbooked.length > 0 ? [{ id: "unbooked" }, ...unbooked] : []),
  ];
}

/** The slots and the handover. With `membershipId`, it opens on that member's sheet. */
export default function SlotsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { groupId, membershipId } = route.params;
  const resource = useResource(rosterUrl(groupId));
  const roster = resource.data;
  const group = roster?.group;
  const { can } = usePermissions(group);
  const [tapped, setTapped] = useState(null);

  function sheetFor(member) {
    if (!member || !can("handOver", member)) return null;
    if (member.fulfilment?.status !== "handed_over") return "handover";
    return deliveryFeeFor(group, member.collection) > 0 ? "pickup" : null;
  }

  function close() {
    setTapped(null);
    if (membershipId) navigation.setParams({ membershipId: undefined });
  }

  function leaveFor(screen, member) {
    close();
    navigation.navigate(screen, { groupId, membershipId: member.id });
  }

  function pressOf(member) {
    const sheet = sheetFor(member);
    if (sheet) return () => setTapped({ id: member.id, sheet });
    if (isNamed(member) && can("book", shareOf(member, member.fulfilment)))
      return () => leaveFor("Fulfilment", member);
    return undefined;
  }

  function renderRow({ slot, member }) {
    if (slot) return <SlotSummary slot={slot} locked={!can("keepSlots")} />;
    if (member) return <RosterRow group={group} member={member} onPress={pressOf(member)} />;
    return <Text variant="strong">{t("fulfilment.roster.unbooked")}</Text>;
  }

  const opened = roster?.members.find(({ id }) => id === (tapped?.id ?? membershipId));
  const sheet = tapped?.sheet ?? (sheetFor(opened) === "handover" && "handover");
  const Sheet = sheet === "pickup" ? PickupSheet : HandoverSheet;

  return (
    <>
      <ListScreen
        list={resource}
        items={rowsOf}
        onlyInView
        above={() => <RosterSummary roster={roster} />}
        renderItem={renderRow}
        empty={
          can("keepSlots") && (
            <EmptyState
              icon="calendar-outline"
              title={t("fulfilment.slot.empty")}
              message={t("fulfilment.slot.emptyHint")}
            />
          )
        }
        footer={
          can("keepSlots") && (
            <Button
              variant={hasReached(group.status, "ready") ? "secondary" : "primary"}
              icon="add"
              label={t("fulfilment.slot.add")}
              disabled={!online}
              onPress={() => navigation.navigate("AddSlot", { groupId })}
            />
          )
        }
      />
      {opened && sheet && (
        <Sheet
          roster={roster}
          member={opened}
          onLeave={(screen) => leaveFor(screen, opened)}
          onClose={close}
        />
      )}
    </>
  );
}

import { useTranslation } from "react-i18next";

import { rosterUrl } from "../../api/fulfilment";
import { shopUrl } from "../../api/shop";
import EmptyState from "../../components/feedback/EmptyState";
import Screen from "../../components/pages/Screen";
import { useResource } from "../../hooks/useResource";
import SlotForm from "./SlotForm";

/** Corrects a slot of the group `groupId`, or with none of the shop. */
export default function EditSlotScreen({ route }) {
  const { t } = useTranslation();
  const { groupId, slotId } = route.params;
  const resource = useResource(groupId ? rosterUrl(groupId) : shopUrl());
  const slot = resource.data?.slots.find(({ id }) => id === slotId);
  if (slot) return <SlotForm slot={slot} />;
  return (
    <Screen resource={resource}>
      <EmptyState icon="calendar-outline" title={t("errors.not_found")} />
    </Screen>
  );
}

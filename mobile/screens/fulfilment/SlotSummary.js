import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { removeSlot } from "../../api/fulfilment";
import ActionSheet from "../../components/sheets/ActionSheet";
import IconButton from "../../components/buttons/IconButton";
import Row from "../../components/layout/Row";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useOnline } from "../../hooks/useOnline";
import { useFormat } from "../../utils/format";
import { KIND_ICONS, placesLeft } from "./booking";
import { hoursOf } from "./words";

/** A slot as its keeper sees it, in a group or the shop. */
export default function SlotSummary({ slot, locked }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const navigation = useNavigation();
  const [removing, setRemoving] = useState(false);
  const when = format.window(slot.start, slot.end);

  return (
    <Stack gap="sm">
      <Row align="flex-start">
        <Stack gap={2} flex>
          <Text variant="strong">{hoursOf(slot, format)}</Text>
          <Text variant="small" color="textSecondary">
            {format.dayDate(slot.start)}
          </Text>
        </Stack>
        {!locked && (
          <IconButton
            icon="create-outline"
            color="textSecondary"
            label={t("fulfilment.slot.editNamed", { when })}
            disabled={!online}
            onPress={() =>
              navigation.navigate("EditSlot", {
                slotId: slot.id,
                groupId: slot.groupId ?? undefined,
              })
            }
          />
        )}
        {slot.booked === 0 && !locked && (
          <IconButton
            icon="trash-outline"
            color="textSecondary"
            label={t("fulfilment.slot.removeNamed", { when })}
            disabled={!online}
            onPress={() => setRemoving(true)}
          />
        )}
      </Row>
      <Row wrap>
        <StatusPill
          tone="info"
          icon={KIND_ICONS[slot.kind]}
          label={t(`fulfilment.kind.${slot.kind}`)}
        />
        <StatusPill
          tone={placesLeft(slot) > 0 ? "neutral" : "warning"}
          label={t("fulfilment.slot.booked", { booked: slot.booked, capacity: slot.capacity })}
        />
      </Row>
      {removing && (
        <ActionSheet
          danger
          title={t("fulfilment.slot.removeTitle")}
          message={when}
          confirmLabel={t("fulfilment.slot.remove")}
          onClose={() => setRemoving(false)}
          form={{ submit: () => removeSlot(slot.id), success: t("fulfilment.slot.removed") }}
        />
      )}
    </Stack>
  );
}

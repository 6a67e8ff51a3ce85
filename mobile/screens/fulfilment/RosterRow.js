import { useTranslation } from "react-i18next";

import Divider from "../../components/layout/Divider";
import ListRow from "../../components/layout/ListRow";
import Stack from "../../components/layout/Stack";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";
import { heapText } from "./heapWords";

const SETTLED_TONES = { handed_over: "success", missed: "warning" };

export default function RosterRow({ member, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, address, phone } = member.fulfilment ?? {};
  const tone = SETTLED_TONES[status];
  const wantsDelivery = !member.fulfilment && member.collection === "delivery";
  const lines = [
    heapText(member, t, format),
    wantsDelivery && t("fulfilment.roster.wantsDelivery"),
    address,
    phone,
  ];

  return (
    <>
      <Divider />
      <Stack gap="xs">
        <ListRow
          title={member.displayName}
          subtitle={lines.filter(Boolean).join("\n")}
          badge={tone && <StatusPill tone={tone} label={t(`fulfilment.status.${status}`)} />}
          onPress={status === "handed_over" ? undefined : onPress}
        />
        {member.remainingCents > 0 && (
          <Text variant="caption" weight="semibold" color="warningText">
            {t("fulfilment.roster.owes", { amount: format.birr(member.remainingCents) })}
          </Text>
        )}
      </Stack>
    </>
  );
}

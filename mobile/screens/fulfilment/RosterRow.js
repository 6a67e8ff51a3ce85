import { deliveryFeeFor } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import Card from "../../components/layout/Card";
import ListRow from "../../components/layout/ListRow";
import { useStep } from "../../hooks/useStep";
import { useFormat } from "../../utils/format";
import { lacksAddress } from "./booking";
import { handoverKey } from "./steps";
import { debtText, heapText } from "./words";

const SETTLED_TONES = { handed_over: "success", missed: "warning" };

export default function RosterRow({ group, member, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const step = useStep(handoverKey(member.id));
  const { status, slotId, address, phone, collectedBy } = member.fulfilment ?? {};
  const tone = SETTLED_TONES[status];
  const feeCents = deliveryFeeFor(group, member.collection);
  const lines = [
    heapText(member, t, format),
    !slotId &&
      feeCents === 0 &&
      member.collection === "delivery" &&
      t("fulfilment.roster.wantsDelivery"),
    !slotId && feeCents > 0 && t("fulfilment.roster.charged", { amount: format.birr(feeCents) }),
    lacksAddress(member.fulfilment) && t("fulfilment.roster.noAddress"),
    address,
    format.spaced(phone),
    collectedBy && t("fulfilment.collectedBy", { name: collectedBy }),
  ];
  const note = (text, color) =>
    text ? (
      <Text variant="caption" weight="semibold" color={color}>
        {text}
      </Text>
    ) : null;

  return (
    <Card gap="xs">
      <ListRow
        title={member.displayName}
        subtitle={lines.filter(Boolean).join("\n")}
        badge={tone && <StatusPill tone={tone} label={t(`fulfilment.status.${status}`)} />}
        onPress={onPress}
      />
      {note(debtText(member, t, format), "warningText")}
      {step?.refusal
        ? note(t("fulfilment.roster.refused"), "errorText")
        : note(step && t("fulfilment.roster.unsent"), "textSecondary")}
    </Card>
  );
}

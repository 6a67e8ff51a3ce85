import { amountToPay, formatBirr } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import ProgressBar from "../../../components/display/ProgressBar";
import Row from "../../../components/layout/Row";
import StatusPill from "../../../components/display/StatusPill";
import Text from "../../../components/display/Text";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import { describeMember } from "../../members/MemberRow";

function standingOf(member) {
  const { remainingCents, refundDueCents, owedCents, status, leftAt } = member;
  if (amountToPay(member) > 0) return { key: "owes", cents: remainingCents, tone: "warning" };
  if (remainingCents > 0) return { key: "pending", cents: remainingCents };
  if (refundDueCents > 0) return { key: "toRefund", cents: refundDueCents, tone: "info" };
  if (owedCents > 0) return { key: "paid", tone: "success" };
  if (status === "refunded") return { key: "refunded" };
  return { key: leftAt ? "left" : "clear" };
}

export default function MemberCard({ member, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, owedCents, paidCents, pendingCents, remainingCents } = member;
  const { key, cents, tone } = standingOf(member);
  const isOwn = useUser().id === member.userId;
  const progress = t("ledger.member.paidOf", {
    paid: formatBirr(paidCents),
    total: formatBirr(owedCents),
  });

  return (
    <Card gap="sm" onPress={onPress}>
      <ListRow
        left={<Avatar name={displayName} />}
        title={displayName}
        subtitle={member.leftAt ? t("ledger.standing.left") : describeMember(member, isOwn, t)}
        value={cents && format.birr(cents)}
        badge={<StatusPill label={t(`ledger.standing.${key}`)} tone={tone} />}
      />
      {remainingCents > 0 && (paidCents > 0 || pendingCents > 0) && (
        <>
          <ProgressBar
            height={6}
            value={Math.max(0, paidCents)}
            pending={pendingCents}
            max={owedCents}
            label={progress}
          />
          <Row between wrap>
            <Text variant="caption" color="textSecondary">
              {progress}
            </Text>
            {pendingCents > 0 && (
              <Text variant="caption" color="textSecondary">
                {t("ledger.member.pending", { amount: formatBirr(pendingCents) })}
              </Text>
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

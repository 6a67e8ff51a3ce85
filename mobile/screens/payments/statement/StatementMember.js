import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import StatusPill from "../../../components/display/StatusPill";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useFormat } from "../../../utils/format";
import { describeMember } from "../../members/MemberRow";

function standingOf({ remainingCents, refundDueCents, hasCollected }) {
  if (remainingCents > 0) return { key: "owes", tone: "warning", cents: remainingCents };
  if (refundDueCents === 0) return { key: "settled", tone: "success", cents: 0 };
  if (hasCollected) return { key: "collected", tone: "warning", cents: 0 };
  return { key: "getsBack", tone: "info", cents: refundDueCents };
}

/** What a member has paid, their part of the difference, and where that leaves them. */
export default function StatementMember({ member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, paidCents, deliveryFeeCents, settlementCents, movedCents } = member;
  const { key, tone, cents } = standingOf(member);
  const say = (line, amount) => t(`payments.statement.${line}`, { amount: format.birr(amount) });
  const either = (amount, above, below) =>
    Boolean(amount) && say(amount > 0 ? above : below, Math.abs(amount));
  const lines = [
    member.hasLeft ? t("payments.statement.left") : describeMember(member, member.isOwn, t),
    say("paid", paidCents),
    either(movedCents, "movedIn", "movedOut"),
    deliveryFeeCents > 0 && say("delivery", deliveryFeeCents),
    either(settlementCents, "topUp", "credit"),
  ];
  return (
    <Card>
      <ListRow
        left={<Avatar name={displayName} />}
        title={displayName}
        subtitle={lines.filter(Boolean).join("\n")}
        value={cents > 0 ? format.birr(cents) : undefined}
        badge={<StatusPill tone={tone} label={t(`payments.statement.${key}`)} />}
      />
    </Card>
  );
}

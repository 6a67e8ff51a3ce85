import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import Card from "../../../components/layout/Card";
import Divider from "../../../components/layout/Divider";
import ListRow from "../../../components/layout/ListRow";
import Section from "../../../components/layout/Section";
import StatusPill from "../../../components/display/StatusPill";
import { useFormat } from "../../../utils/format";

function standingOf({ remainingCents, refundDueCents }) {
  if (remainingCents > 0) return { key: "owes", tone: "warning", cents: remainingCents };
  if (refundDueCents > 0) return { key: "getsBack", tone: "info", cents: refundDueCents };
  return { key: "settled", tone: "success", cents: 0 };
}

/** What each member has paid, their part of the difference, and where that leaves them. */
export default function StatementMembers({ statement: { members } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const say = (key, cents) =>
    t(`payments.statement.${key}`, { amount: format.birr(Math.abs(cents)) });
  if (members.length === 0) return null;

  return (
    <Section title={t("payments.statement.members")}>
      <Card>
        {members.map((member, index) => {
          const { displayName: name, settlementCents, paidCents, shares } = member;
          const { key, tone, cents } = standingOf(member);
          const left = member.status === "withdrawn" || member.status === "refunded";
          const lines = [
            left ? t("payments.statement.left") : t("payments.history.shares", { count: shares }),
            say("paid", paidCents),
            settlementCents !== 0 && say(settlementCents > 0 ? "topUp" : "credit", settlementCents),
          ];
          return (
            <Fragment key={member.id}>
              {index > 0 && <Divider />}
              <ListRow
                left={<Avatar name={name} />}
                title={member.isOwn ? t("payments.statement.you", { name }) : name}
                subtitle={lines.filter(Boolean).join("\n")}
                value={cents > 0 ? format.birr(cents) : undefined}
                badge={<StatusPill tone={tone} label={t(`payments.statement.${key}`)} />}
              />
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}

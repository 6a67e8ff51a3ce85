import { collectedAnyway } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import Avatar from "../../../components/art/Avatar";
import SummaryRows from "../../../components/display/SummaryRows";
import Card from "../../../components/layout/Card";
import ListRow from "../../../components/layout/ListRow";
import { useFormat } from "../../../utils/format";
import { describeMember, MemberStatus } from "../MemberRow";

const LABELS = {
  owed: "payments.balance.owed",
  paid: "payments.balance.paid",
  pending: "payments.balance.pending",
  remaining: "payments.balance.remaining",
  refundDue: "payments.statement.getsBack",
};

/** Whose a share is, and its balance. */
export default function ShareCard({ membership, isOwn = false }) {
  const { t } = useTranslation();
  const format = useFormat();
  const row = (name, always, more) =>
    (always || membership[`${name}Cents`] > 0) && {
      label: t(LABELS[name]),
      value: format.birr(membership[`${name}Cents`]),
      ...more,
    };
  return (
    <Card gap="md">
      <ListRow
        left={<Avatar name={membership.displayName} size={44} />}
        title={membership.displayName}
        subtitle={describeMember(membership, isOwn, t)}
        badge={<MemberStatus member={membership} />}
      />
      <SummaryRows
        rows={[
          row("owed", true),
          row("paid", true),
          row("pending"),
          row("remaining", false, { strong: true }),
          !collectedAnyway(membership) && row("refundDue", false, { strong: true }),
        ]}
      />
    </Card>
  );
}

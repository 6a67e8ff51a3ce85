import { useState, useTransition } from "react";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/art/Avatar";
import Button from "../../components/buttons/Button";
import Card from "../../components/layout/Card";
import ListRow from "../../components/layout/ListRow";
import Section from "../../components/layout/Section";
import StatusPill from "../../components/display/StatusPill";
import Text from "../../components/display/Text";
import { useFormat } from "../../utils/format";

const FIRST_FEW = 6;

export default function MemberList({ group }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const [unfolding, unfold] = useTransition();
  const { members } = group;
  const folded = !showsAll && members.length > FIRST_FEW + 1;

  function describe({ id, shares, isOrganizer }) {
    const parts = [
      t("groups.shares", { count: shares }),
      id === group.membership?.id && t("groups.detail.you"),
      isOrganizer && t("groups.organizer"),
    ];
    return parts.filter(Boolean).join(" · ");
  }

  return (
    <Section title={t("groups.detail.members")}>
      <Card>
        {members.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t("groups.detail.noMembers")}
          </Text>
        )}
        {(folded ? members.slice(0, FIRST_FEW) : members).map((member) => (
          <ListRow
            key={member.id}
            left={<Avatar name={member.displayName} size={36} />}
            title={member.displayName}
            subtitle={describe(member)}
            value={member.paidCents > 0 ? format.birr(member.paidCents) : undefined}
            badge={
              <StatusPill
                label={t(`members.memberStatus.${member.status}`)}
                tone={member.status === "paid" ? "success" : "neutral"}
              />
            }
          />
        ))}
        {folded && (
          <Button
            compact
            variant="quiet"
            label={t("groups.detail.allMembers", { total: members.length })}
            busy={unfolding}
            onPress={() => unfold(() => setShowsAll(true))}
          />
        )}
      </Card>
    </Section>
  );
}

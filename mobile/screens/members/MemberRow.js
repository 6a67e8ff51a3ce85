import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Avatar from "../../components/art/Avatar";
import StatusPill from "../../components/display/StatusPill";
import ListRow from "../../components/layout/ListRow";
import { useFormat } from "../../utils/format";

/** Who a member is in the group, in a few words. */
export const describeMember = (member, isOwn, t) =>
  [
    t("groups.shares", { count: member.shares }),
    isOwn && t("members.you"),
    member.isOrganizer && t("groups.organizer"),
    member.isCoOrganizer && t("members.coOrganizer.label"),
    member.isNamed && t("members.named"),
  ]
    .filter(Boolean)
    .join(" · ");

/** Paid is about the share itself, so a member who has it may still owe a top-up or a fee. */
export function MemberStatus({ member: { status, remainingCents } }) {
  const { t } = useTranslation();
  const shown = status === "paid" && remainingCents > 0 ? "owesMore" : status;
  const tone = { paid: "success", owesMore: "warning" }[shown];
  return <StatusPill label={t(`members.memberStatus.${shown}`)} tone={tone} />;
}

/** It opens the share for its holder, and for those who run the group. */
export default function MemberRow({ group, member, runs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOwn = member.id === group.membership?.id;
  const open = () => navigation.navigate("Member", { groupId: group.id, membershipId: member.id });
  return (
    <ListRow
      left={<Avatar name={member.displayName} size={36} />}
      title={member.displayName}
      subtitle={describeMember(member, isOwn, t)}
      value={member.paidCents > 0 ? format.birr(member.paidCents) : undefined}
      badge={<MemberStatus member={member} />}
      chevron={false}
      onPress={runs || isOwn ? open : undefined}
    />
  );
}

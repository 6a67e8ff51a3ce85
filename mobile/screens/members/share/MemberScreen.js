import { shareCap } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { membershipUrl } from "../../../api/memberships";
import Button from "../../../components/buttons/Button";
import ActionRows from "../../../components/layout/ActionRows";
import Screen from "../../../components/pages/Screen";
import { usePermissions } from "../../../hooks/usePermissions";
import { useResource } from "../../../hooks/useResource";
import { useUser } from "../../../hooks/useUser";
import { useFormat } from "../../../utils/format";
import AddSharesSheet from "./AddSharesSheet";
import CollectionSheet from "./CollectionSheet";
import CoOrganizerSheet from "./CoOrganizerSheet";
import ReadmitSheet from "./ReadmitSheet";
import ReleaseSheet from "./ReleaseSheet";
import RenameSheet from "./RenameSheet";
import ShareCard from "./ShareCard";
import WithdrawSheet from "./WithdrawSheet";

const SHEETS = {
  addShares: AddSharesSheet,
  collection: CollectionSheet,
  rename: RenameSheet,
  coOrganizer: CoOrganizerSheet,
  withdraw: WithdrawSheet,
  release: ReleaseSheet,
  readmit: ReadmitSheet,
};

/** Everything that the viewer can do for one share: their own, or any in a group that they run. */
export default function MemberScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { groupId, membershipId } = route.params;
  const resource = useResource(membershipUrl(membershipId));
  const membership = resource.data;
  const group = membership?.group;
  const permissions = usePermissions(group);
  const isOwn = useUser().id === membership?.userId;
  const [sheet, setSheet] = useState(null);
  if (!membership) return <Screen resource={resource} />;

  const can = (action) => permissions.can(action, membership);
  const page = (name, icon, title) => ({
    icon,
    title,
    onPress: () => navigation.navigate(name, { groupId, membershipId }),
  });
  const opens = (name, icon, title, subtitle) => ({
    icon,
    title,
    subtitle,
    onPress: () => setSheet(name),
  });
  const leaves = (name) =>
    can(name) && (
      <Button
        compact
        variant="dangerQuiet"
        label={t(`members.${name}.open`, { context: membership.isNamed ? "named" : undefined })}
        onPress={() => setSheet(name)}
      />
    );

  const everyday = [
    page(isOwn ? "MyPayments" : "MemberPayments", "receipt-outline", t("members.share.payments")),
    membership.mustAcceptAgreement &&
      can("editShare") &&
      page("Agreement", "document-text-outline", t("groups.step.acceptAgreement")),
    can("choosePortions") && page("Portions", "restaurant-outline", t("members.share.cuts")),
    can("book") && page("Fulfilment", "calendar-outline", t("members.share.booking")),
  ];
  const changes = [
    can("addShares") &&
      membership.shares < shareCap(group.shareCount) &&
      opens("addShares", "add-circle-outline", t("members.addShares.title")),
    can("changeCollection") &&
      group.deliveryFeeCents > 0 &&
      opens(
        "collection",
        "bicycle-outline",
        t("members.collection.title"),
        t(`members.collection.${membership.collection ?? "delivery"}`),
      ),
    can("editNamedMember") &&
      opens("rename", "create-outline", t("members.rename.title"), format.spaced(membership.phone)),
    can("passShareOn") && page("PassOn", "paper-plane-outline", t("members.pass.title")),
    (membership.isCoOrganizer ? can("dismissCoOrganizer") : can("appointCoOrganizer")) &&
      opens(
        "coOrganizer",
        "key-outline",
        t(`members.coOrganizer.${membership.isCoOrganizer ? "dismiss" : "appoint"}`),
      ),
    membership.barredAt &&
      can("readmit") &&
      opens("readmit", "person-add-outline", t("members.readmit.action")),
  ].filter(Boolean);
  const Sheet = SHEETS[sheet];

  return (
    <>
      <Screen resource={resource} title={isOwn ? t("members.share.own") : undefined}>
        <ShareCard membership={membership} isOwn={isOwn} />
        <ActionRows rows={everyday} />
        {changes.length > 0 && <ActionRows rows={changes} />}
        {can("withdraw") ? leaves("withdraw") : leaves("release")}
      </Screen>
      {Sheet && <Sheet group={group} membership={membership} onClose={() => setSheet(null)} />}
    </>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import { groupCopies } from "../../api/offline";
import EmptyState from "../../components/feedback/EmptyState";
import IconButton from "../../components/buttons/IconButton";
import Screen from "../../components/pages/Screen";
import { useOfflineCopies } from "../../hooks/useOfflineCopies";
import { useResource } from "../../hooks/useResource";
import { useFormat } from "../../utils/format";
import { groupLink } from "../../utils/links";
import { shareText } from "../../utils/share";
import ReceiptUpload from "../payments/receipts/ReceiptUpload";
import CancelGroupSheet from "./CancelGroupSheet";
import GroupBanners from "./detail/GroupBanners";
import GroupFacts from "./detail/GroupFacts";
import GroupHero from "./detail/GroupHero";
import GroupTimeline from "./detail/GroupTimeline";
import LeaveActions from "./detail/LeaveActions";
import MainAction from "./detail/MainAction";
import MemberActions from "./detail/MemberActions";
import MemberList from "../members/MemberList";
import MyMoney from "./detail/MyMoney";
import OrganizerConsole from "./detail/OrganizerConsole";
import ExtendSheet from "./ExtendSheet";
import { nextStep } from "./nextStep";
import { organizes, takesMembers } from "../members/standing";
import { STEPS, waitingText } from "./steps";
import { useNow } from "../../hooks/useNow";

const SHEETS = {
  extend: ExtendSheet,
  cancel: CancelGroupSheet,
};

export default function GroupDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const resource = useResource(groupUrl(route.params.groupId));
  const [sheet, setSheet] = useState(null);
  const group = resource.data;
  useOfflineCopies(group ? [group] : [], groupCopies);

  if (!group && [403, 404].includes(resource.error?.status)) {
    return (
      <Screen>
        <EmptyState
          animal="goat"
          title={t("groups.detail.unavailable")}
          message={t("groups.detail.unavailableHint")}
          actionLabel={t("groups.detail.findAnother")}
          onAction={() =>
            navigation.popTo("Tabs", { screen: "Home", params: { screen: "Discover" } })
          }
        />
      </Screen>
    );
  }
  if (!group) return <Screen resource={resource} />;

  const invite = () =>
    shareText(
      t("groups.detail.invitation", {
        title: group.title,
        amount: format.birr(group.sharePriceCents),
        date: format.date(group.closesAt),
        link: groupLink(group.id),
      }),
    );

  /** Takes a step, or opens a sheet, by its name. */
  function act(name) {
    if (name === "invite") invite();
    else if (SHEETS[name]) setSheet(name);
    else navigation.navigate(...STEPS[name].route(group));
  }

  const step = nextStep(group, now);
  const parts = { group, now, step, act };
  const Sheet = SHEETS[sheet];
  // Someone deciding whether to join needs the details first; a member knows them.
  const involved = Boolean(group.membership) || organizes(group);

  return (
    <>
      <Screen
        resource={resource}
        title={group.title}
        headerRight={
          takesMembers(group, now) && (
            <IconButton
              icon="share-social-outline"
              label={t("groups.detail.share")}
              onPress={invite}
            />
          )
        }
        footer={(step || waitingText(group, now, t)) && <MainAction {...parts} />}
      >
        <GroupBanners {...parts} />
        <ReceiptUpload />
        <GroupHero {...parts} />
        {organizes(group) && <OrganizerConsole {...parts} />}
        <MyMoney {...parts} />
        <MemberActions {...parts} />
        {!involved && <GroupFacts group={group} />}
        <MemberList group={group} />
        <GroupTimeline group={group} />
        {involved && <GroupFacts group={group} />}
        <LeaveActions {...parts} />
      </Screen>
      {Sheet && (
        <Sheet group={group} membership={group.membership} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

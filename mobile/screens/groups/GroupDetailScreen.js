import { useState } from "react";
import { useTranslation } from "react-i18next";

import { groupUrl } from "../../api/groups";
import Button from "../../components/buttons/Button";
import IconButton from "../../components/buttons/IconButton";
import EmptyState from "../../components/feedback/EmptyState";
import Card from "../../components/layout/Card";
import Screen from "../../components/pages/Screen";
import { useNow } from "../../hooks/useNow";
import { usePermissions } from "../../hooks/usePermissions";
import { useResource } from "../../hooks/useResource";
import { shareText } from "../../utils/share";
import MemberList from "../members/MemberList";
import { announcement } from "./announcement";
import CancelGroupSheet from "./CancelGroupSheet";
import { takesMembers } from "./closing";
import GroupBanners from "./detail/GroupBanners";
import GroupFacts from "./detail/GroupFacts";
import GroupHero from "./detail/GroupHero";
import MainAction from "./detail/MainAction";
import MemberActions from "./detail/MemberActions";
import MoreRows from "./detail/MoreRows";
import MyMoney from "./detail/MyMoney";
import OrganizerConsole from "./detail/OrganizerConsole";
import ExtendSheet from "./ExtendSheet";
import { meetingLeads } from "./meeting";
import MeetingLines from "./MeetingLines";
import { nextStep } from "./nextStep";
import { STEPS, waitingText } from "./steps";

const SHEETS = { extend: ExtendSheet, cancel: CancelGroupSheet };

export default function GroupDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const resource = useResource(groupUrl(route.params.groupId));
  const [sheet, setSheet] = useState(null);
  const group = resource.data;
  const { can } = usePermissions(group);

  // A saved copy is not shown to someone who has since been shut out, as by passing their share on.
  if ([403, 404].includes(resource.error?.status)) {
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

  /** Takes a step, or opens a sheet, by its name. */
  function act(name) {
    if (name === "invite" || name === "tell") shareText(announcement(group));
    else if (SHEETS[name]) setSheet(name);
    else navigation.navigate(...STEPS[name].route(group));
  }

  const step = nextStep(group, can, now);
  const parts = { group, can, now, step, act };
  const Sheet = SHEETS[sheet];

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
              onPress={() => act("invite")}
            />
          )
        }
        footer={(step || waitingText(group, can, now, t)) && <MainAction {...parts} />}
      >
        <GroupBanners {...parts} />
        {can("seeInside") && meetingLeads(group) && (
          <Card tone="success" testID="meeting">
            <MeetingLines group={group} callable />
          </Card>
        )}
        <GroupHero {...parts} />
        {can("runGroup") ? <OrganizerConsole {...parts} /> : <MyMoney {...parts} />}
        <MemberActions {...parts} />
        {!group.restricted && (
          <>
            {/* Someone deciding whether to join needs the details here; a member knows them. */}
            {!can("seeInside") && <GroupFacts group={group} />}
            <MemberList group={group} />
            <MoreRows {...parts} />
          </>
        )}
        {can("cancel") && (
          <Button
            compact
            variant="dangerQuiet"
            label={t("groups.cancel.action")}
            onPress={() => act("cancel")}
          />
        )}
      </Screen>
      {Sheet && <Sheet group={group} onClose={() => setSheet(null)} />}
    </>
  );
}

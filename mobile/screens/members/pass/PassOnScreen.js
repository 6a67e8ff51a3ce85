import { useState } from "react";
import { useTranslation } from "react-i18next";

import { membershipUrl, offerShare, withdrawOffer } from "../../../api/memberships";
import Button from "../../../components/buttons/Button";
import Text from "../../../components/display/Text";
import ActionError from "../../../components/feedback/ActionError";
import Banner from "../../../components/feedback/Banner";
import EmptyState from "../../../components/feedback/EmptyState";
import Card from "../../../components/layout/Card";
import Screen from "../../../components/pages/Screen";
import { useAction } from "../../../hooks/useAction";
import { useOnline } from "../../../hooks/useOnline";
import { usePermissions } from "../../../hooks/usePermissions";
import { useResource } from "../../../hooks/useResource";
import { useFormat } from "../../../utils/format";
import { shareLink } from "../../../utils/links";
import { shareText } from "../../../utils/share";
import ShareCard from "../share/ShareCard";

/** Where a share's holder makes the link that passes it on. */
export default function PassOnScreen({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { membershipId } = route.params;
  const resource = useResource(membershipUrl(membershipId));
  const membership = resource.data;
  const { can, whyNot } = usePermissions(membership?.group);
  const [link, setLink] = useState(null);

  const send = (address) =>
    shareText(t("members.pass.text", { title: membership.group.title, link: address }));
  const offer = useAction(() => offerShare(membershipId), {
    onSuccess({ token }) {
      setLink(shareLink(membershipId, token));
      send(shareLink(membershipId, token));
    },
  });
  const toName = useAction(() => offerShare(membershipId), {
    onSuccess: ({ token }) => navigation.replace("TakeShare", { membershipId, token }),
  });
  const takeBack = useAction(() => withdrawOffer(membershipId), {
    success: t("members.pass.withdrawn"),
    onSuccess: () => setLink(null),
  });

  // Once the share is taken, its former holder can no longer read it.
  if (resource.error?.status === 403) {
    return (
      <Screen>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t("members.pass.gone")}
          actionLabel={t("common.tabs.home")}
          onAction={() => navigation.popTo("Tabs")}
        />
      </Screen>
    );
  }
  if (!membership) return <Screen resource={resource} />;

  const refusal = whyNot("passShareOn", membership);
  const { offerExpiresAt } = membership;
  const shown = offerExpiresAt && link;
  const quiet = (action, label) => (
    <Button
      compact
      variant="quiet"
      label={label}
      busy={action.busy}
      disabled={!online}
      onPress={() => action.run()}
    />
  );
  return (
    <Screen
      resource={resource}
      footer={
        !refusal && (
          <>
            <ActionError action={[offer, toName, takeBack].find(({ error }) => error) ?? {}} />
            <Button
              icon="share-social-outline"
              label={t(offerExpiresAt && !shown ? "members.pass.shareNew" : "members.pass.share")}
              busy={offer.busy}
              disabled={!online}
              onPress={() => (shown ? send(link) : offer.run())}
            />
          </>
        )
      }
    >
      <ShareCard membership={membership} />
      {refusal ? (
        <Banner
          tone="neutral"
          message={t(refusal === "forbidden" ? "members.pass.gone" : `errors.${refusal}`)}
        />
      ) : (
        <>
          <Banner title={t("members.pass.settle")} message={t("members.pass.effect")} />
          {offerExpiresAt && (
            <Card gap="sm">
              <Text variant="small">
                {t("members.pass.expires", { time: format.dateTime(offerExpiresAt) })}
              </Text>
              {quiet(takeBack, t("members.pass.withdraw"))}
            </Card>
          )}
          {can("runGroup") && quiet(toName, t("members.pass.toName"))}
        </>
      )}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import { groupUrl } from "../../../api/groups";
import Banner from "../../../components/feedback/Banner";
import Screen from "../../../components/pages/Screen";
import { usePermissions } from "../../../hooks/usePermissions";
import { useResource } from "../../../hooks/useResource";
import { useFormat } from "../../../utils/format";
import AcceptForm from "./AcceptForm";
import AgreementText from "./AgreementText";
import JoinForm from "./JoinForm";

/** Joining, accepting a new version, or just reading, by where the viewer stands. */
export default function AgreementScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { groupId, membershipId } = route.params;
  const resource = useResource(groupUrl(groupId));
  const group = resource.data;
  const refusal = usePermissions(group).whyNot("join");

  if (!group) return <Screen resource={resource} />;
  if (membershipId && membershipId !== group.membership?.id)
    return <AcceptForm resource={resource} namedId={membershipId} />;
  if (!refusal) return <JoinForm resource={resource} />;
  const own = refusal === "already_member" && group.membership;
  if (own?.mustAcceptAgreement) return <AcceptForm resource={resource} />;

  return (
    <Screen resource={resource}>
      {own ? (
        <Banner
          tone="success"
          message={t("members.agreement.acceptedOn", {
            date: format.date(own.agreementAcceptedAt),
          })}
        />
      ) : (
        <Banner tone="neutral" message={t(`errors.${refusal}`)} />
      )}
      <AgreementText group={group} />
    </Screen>
  );
}

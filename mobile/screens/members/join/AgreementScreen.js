import { joiningProblem } from "@kircha/rules";
import { useTranslation } from "react-i18next";

import { groupUrl } from "../../../api/groups";
import Banner from "../../../components/feedback/Banner";
import Screen from "../../../components/pages/Screen";
import { useResource } from "../../../hooks/useResource";
import { useFormat } from "../../../utils/format";
import AcceptForm from "./AcceptForm";
import AgreementText from "./AgreementText";
import JoinForm from "./JoinForm";
import { activeMembership, canJoin, sharesLeft } from "../standing";
import { useNow } from "../../../hooks/useNow";

const whyNotJoin = (group, now) =>
  joiningProblem(group, now) ?? (sharesLeft(group) === 0 ? "group_full" : "refund_first");

/** Joining, accepting a new version, or just reading, by where the viewer stands. */
export default function AgreementScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const resource = useResource(groupUrl(route.params.groupId));
  const group = resource.data;

  if (!group) return <Screen resource={resource} />;
  if (canJoin(group, now)) return <JoinForm resource={resource} />;
  const own = activeMembership(group);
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
        <Banner tone="neutral" message={t(`errors.${whyNotJoin(group, now)}`)} />
      )}
      <AgreementText group={group} />
    </Screen>
  );
}

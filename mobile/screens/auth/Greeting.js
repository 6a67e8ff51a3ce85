import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getInvitation } from "../../api/auth";
import Banner from "../../components/feedback/Banner";
import { useOnline } from "../../hooks/useOnline";
import { useLink } from "../../store/link";
import { launchInvitation } from "../../utils/launchScreen";
import Hero from "./Hero";
import InvitationCard from "./InvitationCard";

function useInvitation(groupId) {
  const online = useOnline();
  const [latest, setLatest] = useState(launchInvitation);
  const held = latest?.id === groupId;
  useEffect(() => {
    // Signing in works without it, and the group's own screen explains a link that is wrong.
    if (groupId && online && !held) getInvitation(groupId).then(setLatest, () => {});
  }, [groupId, online, held]);
  return held ? latest : null;
}

/** What stands above the sign-in form: whatever the link that led here is about. */
export default function Greeting() {
  const { t } = useTranslation();
  const link = useLink(({ waiting }) => waiting ?? "");
  const invitation = useInvitation(/\/app\/group\/([\w-]+)/.exec(link)?.[1]);
  if (invitation) return <InvitationCard invitation={invitation} />;
  return (
    <>
      {link.includes("/app/share/") && <Banner tone="info" message={t("auth.shareWaits")} />}
      <Hero />
    </>
  );
}

import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import { rankedCuts } from "../sheetRows";

/** A change of the request that came after the cutting had begun. */
export function TooLateBanner({ request }) {
  const { t } = useTranslation();
  if (!request?.tooLate) return null;
  const { cuts, note } = request.tooLate;
  const asked = [rankedCuts(cuts, t) || t("portions.noPreference"), note];
  return <Banner title={t("portions.tooLate")} message={asked.filter(Boolean).join("\n")} />;
}

/** What became of a request, as its member sees it: a change too late, and the organizer's mark. */
export default function RequestBanners({ request }) {
  const { t } = useTranslation();
  return (
    <>
      <TooLateBanner request={request} />
      {typeof request?.met === "boolean" && (
        <Banner
          tone={request.met ? "success" : "warning"}
          title={t(request.met ? "portions.mark.metByOrganizer" : "portions.mark.unmetByOrganizer")}
          message={request.metReason}
        />
      )}
    </>
  );
}

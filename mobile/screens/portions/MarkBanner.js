import { useTranslation } from "react-i18next";

import Banner from "../../components/feedback/Banner";

/** The organizer's mark and reason, as the member sees them. */
export default function MarkBanner({ request }) {
  const { t } = useTranslation();
  if (typeof request?.met !== "boolean") return null;
  return (
    <Banner
      tone={request.met ? "success" : "warning"}
      title={t(request.met ? "portions.mark.metByOrganizer" : "portions.mark.unmetByOrganizer")}
      message={request.metReason}
    />
  );
}

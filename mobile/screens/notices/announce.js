import { markNoticesRead, noticesUrl } from "../../api/notices";
import { loadResource } from "../../api/resources";
import { i18n } from "../../locales";
import { navigationRef } from "../../navigation/navigationRef";
import { cache } from "../../store/userData";
import { formatFor } from "../../utils/format";
import { showToast } from "../../utils/toast";
import { describeNotice } from "./describeNotice";

const DURATION_MS = 5000;

/** One toast for the newest notice. With more behind it, the toast opens the list. */
export function announceNotices(notices) {
  if (notices.length === 0) return;
  const { t, language } = i18n;
  const { headline, subject, tone, target } = describeNotice(notices[0], t, formatFor(language));
  const several = notices.length > 1;
  // The bell's number: `notices` holds one page at most.
  const total = cache.get(noticesUrl())?.data.unreadCount ?? notices.length;
  showToast(headline, {
    type: tone === "success" || tone === "error" ? tone : "info",
    message: several ? `${subject} · ${t("notices.several", { total })}` : subject,
    duration: DURATION_MS,
    onPress() {
      if (!several)
        markNoticesRead([notices[0].id])
          .then(() => loadResource(noticesUrl()))
          .catch(() => {});
      if (navigationRef.isReady()) navigationRef.navigate(...(several ? ["Notices"] : target));
    },
  });
}

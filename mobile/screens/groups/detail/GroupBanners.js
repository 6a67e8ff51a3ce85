import { useTranslation } from "react-i18next";

import Banner from "../../../components/feedback/Banner";
import { useFormat } from "../../../utils/format";
import { closingText, daysToClosing, isPastClosing, takesMembers } from "../closing";

function cancellation(group, t) {
  const { cancelledBy, cancelReason } = group;
  return {
    tone: "error",
    title: t(`groups.banner.cancelledBy.${cancelledBy}`),
    message: cancelledBy === "deadline" ? t("groups.banner.deadlineReason") : cancelReason,
  };
}

function deadline(group, can, now, t, format) {
  if (isPastClosing(group, now) && group.expiresAt) {
    const extensible = can("editTerms") ? "graceOrganizer" : "grace";
    const key = group.extendedAt ? "graceFinal" : extensible;
    return {
      icon: "time",
      title: t("groups.closing.passed"),
      message: t(`groups.banner.${key}`, { when: format.dateTime(group.expiresAt) }),
    };
  }
  if (takesMembers(group, now) && daysToClosing(group, now) <= 1) {
    return {
      icon: "time",
      title: closingText(group, now, t, format),
      message: t("groups.banner.closingSoon", { date: format.shortDate(group.closesAt) }),
    };
  }
  return null;
}

function departure({ membership, status }, t) {
  if (!membership?.leftAt) return null;
  const { releaseReason, refundDueCents } = membership;
  const mustWait = status === "open" && refundDueCents > 0;
  return {
    tone: "neutral",
    title: t(releaseReason ? "groups.banner.released" : "groups.banner.withdrew"),
    message: [releaseReason, mustWait && t("errors.refund_first")].filter(Boolean).join("\n"),
  };
}

/** What the viewer must know before anything else. */
export default function GroupBanners({ group, can, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const banners = [
    group.cancelledBy && cancellation(group, t),
    deadline(group, can, now, t, format),
    departure(group, t),
  ];
  return banners.filter(Boolean).map((banner) => <Banner key={banner.title} {...banner} />);
}

import { isOver } from "@kircha/rules";

import { i18n } from "../../locales";
import { formatFor } from "../../utils/format";
import { groupLink } from "../../utils/links";
import { dayOf, placeOf } from "./meeting";

function announcementIn(lng, group) {
  const format = formatFor(lng);
  const say = (key, facts) => i18n.t(`groups.tell.${key}`, { lng, ...facts });
  const { status, slaughterAt } = group;
  const dayAhead = slaughterAt && ["open", "funded", "purchased"].includes(status);
  const lines = [
    say(status, {
      title: group.title,
      share: format.birr(group.sharePriceCents),
      closing: format.date(group.closesAt),
      price: group.actualPriceCents && format.birr(group.actualPriceCents),
    }),
    dayAhead && say("day", { when: dayOf(group, format) }),
    !isOver(status) && say("place", { place: placeOf(group, format) }),
  ];
  return lines.filter(Boolean).join("\n");
}

/**
 * Where the group stands, in both languages, for its chat. While Open it is the invitation. A chat
 * has outsiders, so it holds no account, phone or member.
 */
export const announcement = (group) =>
  [announcementIn("am", group), announcementIn("en", group), groupLink(group.id)].join("\n\n");

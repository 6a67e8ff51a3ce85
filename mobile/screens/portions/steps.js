import { drawLots, heapOf, layOut, sheetView, toCutFor, toHundredths } from "@kircha/rules";

import { fulfilmentUrl, rosterUrl } from "../../api/fulfilment";
import { advanceGroup, groupUrl, myGroupsUrl } from "../../api/groups";
import {
  allocationsUrl,
  drawGroupLots,
  groupPortionsUrl,
  markPortionRequests,
  portionRequestUrl,
} from "../../api/portions";
import { defineStep } from "../../outbox/steps";
import { newId } from "../../utils/newId";

// What those who run a group can do at the carcass with no signal. Each step changes only the
// saved replies that are still as it found the group, so the server's later word always wins.

/** Changes every saved reply about the group whose copy of it passes `isBefore`. */
function changeReplies({ read, change }, groupId, isBefore, { facts, layout, members }) {
  const withFacts = (group) => (isBefore(group) ? { ...group, ...facts } : group);
  const changeWith = (address, more) =>
    change(address, (reply) =>
      isBefore(reply.group) ? { ...reply, ...more(reply), group: withFacts(reply.group) } : reply,
    );
  const sheet = layout && sheetView(layout, members, { marks: true });
  const withHeap = (line) => (layout && line ? { ...line, ...heapOf(layout, line.id) } : line);

  change(groupUrl(groupId), withFacts);
  change(myGroupsUrl(), (page) => ({
    ...page,
    items: page.items.map((group) => (group.id === groupId ? withFacts(group) : group)),
  }));
  changeWith(groupPortionsUrl(groupId), () => layout && { layout, members, sheet });
  changeWith(allocationsUrl(groupId), () => sheet);
  changeWith(rosterUrl(groupId), (roster) => ({ members: roster.members.map(withHeap) }));
  for (const { membershipId } of read(groupPortionsUrl(groupId))?.members ?? []) {
    changeWith(fulfilmentUrl(membershipId), (own) => ({ membership: withHeap(own.membership) }));
    changeWith(portionRequestUrl(membershipId), () => ({ lockedBy: "portions_locked" }));
  }
}

const afterButchering = ({ groupId }) => [`butchered:${groupId}`];

const butcheringStep = defineStep("butchering", {
  send: ({ groupId, input }, { takenAt }) =>
    advanceGroup(groupId, { ...input, happenedAt: takenAt }),
  key: ({ groupId }) => `butchered:${groupId}`,
  label: (_, t) => t("portions.step.butchering"),
  open: ({ groupId }) => ["Allocation", { groupId }],
  apply({ groupId, at, input: { meatKg, meatEstimated, cutWeights }, layout, members }, replies) {
    const facts = { status: "butchered", butcheredAt: at, meatKg, meatEstimated, cutWeights };
    const isBefore = (group) => group.status === "purchased";
    changeReplies(replies, groupId, isBefore, { facts, layout, members });
  },
});

const lotsStep = defineStep("lots", {
  send: ({ groupId, chance }) => drawGroupLots(groupId, chance),
  key: ({ groupId }) => `lots:${groupId}`,
  needs: afterButchering,
  label: (_, t) => t("portions.step.lots"),
  open: ({ groupId }) => ["Cutting", { groupId }],
  apply({ groupId, at, chance }, replies) {
    const { layout, members } = replies.read(groupPortionsUrl(groupId)) ?? {};
    const isBefore = (group) => group.status === "butchered" && !group.lotsDrawnAt;
    changeReplies(replies, groupId, isBefore, {
      facts: { lotsDrawnAt: at },
      layout: layout?.lots === null ? drawLots(layout, chance) : layout,
      members,
    });
  },
});

const readyStep = defineStep("ready", {
  send: ({ groupId }, { takenAt }) => advanceGroup(groupId, { to: "ready", happenedAt: takenAt }),
  key: ({ groupId }) => `ready:${groupId}`,
  needs: afterButchering,
  label: (_, t) => t("portions.step.ready"),
  apply({ groupId, at }, replies) {
    const isBefore = (group) => group.status === "butchered";
    changeReplies(replies, groupId, isBefore, { facts: { status: "ready", readyAt: at } });
  },
});

/** Takes `{groupId, marks}`, and the member's `name` if there is just one mark. */
export const takeMarks = defineStep("marks", {
  send: ({ groupId, marks }) => markPortionRequests(groupId, marks),
  key: ({ marks }) => `mark:${marks.map((mark) => mark.membershipId).join()}`,
  needs: afterButchering,
  label: ({ name, marks }, t) =>
    name ? t("portions.step.mark", { name }) : t("portions.step.marks", { count: marks.length }),
  apply({ groupId, marks }, { change }) {
    function marked(line) {
      const mark = marks.find(({ membershipId }) => membershipId === line.membershipId);
      if (!mark || !line.request) return line;
      return {
        ...line,
        request: { ...line.request, met: mark.met, metReason: mark.reason || null },
      };
    }
    const markedSheet = (sheet) => ({ ...sheet, items: sheet.items.map(marked) });
    change(allocationsUrl(groupId), markedSheet);
    change(groupPortionsUrl(groupId), (reply) => ({
      ...reply,
      members: reply.members.map(marked),
      sheet: markedSheet(reply.sheet),
    }));
  },
});

const now = () => new Date().toISOString();

/** Works the sheet out here, from the saved `portions`, and tells the server what it worked from. */
export function takeButchering({ group, members, requestsVersion }, input) {
  const chance = newId();
  const weighed = Object.entries(input.cutWeights).map(([id, kg]) => [id, toHundredths(kg)]);
  const figures = {
    animal: group.animal,
    meat: toHundredths(input.meatKg),
    meatEstimated: input.meatEstimated,
    cutWeights: Object.fromEntries(weighed),
  };
  const { layout } = layOut(figures, members.map(toCutFor), { cutBy: input.cutBy, chance });
  return butcheringStep({
    groupId: group.id,
    at: now(),
    input: { ...input, chance, requestsVersion },
    layout,
    members,
  });
}

export const takeLots = (groupId) => lotsStep({ groupId, at: now(), chance: newId() });

/** The lots are drawn here first, so that the numbers on this phone are those on record. */
export async function takeReady({ id: groupId, lotsDrawnAt }) {
  if (!lotsDrawnAt) await takeLots(groupId);
  return readyStep({ groupId, at: now() });
}

import { compareNames, readName } from "@kircha/rules";

import { handOver, fulfilmentUrl, markMissed, rosterUrl, undoMissed } from "../../api/fulfilment";
import { groupUrl, myGroupsUrl } from "../../api/groups";
import { defineStep } from "../../outbox/steps";

// A step's data is `{ groupId, membershipId, name, timesPassed, at, input? }`; see stepData.

export const handoverKey = (membershipId) => `handover:${membershipId}`;

/** The data of a step for one line of the roster. */
export const stepData = (group, member, input) => ({
  groupId: group.id,
  membershipId: member.id,
  name: member.displayName,
  timesPassed: member.timesPassed,
  at: new Date().toISOString(),
  input,
});

const isSettled = ({ fulfilment }) => Boolean(fulfilment) && fulfilment.status !== "scheduled";

/** The step's line of the roster, unless the share has changed hands since. */
const lineOf = (roster, { membershipId, timesPassed }) =>
  roster?.members.find((line) => line.id === membershipId && line.timesPassed === timesPassed);

/** Draws `changeLine(line, data)` on every saved reply that shows the share or the group's stage. */
const drawing =
  (changeLine) =>
  (data, { read, change }) => {
    const { groupId, membershipId, at } = data;
    const roster = read(rosterUrl(groupId));
    const before = lineOf(roster, data);
    // The server will refuse a step that the roster has outrun.
    if (!before) return;
    if (roster.group.status === "cancelled" || before.fulfilment?.status === "handed_over") return;

    const line = changeLine(before, data);
    const { fulfilment } = line;
    const members = roster.members.map((member) => (member === before ? line : member));
    const status = members.every(isSettled) ? "completed" : "ready";
    const inGroup = (group) => ({
      ...group,
      status,
      completedAt: status === "completed" ? (group.completedAt ?? at) : null,
      firstHandoverAt: group.firstHandoverAt ?? (fulfilment?.status === "handed_over" ? at : null),
      membership:
        group.membership?.id === membershipId
          ? { ...group.membership, fulfilmentStatus: fulfilment?.status ?? null }
          : group.membership,
    });

    change(rosterUrl(groupId), () => ({ ...roster, group: { ...roster.group, status }, members }));
    change(fulfilmentUrl(membershipId), (reply) => ({ ...reply, fulfilment }));
    change(groupUrl(groupId), inGroup);
    change(myGroupsUrl(), (page) => ({
      ...page,
      items: page.items.map((group) => (group.id === groupId ? inGroup(group) : group)),
    }));
  };

const IN_PERSON = { kind: "pickup", slotId: null, start: null, end: null, address: null };

const settledAs =
  (status) =>
  (line, { at, input: { asPickup, collectedBy = null } = {} }) => ({
    ...line,
    collection: asPickup ? "pickup" : line.collection,
    fulfilment: {
      ...(line.fulfilment ?? { ...IN_PERSON, kind: line.collection ?? "pickup" }),
      ...(asPickup && line.fulfilment?.kind !== "pickup" && IN_PERSON),
      status,
      collectedBy,
      settledAt: at,
    },
  });

const expectedAgain = ({ fulfilment, ...line }) => ({
  ...line,
  fulfilment: fulfilment?.slotId ? { ...fulfilment, status: "scheduled", settledAt: null } : null,
});

const areTwoPeople = (a, b) => Boolean(a && b) && !compareNames(readName(a), readName(b));

/** With another collector on record the meat may have gone twice, which somebody must look into. */
const isHandedOver = (fulfilment, { collectedBy, asPickup } = {}) =>
  fulfilment?.status === "handed_over" &&
  !areTwoPeople(collectedBy, fulfilment.collectedBy) &&
  (!asPickup || fulfilment.kind === "pickup");

const isMissed = (fulfilment) => fulfilment?.status === "missed";

const define = (kind, send, changeLine, shows) =>
  defineStep(kind, {
    send: ({ membershipId, timesPassed, input }, { takenAt }) =>
      send(membershipId, { ...input, timesPassed, happenedAt: takenAt }),
    key: ({ membershipId }) => handoverKey(membershipId),
    needs: ({ groupId }) => [`ready:${groupId}`],
    label: ({ name }, t) => t(`fulfilment.step.${kind}`, { name }),
    open: ({ groupId, membershipId }) => ["Slots", { groupId, membershipId }],
    apply: drawing(changeLine),
    isDone(data, read) {
      const line = lineOf(read(rosterUrl(data.groupId)), data);
      return Boolean(line) && shows(line.fulfilment, data.input);
    },
  });

export const handoverStep = define("handover", handOver, settledAs("handed_over"), isHandedOver);
export const missedStep = define("missed", markMissed, settledAs("missed"), isMissed);
export const undoMissedStep = define(
  "undoMissed",
  undoMissed,
  expectedAgain,
  (now) => !isMissed(now),
);

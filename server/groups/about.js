import { isActive, isNamed, runnersOf } from "#rules";
import { activeMembersOf, membersOf } from "./store.js";
import { memberBalance } from "./views.js";

// What an event concerns; see history/announce.js.

const userIds = (members) => members.map((member) => member.userId);

export const aboutGroup = (group) => ({
  groupId: group.id,
  context: { title: group.title },
  audiences: {
    group: async (db) => [group.organizerId, ...userIds(await activeMembersOf(db, group.id))],
    owed: async (db) =>
      userIds(
        (await membersOf(db, group.id)).filter(
          (member) => !isActive(member) && memberBalance(group, member).refundDueCents > 0,
        ),
      ),
    confirmers: () => runnersOf(group),
  },
});

export function aboutShare({ group, membership }) {
  const { id: membershipId, userId, displayName: name } = membership;
  const about = aboutGroup(group);
  Object.assign(about.context, { membershipId, name });
  about.audiences.holder = () => [userId];
  return Object.assign(about, {
    subjectId: userId,
    subjectName: isNamed(membership) ? name : null,
  });
}

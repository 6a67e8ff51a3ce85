import { joiningProblem } from "#rules";
import { prepare } from "../db/prepare.js";
import { expose } from "../db/rows.js";

// Anyone with the link reads these, so no phone, account or person is among them.
const PUBLIC = ["id", "title", "animal", "sharePriceCents", "city", "closesAt", "slaughterAt"];

const selectGroup = prepare((db, $) =>
  db
    .selectFrom("groups")
    .select([...PUBLIC, "status", "shareCount", "sharesTaken"])
    .where("id", "=", $.id),
);

/** What a group's link shows before sign-in, or undefined if there is no such group. */
export async function findInvitation({ db, now }, id) {
  const [group] = await selectGroup(db, { id });
  if (!group) return undefined;
  const joinable = !joiningProblem(group, now) && group.sharesTaken < group.shareCount;
  return { ...expose(group, PUBLIC), joinable };
}

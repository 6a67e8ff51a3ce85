import { aboutShare } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { shareCommand } from "./store.js";

const coOrganizes = ({ group, membership }) =>
  !membership.leftAt && group.coOrganizerIds.includes(membership.userId);

export const appointCoOrganizer = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    if (!permit(tx, "appointCoOrganizer", held, { done: coOrganizes(held) })) return;
    await saveGroup(tx, group, { coOrganizerIds: [...group.coOrganizerIds, membership.userId] });
    await announce(tx, aboutShare(held), "co_organizer_appointed");
  });

/** The role goes with the share, so this also comes before its holder leaves or passes it on. */
export async function endCoOrganizing(tx, held) {
  const { group, membership } = held;
  if (!coOrganizes(held)) return;
  const coOrganizerIds = group.coOrganizerIds.filter((userId) => userId !== membership.userId);
  await saveGroup(tx, group, { coOrganizerIds });
  await announce(tx, aboutShare(held), "co_organizer_ended");
}

export const dismissCoOrganizer = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    permit(tx, "dismissCoOrganizer", held);
    await endCoOrganizing(tx, held);
  });

import { hasReached } from "@kircha/rules";

import { cache } from "../store/userData";
import { fulfilmentUrl, rosterUrl } from "./fulfilment";
import { groupUrl } from "./groups";
import { orderUrl } from "./orders";
import { allocationsUrl, groupPortionsUrl } from "./portions";
import { loadResource } from "./resources";

/** What a group's people need at the carcass and the pickup point, where there may be no signal. */
export function groupCopies({ id, status, membership, tasks }) {
  if (!hasReached(status, "butchered")) return [groupUrl(id)];
  const isMember = membership && !membership.leftAt;
  return [
    ...(tasks ? [groupPortionsUrl(id), rosterUrl(id)] : []),
    ...(isMember ? [fulfilmentUrl(membership.id), allocationsUrl(id)] : []),
    groupUrl(id),
  ];
}

export const orderCopies = ({ id }) => [orderUrl(id)];

/** The status of the group or order when this address was last saved. */
export function savedStatus(address) {
  const saved = cache.get(address)?.data;
  return (saved?.group ?? saved)?.status;
}

/** One at a time, to leave the connection to the open screen. A failure waits for the next call. */
export async function saveCopies(addresses) {
  for (const address of addresses) await loadResource(address).catch(() => {});
}

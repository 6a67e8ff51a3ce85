import { hasReached } from "@kircha/rules";

import { useConnection } from "../store/connection";
import { cache } from "../store/userData";
import { whileVisible } from "../store/visible";
import { fulfilmentUrl, rosterUrl } from "./fulfilment";
import { groupUrl, myGroupsUrl } from "./groups";
import { myOrdersUrl, orderUrl } from "./orders";
import { billUrl, groupPaymentsUrl } from "./payments";
import { allocationsUrl, groupPortionsUrl, portionRequestUrl } from "./portions";
import { loadCopy, onOutdatedCopy } from "./resources";

const VERSIONS = "/versions";
// Long enough for the open screen to ask first.
const DELAY_MS = 300;

/**
 * What a group's people need at the carcass and the pickup point, where there may be no signal, and
 * what they will open next.
 */
function groupCopies({ id, status, membershipId, runs }) {
  const from = (stage, ...addresses) => (hasReached(status, stage) ? addresses : []);
  const forMember = () => [
    ...from("funded", fulfilmentUrl(membershipId)),
    ...from(runs ? "purchased" : "butchered", allocationsUrl(id)),
    billUrl({ membershipId }),
    ...(["funded", "purchased"].includes(status) ? [portionRequestUrl(membershipId)] : []),
  ];
  return [
    groupUrl(id),
    ...(runs ? [...from("funded", rosterUrl(id)), ...from("purchased", groupPortionsUrl(id))] : []),
    ...(membershipId ? forMember() : []),
    ...(runs ? [groupPaymentsUrl(id)] : []),
  ];
}

/** Whatever else of the group has been looked at, and so would be shown offline. */
const visitedCopies = (id) =>
  Object.entries(cache.all())
    .filter(
      ([address, { data }]) => address.includes(id) || (data.group?.id ?? data.groupId) === id,
    )
    .map(([address]) => address);

const stampOf = (items) => items.map(({ id, version }) => `${id.slice(0, 8)}.${version}`).join();

/** Address → the stamp that its copy should bear, the most needed first. */
function wantedCopies({ groups, orders }) {
  const stamped = (items, addresses) => addresses.map((address) => [address, `@${stampOf(items)}`]);
  return new Map([
    ...stamped(groups, [myGroupsUrl()]),
    ...stamped(orders, [myOrdersUrl()]),
    ...groups.flatMap((group) => stamped([group], groupCopies(group))),
    ...orders.flatMap((order) => stamped([order], [orderUrl(order.id)])),
    ...groups.flatMap((group) => stamped([group], visitedCopies(group.id))),
  ]);
}

/** One at a time, to leave the connection to the open screen. Throws when the server is away. */
async function renewCopies(fetched, isWanted) {
  await loadCopy(VERSIONS, "@");
  const wanted = [...wantedCopies(cache.get(VERSIONS).data)];
  // The cache drops what was used longest ago.
  for (const [address] of [...wanted].reverse()) cache.touch(address);
  for (const [address, stamp] of wanted) {
    if (!isWanted()) return;
    // A copy that was refused, or found no room, is not asked for again until something changes.
    if ((cache.get(address) ?? fetched.get(address))?.stamp === stamp) continue;
    await loadCopy(address, stamp).catch((error) => {
      if (error.retryable || error.status === 401) throw error;
    });
    fetched.set(address, { stamp });
  }
}

/**
 * Keeps the user's groups and orders saved for use offline, whichever screen is open. One request
 * tells which have changed, and only their copies are fetched. Returns the function that stops it.
 */
export function keepCopiesCurrent() {
  const fetched = new Map();
  let stopped = false;
  let due = false;
  let timer = null;

  async function run() {
    due = false;
    // A failure waits for the next cue, of which there is one at least every half minute.
    if (useConnection.getState().online) await renewCopies(fetched, () => !stopped).catch(() => {});
    timer = null;
    if (due) runSoon();
  }

  function runSoon() {
    due = true;
    if (!stopped) timer ??= setTimeout(run, DELAY_MS);
  }

  runSoon();
  const stops = [whileVisible(runSoon), onOutdatedCopy(runSoon)];
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}

import { deliveryFeeFor, isActive, isCollecting, isCovered, membershipStatus } from "#rules";
import { asSystem } from "../db/command.js";
import { changedFrom, updateRow } from "../db/rows.js";
import { announce } from "../history/announce.js";
import { aboutGroup, aboutShare } from "./about.js";
import { issueCodes } from "./codes.js";
import { settle } from "./settle.js";
import { saveGroup } from "./store.js";

const taken = (membership) => (isActive(membership) ? membership.shares : 0);
const paid = (membership) => (membership.covered ? membership.shares : 0);

async function saveShareTotals(tx, group, totals) {
  const changes = { ...totals };
  if (group.sharesTaken === group.shareCount && totals.sharesTaken < group.shareCount) {
    changes.lastFullAt = tx.now;
  }
  const funded = totals.sharesPaid === group.shareCount;
  const flips = isCollecting(group.status) && funded !== (group.status === "funded");
  if (flips)
    Object.assign(changes, {
      status: funded ? "funded" : "open",
      fundedAt: funded ? tx.now : null,
    });
  await saveGroup(tx, group, changes);
  if (flips && funded) await issueCodes(tx, group);
  if (flips)
    await announce(asSystem(tx), aboutGroup(group), funded ? "group_funded" : "group_reopened");
  // The top-up for an expected price is owed only while the group is funded.
  if (flips && group.expectedPriceCents) await settle(asSystem(tx), group);
}

/**
 * Changes a membership of a locked group. Every change goes through here, so that Paid, the
 * group's share totals and Funded always follow from it.
 */
export async function saveMembership(tx, { group, membership }, changes, { justRefunded } = {}) {
  const next = { ...membership, ...changes };
  next.covered = Number(isCovered(group, next));
  next.status = membershipStatus(group, next, justRefunded);
  const totals = {
    sharesTaken: group.sharesTaken - taken(membership) + taken(next),
    sharesPaid: group.sharesPaid - paid(membership) + paid(next),
  };

  const changed = changedFrom(membership, next);
  if (Object.keys(changed).length > 0) await updateRow(tx.db, "memberships", membership, changed);
  if (Object.keys(changedFrom(group, totals)).length > 0) await saveShareTotals(tx, group, totals);
}

/** While Open the fee counts towards Paid. Later, a change is only a charge or a credit. */
export async function changeCollection(tx, held, collection, type = "collection_changed") {
  const { group, membership } = held;
  if (collection === membership.collection) return;
  const fee = deliveryFeeFor(group, collection);
  const feeChangeCents = fee - deliveryFeeFor(group, membership.collection);
  if (feeChangeCents !== 0)
    await announce(tx, aboutShare(held), type, { collection, feeChangeCents });
  const requiredFeeCents =
    group.status === "open" ? fee : Math.min(fee, membership.requiredFeeCents);
  await saveMembership(tx, held, { collection, requiredFeeCents });
}

import { isNamed, membershipCharges, whyNot } from "#rules";
import { expose, findRow, iso, updateRow } from "../db/rows.js";
import { clearAddress } from "../fulfilment/booking.js";
import { withHandover } from "../fulfilment/store.js";
import { aboutShare } from "../groups/about.js";
import { replaceCode } from "../groups/codes.js";
import { readMembership } from "../groups/lock.js";
import { may, permit } from "../groups/permit.js";
import { agreementText } from "../groups/read.js";
import { selectMembers } from "../groups/store.js";
import { groupSummary, memberBalance } from "../groups/views.js";
import { announce } from "../history/announce.js";
import { conflict } from "../http/refusal.js";
import { leavePaymentsBehind } from "../payments/holders.js";
import { clearNote } from "../portions/requests.js";
import { followRemainder } from "../portions/sheet.js";
import { checkJoiningLimits, findOwn } from "./joining.js";
import { endOffers, findOffer } from "./offers.js";
import { endCoOrganizing } from "./roles.js";
import { acceptance, shareCommand } from "./store.js";

/** Refuses a link that no longer works, with the reason. */
async function checkOffer(ctx, held, offer) {
  // Whoever used it, and perhaps lost the reply, is shown the way to their group.
  const usedByCaller = offer.endedAs === "used" && may(ctx, "actForShare", held);
  if (offer.endedAs)
    conflict(`link_${offer.endedAs}`, usedByCaller ? { groupId: held.group.id } : undefined);
  const offerer = { ...ctx, userId: offer.offeredBy };
  if (!may(offerer, "passShareOn", await withHandover(ctx, held))) conflict("link_ended");
  if (offer.expiresAt <= ctx.now) conflict("link_expired");
}

/** What someone must know before they take a share. It holds no account, reference or phone. */
export async function previewShare(ctx, id, { token }) {
  const offer = await findOffer(ctx, id, token);
  const held = await readMembership(ctx, id);
  const { group, membership } = held;
  await checkOffer(ctx, held, offer);
  const own = (await findOwn(ctx, group)).standing;
  return {
    group: {
      ...groupSummary(group),
      ...expose(group, ["agreementVersion", "agreementVersionHash"]),
      organizerName: (await findRow(ctx.db, "users", group.organizerId)).displayName,
      agreementText: await agreementText(ctx.db, group.id, group.agreementVersionHash),
    },
    agreementVersionHash: group.agreementVersionHash,
    membership: {
      ...expose(membership, ["id", "displayName", "shares", "status", "collection"]),
      ...memberBalance(group, membership),
      charges: membershipCharges(group, membership),
      isNamed: isNamed(membership),
    },
    expiresAt: iso(offer.expiresAt),
    whyNot: whyNot("takeShare", { userId: ctx.userId, group, membership: own }),
  };
}

/** Gives the share, with its money and its heap, to the caller or to the person that they name. */
export const takeShare = (ctx, id, { token, agreementVersionHash, name, phone = null }) =>
  shareCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    const offer = await findOffer(tx, id, token);
    const takenBy = JSON.stringify([tx.userId, name]);
    // A retry, whose first reply was lost.
    const stillHeld = membership.userId === (name ? null : tx.userId);
    if (offer.takenBy === takenBy && stillHeld) return;
    await checkOffer(tx, held, offer);
    if (name) permit(tx, "runGroup", held);
    else permit(tx, "takeShare", { group, membership: (await findOwn(tx, group)).standing });
    const accepted = acceptance(tx, group, agreementVersionHash);
    if (!name && !membership.covered) await checkJoiningLimits(tx);

    const from = { ...membership };
    await endOffers(tx, membership, "used", takenBy);
    await endCoOrganizing(tx, held);
    await leavePaymentsBehind(tx, held);
    await replaceCode(tx, membership);
    await clearAddress(tx, membership);
    await clearNote(tx, held);
    const holder = name
      ? { userId: null, holderName: name, holderPhone: phone }
      : { userId: tx.userId, holderName: null, holderPhone: null };
    await updateRow(tx.db, "memberships", membership, { ...holder, ...accepted });
    await followRemainder(tx, group, membership);

    const to = await selectMembers(tx.db)
      .where("memberships.id", "=", id)
      .executeTakeFirstOrThrow();
    await announce(tx, aboutShare({ group, membership: from }), "share_passed", {
      shares: to.shares,
      newName: to.displayName,
    });
  });

import { hash, randomBytes } from "node:crypto";
import { LIMITS } from "#rules";
import { iso } from "../db/rows.js";
import { withHandover } from "../fulfilment/store.js";
import { permit } from "../groups/permit.js";
import { refuse } from "../http/refusal.js";
import { shareCommand } from "./store.js";

// An offer is the link by which a share is passed on. Only its token's hash is kept, and an offer
// that has ended stays, so that its link can say why it no longer works.

const hashOf = (token) => hash("sha256", token, "base64url");

const openOffers = (query, membership) =>
  query.where("membershipId", "=", membership.id).where("endedAs", "is", null);

/** `endedAs` is "used", "replaced", "withdrawn" or "ended". */
export const endOffers = (tx, membership, endedAs, takenBy = null) =>
  openOffers(tx.db.updateTable("offers"), membership).set({ endedAs, takenBy }).execute();

export const findOffer = async ({ db }, membershipId, token) =>
  (await db
    .selectFrom("offers")
    .selectAll()
    .where("tokenHash", "=", hashOf(token))
    .where("membershipId", "=", membershipId)
    .executeTakeFirst()) ?? refuse(404, "link_wrong");

/** When the share's link expires, or null if it has none that works. */
export async function offerExpiry({ db, now }, membership) {
  const offer = await openOffers(db.selectFrom("offers"), membership)
    .select("expiresAt")
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  return iso(offer?.expiresAt ?? null);
}

export const offerShare = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    permit(tx, "passShareOn", await withHandover(tx, held));
    await endOffers(tx, held.membership, "replaced");
    const token = randomBytes(18).toString("base64url");
    const expiresAt = tx.now + LIMITS.shareLinkLifetime;
    await tx.db
      .insertInto("offers")
      .values({ tokenHash: hashOf(token), membershipId: id, offeredBy: tx.userId, expiresAt })
      .execute();
    return { token, expiresAt: iso(expiresAt) };
  });

export const withdrawOffer = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    permit(tx, "actForShare", held);
    await endOffers(tx, held.membership, "withdrawn");
  });

import { randomUUID } from "node:crypto";
import { expose, iso, updateRow } from "../db/rows.js";
import { conflict } from "../http/refusal.js";

/** Fulfilments with the times of their slots. */
const selectFulfilments = (db) =>
  db
    .selectFrom("fulfilments")
    .leftJoin("slots", "slots.id", "fulfilments.slotId")
    .selectAll("fulfilments")
    .select(["slots.start", "slots.end"]);

export const fulfilmentsOf = (db, groupId) =>
  selectFulfilments(db).where("fulfilments.groupId", "=", groupId).execute();

/** The one fulfilment of a membership or an order, if it has any. */
export const fulfilmentOf = (db, { membershipId, orderId }) =>
  selectFulfilments(db)
    .where((eb) => eb.and(membershipId ? { membershipId } : { orderId }))
    .executeTakeFirst();

/** The share and its group, with what rules/permissions.js needs to know of its `fulfilment`. */
export const withStatusOf = ({ group, membership }, fulfilment) => ({
  group,
  membership: { ...membership, fulfilmentStatus: fulfilment?.status ?? null },
});

export const withHandover = async ({ db }, held) =>
  withStatusOf(held, await fulfilmentOf(db, { membershipId: held.membership.id }));

export const fulfilmentView = (fulfilment) =>
  fulfilment
    ? {
        ...expose(fulfilment, [
          "id",
          "membershipId",
          "orderId",
          "kind",
          "slotId",
          "address",
          "phone",
          "status",
          "collectedBy",
          "settledAt",
        ]),
        start: iso(fulfilment.start),
        end: iso(fulfilment.end),
      }
    : null;

export const shareKeys = ({ group, membership }) => ({
  groupId: group.id,
  membershipId: membership.id,
});

/** Changes `existing`, or makes the fulfilment of a locked membership or order. */
export async function saveFulfilment(tx, keys, existing, values, id = randomUUID()) {
  if (existing) return updateRow(tx.db, "fulfilments", existing, values);
  const { groupId, membershipId, orderId } = keys;
  const made = await tx.db
    .insertInto("fulfilments")
    .values({ id, groupId, membershipId, orderId, ...values, createdAt: tx.now })
    .onConflict((clash) => clash.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!made) conflict("id_reused");
}

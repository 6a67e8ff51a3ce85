// One transfer counts once. A bank message's key is held by one confirmed payment in the inbox that
// the message came from: the organizer's, for all of their groups and whoever acts, or the Shop's.

import { firstFormsOf, isMadeUpReference, keyDigest } from "#rules";
import { readGroup } from "../groups/lock.js";
import { permit } from "../groups/permit.js";
import { conflict } from "../http/refusal.js";
import { onBill } from "./bills.js";

const MOST_ELSEWHERE = 2000;

const inboxOf = async (bill) => (bill.keys.orderId ? "shop" : (await bill.payee()).organizerId);

const confirmedIn = (db, inbox) =>
  db
    .selectFrom("contributions")
    .leftJoin("groups", "groups.id", "contributions.groupId")
    .where("contributions.status", "=", "confirmed")
    .where("groups.organizerId", ...(inbox === "shop" ? ["is", null] : ["=", inbox]));

/** Gives the key to a payment of a locked bill, or refuses if that transfer already counts. */
export async function holdKey(tx, bill, payment, messageKey) {
  const inbox = await inboxOf(bill);
  // A payment that was confirmed without its message still stands for its reference.
  const byReference = await confirmedIn(tx.db, inbox)
    .select("contributions.id")
    .where("reference", "in", [messageKey, ...firstFormsOf(messageKey)])
    .where("freedAt", "is", null)
    .where("messageKey", "is", null)
    .where("contributions.id", "<>", payment.id)
    .executeTakeFirst();
  const held =
    !byReference &&
    (await tx.db
      .insertInto("messageKeys")
      .values({ inbox, messageKey, contributionId: payment.id })
      .onConflict((clash) => clash.doNothing())
      .returning("messageKey")
      .executeTakeFirst());
  if (!held) conflict("message_counted");
}

export const releaseKeys = (tx, payment) =>
  tx.db.deleteFrom("messageKeys").where("contributionId", "=", payment.id).execute();

/**
 * Refuses a reference that the unique index would let through, or that it would refuse without
 * saying that this very bill has been credited with it.
 */
export async function checkReferenceIsNew(tx, bill, { id = "", method, reference }) {
  const firstForms = firstFormsOf(reference);
  const counted =
    bill.totals.confirmedCents > 0 &&
    (await tx.db
      .selectFrom("contributions")
      .select("id")
      .where(onBill(bill))
      .where("status", "=", "confirmed")
      .where("freedAt", "is", null)
      .where("formerHolder", "is", null)
      .where((eb) =>
        eb("messageKey", "=", reference).or(
          eb("method", "=", method).and("reference", "in", [reference, ...firstForms]),
        ),
      )
      .executeTakeFirst());
  if (counted) conflict("duplicate_reference", { counted: true });

  const taken =
    firstForms.length > 0 &&
    (await tx.db
      .selectFrom("contributions")
      .select("id")
      .where("reference", "in", firstForms)
      .where("method", "=", method)
      .where("freedAt", "is", null)
      .where("id", "<>", id)
      .executeTakeFirst());
  if (taken) conflict("duplicate_reference");
}

/** The latest transfers that the organizer's other groups count, as digests for matching. */
export async function countedElsewhere(ctx, id) {
  const group = await readGroup(ctx, id);
  permit(ctx, "decidePayments", { group });
  const payments = await confirmedIn(ctx.db, group.organizerId)
    .select(["messageKey", "reference"])
    .where("groups.id", "<>", id)
    .orderBy("decidedAt", "desc")
    .orderBy("contributions.id")
    .limit(MOST_ELSEWHERE)
    .execute();
  const keys = payments.map(({ messageKey, reference }) => messageKey ?? reference);
  return { digests: keys.filter((key) => !isMadeUpReference(key)).map(keyDigest) };
}

// One transfer counts once. A bank message's key is held by one confirmed payment in the inbox that
// the message came from: the organizer's, for all of their groups and whoever acts, or the Shop's.

import { sql } from "kysely";
import { firstFormsOf, isMadeUpReference, keyDigest } from "#rules";
import { prepare, prepareWrite } from "../db/prepare.js";
import { conflict } from "../http/refusal.js";

const MOST_ELSEWHERE = 2000;
const SHOP = "shop";

const inboxOf = (bill) => (bill.keys.orderId ? SHOP : bill.payee().organizerId);

const confirmedIn = (db, inbox) =>
  db
    .selectFrom("contributions")
    .leftJoin("groups", "groups.id", "contributions.groupId")
    .where("contributions.status", "=", "confirmed")
    .where("groups.organizerId", ...(inbox === SHOP ? ["is", null] : ["=", inbox]));

const insertKey = prepare((db, $) =>
  db
    .insertInto("messageKeys")
    .values({ inbox: $.inbox, messageKey: $.messageKey, contributionId: $.contributionId })
    .onConflict((clash) => clash.doNothing())
    .returning("messageKey"),
);

const deleteKeys = prepareWrite((db, $) =>
  db.deleteFrom("messageKeys").where("contributionId", "=", $.id),
);

/** Whoever takes the same key in another command waits here until this one ends. */
async function takeKey(tx, inbox, payment, messageKey) {
  const [taken] = await insertKey(tx.db, { inbox, messageKey, contributionId: payment.id });
  if (!taken) conflict("message_counted");
}

export const releaseKeys = (tx, { id }) => deleteKeys(tx.db, { id });

/** Gives the key to a payment of a locked bill, or refuses if that transfer already counts. */
export async function holdKey(tx, bill, payment, messageKey) {
  const inbox = inboxOf(bill);
  await takeKey(tx, inbox, payment, messageKey);
  // A payment that was confirmed without its message still stands for its reference.
  const byReference = await confirmedIn(tx.db, inbox)
    .select("contributions.id")
    .where("reference", "in", [messageKey, ...firstFormsOf(messageKey)])
    .where("freedAt", "is", null)
    .where("messageKey", "is", null)
    .where("contributions.id", "<>", payment.id)
    .executeTakeFirst();
  if (byReference) conflict("message_counted");
}

/**
 * Refuses a payment that is about to count if its transfer already does. Without a message, its
 * reference must be nobody's key. It does not stay one, since another method may have the same.
 */
export async function countOnce(tx, bill, payment, messageKey) {
  if (messageKey) return holdKey(tx, bill, payment, messageKey);
  const { reference } = payment;
  if (isMadeUpReference(reference)) return;
  const inbox = inboxOf(bill);
  for (const form of [reference, ...firstFormsOf(reference)])
    await takeKey(tx, inbox, payment, form);
  await releaseKeys(tx, payment);
}

// One query, since every report asks it. Held and freed references are indexed apart.
const selectUses = prepare((db, $) => {
  const uses = (as, where) =>
    db
      .selectFrom("contributions")
      .select(["id", "method", "status", "userId", "membershipId", "orderId", "formerHolder"])
      .select(sql.lit(as).as("use"))
      .where(where);
  const held = sql`"freedAt" is null`;
  const inbox = sql`coalesce((select "organizerId" from groups
    where id = (select "groupId" from memberships where id = ${$.membershipId})), ${SHOP})`;
  return uses("reference", sql`reference = ${$.reference} and ${held}`)
    .unionAll(
      uses(
        "freed",
        sql`reference = ${$.reference} and "freedAt" is not null and "freedReason" is not null`,
      ),
    )
    .unionAll(
      uses(
        "key",
        sql`id = (select "contributionId" from "messageKeys"
          where inbox = ${inbox} and "messageKey" = ${$.reference}) and ${held}`,
      ),
    );
});

/** The payments that have used a reference, in its present form and in its first ones. */
export async function usesOf(tx, { membershipId = null }, reference) {
  const [uses, ...firstUses] = await Promise.all(
    [reference, ...firstFormsOf(reference)].map((form) =>
      selectUses(tx.db, { membershipId, reference: form }),
    ),
  );
  return { uses, firstUses: firstUses.flat() };
}

/**
 * Refuses a reference that is taken, by what `usesOf` found, and says if this very bill has been
 * credited with it. Gives `wasFreed`: whether an operator took the reference from this bill's payer.
 */
export function checkReferenceIsNew(bill, { uses, firstUses }, { id, method }) {
  const { membershipId, orderId, userId } = bill.keys;
  const holdsIt = (row) => row.use === "reference" && row.method === method;
  const countsHere = (row) =>
    row.status === "confirmed" &&
    !row.formerHolder &&
    row.membershipId === membershipId &&
    row.orderId === orderId;
  const same = [
    ...uses.filter((row) => row.use === "key" || holdsIt(row)),
    ...firstUses.filter(holdsIt),
  ];
  if (same.some(countsHere)) conflict("duplicate_reference", { counted: true });
  if (same.some((row) => holdsIt(row) && row.id !== id)) conflict("duplicate_reference");
  return {
    wasFreed: userId !== null && uses.some((row) => row.use === "freed" && row.userId === userId),
  };
}

/** The latest transfers that the organizer's other groups count, as digests for matching. */
export async function countedElsewhere(db, { id, organizerId }) {
  const payments = await confirmedIn(db, organizerId)
    .select(["messageKey", "reference"])
    .where("groups.id", "<>", id)
    .orderBy("decidedAt", "desc")
    .orderBy("contributions.id")
    .limit(MOST_ELSEWHERE)
    .execute();
  const keys = payments.map(({ messageKey, reference }) => messageKey ?? reference);
  return keys.filter((key) => !isMadeUpReference(key)).map(keyDigest);
}

import { DAY, FROZEN_TERMS, expiryOf } from "#rules";
import { createOnce } from "../db/command.js";
import { countUp } from "../db/counters.js";
import { expose, findRow } from "../db/rows.js";
import { aboutGroup } from "../groups/about.js";
import { checkedPayee } from "../groups/payee.js";
import { permit } from "../groups/permit.js";
import { decodeGroup } from "../groups/store.js";
import { announce, tell } from "../history/announce.js";
import { conflict } from "../http/refusal.js";
import { agreementHash, keepAgreement } from "./agreement.js";
import { derivedFrom, futureTime } from "./terms.js";

async function checkQuota({ db, userId, now, limits }) {
  // The user's row stays locked, so their creations take turns and the count below is true.
  await db
    .updateTable("users")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", userId)
    .execute();
  const open = await db
    .selectFrom("groups")
    .select("id")
    .where("organizerId", "=", userId)
    .where("status", "=", "open")
    .where((eb) => eb.or([eb("expiresAt", "is", null), eb("expiresAt", ">", now)]))
    .execute();
  const max = limits.openGroupsPerUser;
  if (open.length >= max) conflict("too_many_open_groups", { max });
}

async function tellEarlierMembers(tx, group, earlierId) {
  const earlier = decodeGroup(await findRow(tx.db, "groups", earlierId));
  permit(tx, "repeatGroup", { group: earlier });
  // Creating and cancelling over and over must not flood them.
  if ((await countUp(tx, `repeats:${earlierId}`, DAY)) > tx.limits.repeatsToldADay) return;
  const about = { ...aboutGroup(group), audiences: aboutGroup(earlier).audiences };
  await tell(tx, about, "group", "group_repeated", { earlierTitle: earlier.title });
}

export const createGroup = (ctx, body) =>
  createOnce(ctx, "groups", body, async (tx, insert) => {
    const terms = expose(body, [...FROZEN_TERMS, "title", "city", "pickupPoint"]);
    const state = { status: "open", sharesTaken: 0, closesAt: futureTime(tx, body, "closesAt") };
    await checkQuota(tx);
    const group = await insert({
      ...terms,
      ...state,
      ...derivedFrom(terms),
      ...checkedPayee(body),
      listed: Number(body.listed ?? true),
      slaughterAt: body.slaughterAt ? futureTime(tx, body, "slaughterAt") : null,
      contactPhone: body.contactPhone ?? null,
      organizerId: tx.userId,
      expiresAt: expiryOf({ ...terms, ...state }),
      agreementVersion: 1,
      agreementVersionHash: agreementHash(terms, 1, body.agreementText),
      createdAt: tx.now,
    });
    await keepAgreement(tx, group, body.agreementText);
    await announce(tx, aboutGroup(group), "group_created", { ...terms, closesAt: body.closesAt });
    if (body.repeats) await tellEarlierMembers(tx, group, body.repeats);
    return group;
  });

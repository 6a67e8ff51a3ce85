import { hash } from "node:crypto";
import { FROZEN_TERMS, isNamed } from "#rules";
import { expose } from "../db/rows.js";
import { aboutGroup, aboutShare } from "../groups/about.js";
import { agreementText } from "../groups/read.js";
import { saveMembership } from "../groups/standing.js";
import { activeMembersOf, saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { refuseField } from "../http/refusal.js";

// The hash covers the price too, so that nobody joins on terms that changed while they read.
export const agreementHash = (terms, version, text) =>
  hash("sha256", JSON.stringify([expose(terms, FROZEN_TERMS), version, text])).slice(0, 32);

export const keepAgreement = (tx, group, text) =>
  tx.db
    .insertInto("agreements")
    .values({
      groupId: group.id,
      version: group.agreementVersion,
      hash: group.agreementVersionHash,
      text,
      createdAt: tx.now,
    })
    .execute();

/** The organizer accepts by editing. Named members do only if the organizer says they have heard. */
async function acceptWithTheEdit(tx, group, namedMembersHeard) {
  const { agreementVersion, agreementVersionHash } = group;
  for (const membership of await activeMembersOf(tx.db, group.id)) {
    const heard = namedMembersHeard && isNamed(membership);
    if (!heard && membership.userId !== tx.userId) continue;
    const held = { group, membership };
    if (heard) await announce(tx, aboutShare(held), "agreement_accepted", { agreementVersion });
    await saveMembership(tx, held, { agreementVersionHash, agreementAcceptedAt: tx.now });
  }
}

/** Makes a new version if the text differs, or if the price has changed, under the field `priced`. */
export async function editAgreement(tx, group, body, priced) {
  if (body.agreementText === undefined && !priced) return;
  const current = await agreementText(tx.db, group.id, group.agreementVersionHash);
  const text = body.agreementText ?? current;
  if (text === current && !priced) return;
  if (group.status !== "open") refuseField("agreementText", "agreement_frozen", undefined, 409);
  const max = tx.limits.agreementVersions;
  if (group.agreementVersion >= max)
    refuseField(text === current ? priced : "agreementText", "too_many_versions", { max }, 409);

  const agreementVersion = group.agreementVersion + 1;
  await saveGroup(tx, group, {
    agreementVersion,
    agreementVersionHash: agreementHash(group, agreementVersion, text),
  });
  await keepAgreement(tx, group, text);
  await announce(tx, aboutGroup(group), "agreement_changed", { agreementVersion });
  await acceptWithTheEdit(tx, group, body.namedMembersHeard);
}

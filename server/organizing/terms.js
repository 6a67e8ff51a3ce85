import { hash } from "node:crypto";
import { cityKey, closingIsFree, expiryOf, extensionLimit, isOver, sharePrice } from "#rules";
import { createOnce } from "../db/command.js";
import { changedFrom, expose, iso } from "../db/rows.js";
import { conflict, refuseField } from "../http/refusal.js";
import { PAYEE_FIELDS, checkedPayee, formerMethodsAfter } from "../groups/payee.js";
import { aboutGroup } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";

const FROZEN_TERMS = ["animal", "targetPriceCents", "shareCount", "deliveryFeeCents"];
const DETAILS = ["title", "city", "pickupPoint"];
const TERMS = [...FROZEN_TERMS, ...DETAILS, ...PAYEE_FIELDS, "agreementText", "closesAt"];

const isEmpty = (changes) => Object.keys(changes).length === 0;

// The hash covers the price too, so that nobody joins on terms that changed while they read.
const agreementHash = (terms, version, text) =>
  hash("sha256", JSON.stringify([expose(terms, FROZEN_TERMS), version, text])).slice(0, 32);

const keepAgreement = (tx, group, text) =>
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

const derivedFrom = (terms) => ({
  sharePriceCents: sharePrice(terms.targetPriceCents, terms.shareCount),
  cityKey: cityKey(terms.city),
});

function futureTime(tx, instant) {
  const time = Date.parse(instant);
  return time > tx.now ? time : refuseField("closesAt", "time_in_past");
}

export const createGroup = (ctx, body) =>
  createOnce(ctx, "groups", body, async (tx, insert) => {
    const terms = expose(body, [...FROZEN_TERMS, ...DETAILS]);
    const state = { status: "open", sharesTaken: 0, closesAt: futureTime(tx, body.closesAt) };
    const group = await insert({
      ...terms,
      ...state,
      ...derivedFrom(terms),
      ...checkedPayee(body),
      organizerId: tx.userId,
      expiresAt: expiryOf({ ...terms, ...state }),
      agreementVersion: 1,
      agreementVersionHash: agreementHash(terms, 1, body.agreementText),
      createdAt: tx.now,
    });
    await keepAgreement(tx, group, body.agreementText);
    await announce(tx, aboutGroup(group), "group_created", { ...terms, closesAt: body.closesAt });
    return group;
  });

async function editClosing(tx, group, instant) {
  if (instant === undefined || Date.parse(instant) === group.closesAt) return;
  if (group.status !== "open") conflict("group_not_open");
  const changes = { closesAt: futureTime(tx, instant) };
  if (!closingIsFree(group, tx.now)) {
    const limit =
      extensionLimit(group, tx.now) ?? refuseField("closesAt", "extension_used", undefined, 409);
    if (changes.closesAt < group.closesAt || changes.closesAt > limit)
      refuseField("closesAt", "extension_range");
    changes.extendedAt = tx.now;
  }
  const type = changes.extendedAt ? "group_extended" : "closing_changed";
  await announce(tx, aboutGroup(group), type, { closesAt: instant, from: iso(group.closesAt) });
  await saveGroup(tx, group, changes);
}

async function editAgreement(tx, group, typedText, termsChanged) {
  if (typedText === undefined && !termsChanged) return;
  const current = await tx.db
    .selectFrom("agreements")
    .select("text")
    .where("groupId", "=", group.id)
    .where("version", "=", group.agreementVersion)
    .executeTakeFirstOrThrow();
  const text = typedText ?? current.text;
  if (text === current.text && !termsChanged) return;
  if (group.status !== "open") refuseField("agreementText", "agreement_frozen", undefined, 409);

  const agreementVersion = group.agreementVersion + 1;
  await saveGroup(tx, group, {
    agreementVersion,
    agreementVersionHash: agreementHash(group, agreementVersion, text),
  });
  await keepAgreement(tx, group, text);
  await announce(tx, aboutGroup(group), "agreement_changed", { agreementVersion });
}

async function editPayee(tx, group, body) {
  const payee = checkedPayee({ ...group, ...body });
  if (isEmpty(changedFrom(group, payee))) return;
  await announce(tx, aboutGroup(group), "accounts_changed", {
    from: expose(group, PAYEE_FIELDS),
    to: payee,
  });
  await saveGroup(tx, group, { ...payee, formerMethods: formerMethodsAfter(group, payee) });
}

/** Edits a locked group's terms. A field that keeps its value is never refused. */
export async function editTerms(tx, group, body) {
  if (TERMS.every((name) => body[name] === undefined)) return;
  permit(tx, "editTerms", { group });
  const changes = changedFrom(group, expose(body, [...FROZEN_TERMS, ...DETAILS]));
  const frozen = FROZEN_TERMS.find((name) => name in changes);
  if (frozen && group.firstJoinAt) refuseField(frozen, "terms_frozen", undefined, 409);
  if (!isEmpty(changes)) {
    if (isOver(group.status)) conflict("wrong_stage");
    await announce(tx, aboutGroup(group), "terms_changed", {
      from: expose(group, Object.keys(changes)),
      to: changes,
    });
    await saveGroup(tx, group, { ...changes, ...derivedFrom({ ...group, ...changes }) });
  }
  await editAgreement(tx, group, body.agreementText, Boolean(frozen));
  await editClosing(tx, group, body.closesAt);
  await editPayee(tx, group, body);
}

import { FROZEN_TERMS, cityKey, closingIsFree, extensionLimit, sharePrice } from "#rules";
import { changedFrom, expose, iso } from "../db/rows.js";
import { aboutGroup } from "../groups/about.js";
import { PAYEE_FIELDS, checkedPayee, formerMethodsAfter } from "../groups/payee.js";
import { permit } from "../groups/permit.js";
import { saveGroup } from "../groups/store.js";
import { announce } from "../history/announce.js";
import { conflict, refuseField } from "../http/refusal.js";
import { editAgreement } from "./agreement.js";

/** The plain fields, under the kind of history entry that tells of their change. */
const DETAILS_BY_ENTRY = {
  terms_changed: [...FROZEN_TERMS, "title", "listed", "contactPhone"],
  place_changed: ["city", "pickupPoint"],
  day_changed: ["slaughterAt"],
};
const DETAILS = Object.values(DETAILS_BY_ENTRY).flat();
const TERMS = [...DETAILS, ...PAYEE_FIELDS, "agreementText", "closesAt"];

const isEmpty = (changes) => Object.keys(changes).length === 0;

export const derivedFrom = (terms) => ({
  sharePriceCents: sharePrice(terms.targetPriceCents, terms.shareCount),
  cityKey: cityKey(terms.city),
});

export function futureTime(tx, body, field) {
  const time = Date.parse(body[field]);
  return time > tx.now ? time : refuseField(field, "time_in_past");
}

/** Returns the name of a field that changed the price, if any did. */
async function editDetails(tx, group, body) {
  const before = { ...expose(group, DETAILS), listed: Boolean(group.listed) };
  const changes = changedFrom(before, expose(body, DETAILS));
  if (isEmpty(changes)) return undefined;
  const priced = FROZEN_TERMS.find((name) => name in changes);
  if (priced && group.firstJoinAt) refuseField(priced, "terms_frozen", undefined, 409);
  permit(tx, "editDetails", { group });

  const stored = { ...changes, ...derivedFrom({ ...group, ...changes }) };
  if ("listed" in changes) stored.listed = Number(changes.listed);
  if (changes.slaughterAt) stored.slaughterAt = futureTime(tx, body, "slaughterAt");
  await saveGroup(tx, group, stored);

  const notice = expose(group, ["city", "pickupPoint", "slaughterAt"]);
  for (const [type, fields] of Object.entries(DETAILS_BY_ENTRY)) {
    const changed = fields.filter((name) => name in changes);
    const data = { from: expose(before, changed), to: expose(changes, changed) };
    if (changed.length > 0) await announce(tx, aboutGroup(group), type, data, { notice });
  }
  return priced;
}

async function editClosing(tx, group, body) {
  const instant = body.closesAt;
  if (instant === undefined || Date.parse(instant) === group.closesAt) return;
  if (group.status !== "open") conflict("group_not_open");
  const changes = { closesAt: futureTime(tx, body, "closesAt") };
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
  await editAgreement(tx, group, body, await editDetails(tx, group, body));
  await editClosing(tx, group, body);
  await editPayee(tx, group, body);
}

import { updateRow } from "../db/rows.js";
import { withHandover } from "../fulfilment/store.js";
import { aboutShare } from "../groups/about.js";
import { permit } from "../groups/permit.js";
import { changeCollection, saveMembership } from "../groups/standing.js";
import { announce } from "../history/announce.js";
import { refuseField } from "../http/refusal.js";
import { permitShares } from "./joining.js";
import { acceptance, shareCommand } from "./store.js";

export const acceptAgreement = (ctx, id, { agreementVersionHash }) =>
  shareCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    permit(tx, "editShare", held);
    const accepted = acceptance(tx, group, agreementVersionHash);
    if (membership.agreementVersionHash === agreementVersionHash) return;
    const { agreementVersion } = group;
    await announce(tx, aboutShare(held), "agreement_accepted", { agreementVersion });
    await saveMembership(tx, held, accepted);
  });

async function addShares(tx, held, shares) {
  const before = held.membership.shares;
  if (shares < before) refuseField("shares", "shares_only_grow", undefined, 409);
  permitShares(tx, "addShares", held, shares, before);
  await announce(tx, aboutShare(held), "shares_added", { shares, added: shares - before });
  await saveMembership(tx, held, { shares });
}

async function editNamedMember(tx, held, { name, phone }) {
  const { membership } = held;
  permit(tx, "editNamedMember", held);
  await updateRow(tx.db, "memberships", membership, { holderName: name, holderPhone: phone });
  if (name !== undefined && name !== membership.displayName)
    await announce(tx, aboutShare(held), "member_renamed", { newName: name });
}

export const editMembership = (ctx, id, { shares, collection, name, phone }) =>
  shareCommand(ctx, id, async (tx, held) => {
    const { membership } = held;
    permit(tx, "editShare", held);
    if (shares !== undefined && shares !== membership.shares) await addShares(tx, held, shares);
    if (collection !== undefined && collection !== membership.collection) {
      permit(tx, "changeCollection", await withHandover(tx, held));
      await changeCollection(tx, held, collection);
    }
    if (name !== undefined || phone !== undefined) await editNamedMember(tx, held, { name, phone });
  });

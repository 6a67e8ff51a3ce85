import { isActive, isNamed } from "#rules";
import { updateRow } from "../db/rows.js";
import { releaseBooking } from "../fulfilment/booking.js";
import { aboutShare } from "../groups/about.js";
import { membershipBill } from "../groups/bill.js";
import { permit } from "../groups/permit.js";
import { saveMembership } from "../groups/standing.js";
import { announce } from "../history/announce.js";
import { conflict } from "../http/refusal.js";
import { rejectAllPending } from "../payments/decisions.js";
import { endOffers } from "./offers.js";
import { endCoOrganizing } from "./roles.js";
import { shareCommand } from "./store.js";

async function leave(tx, held, type, { secret, changes }) {
  const { membership } = held;
  await endCoOrganizing(tx, held);
  await endOffers(tx, membership, "ended");
  await releaseBooking(tx, { membershipId: membership.id });
  await announce(tx, aboutShare(held), type, { shares: membership.shares }, { secret });
  await saveMembership(tx, held, { leftAt: tx.now, ...changes });
}

export const withdraw = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    if (permit(tx, "withdraw", held, { done: !isActive(held.membership) }))
      await leave(tx, held, "member_withdrew", {});
  });

/** Frees the shares of someone who does not pay, and bars them until they are readmitted. */
export const releaseMember = (ctx, id, { reason, rejectPending }) =>
  shareCommand(ctx, id, async (tx, held) => {
    const { group, membership } = held;
    if (!permit(tx, "release", held, { done: !isActive(membership) })) return;
    if (membership.pendingCount > 0) {
      if (!rejectPending) conflict("cannot_release");
      await rejectAllPending(tx, membershipBill(tx, held), reason);
    }
    const barrable = !isNamed(membership) && membership.userId !== group.organizerId;
    await leave(tx, held, "member_released", {
      secret: { reason },
      changes: { releaseReason: reason, barredAt: barrable ? tx.now : null },
    });
  });

export const readmit = (ctx, id) =>
  shareCommand(ctx, id, async (tx, held) => {
    if (!permit(tx, "readmit", held, { done: !held.membership.barredAt })) return;
    await updateRow(tx.db, "memberships", held.membership, { barredAt: null });
    await announce(tx, aboutShare(held), "member_readmitted");
  });

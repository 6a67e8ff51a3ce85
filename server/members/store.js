import { command } from "../db/command.js";
import { lockMembership } from "../groups/lock.js";
import { conflict } from "../http/refusal.js";

/** A command on one share. `work(tx, { group, membership })` has its group locked. */
export const shareCommand = (ctx, id, work) =>
  command(ctx, async (tx) => work(tx, await lockMembership(tx, id)));

/** The columns that say that the agreement was accepted, provided that it is the current one. */
export const acceptance = (tx, group, agreementVersionHash) =>
  agreementVersionHash === group.agreementVersionHash
    ? { agreementVersionHash, agreementAcceptedAt: tx.now }
    : conflict("agreement_changed");

import { randomUUID } from "node:crypto";
import { DAY } from "#rules";
import { command } from "../db/command.js";
import { prepare } from "../db/prepare.js";
import { findRow } from "../db/rows.js";
import { Refusal, refuse, refuseField } from "../http/refusal.js";
import { redeemCode } from "./codes.js";
import { ensureUser } from "./users.js";

// A session's id is the digest of its refresh credential, and each bearer token names it.

const selectLive = prepare((db, $) =>
  db
    .selectFrom("sessions")
    .select(["userId", "expiresAt", "retryUntil"])
    .where("tokenHash", "=", $.id)
    .where("expiresAt", ">", $.now),
);

const findSession = async ({ db, now }, id = "") => (await selectLive(db, { id, now }))[0];

/** Refuses a session that has ended. Every write asks this; a read trusts its token. */
export const requireSession = async (ctx, id) =>
  (await findSession(ctx, id)) ?? refuse(401, "signed_out");

async function startSession(tx, tokenHash, { contact, language, expiresAt }) {
  // This locks the user, so that no session slips past a suspension.
  const user = await ensureUser(tx, contact, language ? { language } : {});
  if (user.suspendedAt) refuse(403, "account_suspended");
  const lasting = { expiresAt: tx.now + tx.limits.sessionLifetime, retryUntil: expiresAt };
  await tx.db
    .insertInto("sessions")
    .values({ tokenHash, userId: user.id, ...lasting })
    .execute();
  return user;
}

/**
 * Exchanges a code for `{ user, refreshToken }`. The credential follows from the request and its
 * random `id`, so a retry after a lost reply finds the session that the first attempt began.
 */
export async function signIn(ctx, { contact, code, id = randomUUID() }, address) {
  const { tokens } = ctx;
  const refreshToken = tokens.digest(`session:${id}:${code}:${contact}`);
  const tokenHash = tokens.digest(refreshToken);
  try {
    const user = await command(ctx, async (tx) => {
      const used = await redeemCode(tx, tokens, { contact, code }, address);
      return used && startSession(tx, tokenHash, used);
    });
    return { user: user ?? refuseField("code", "wrong_code"), refreshToken };
  } catch (error) {
    const first = error instanceof Refusal && (await findSession(ctx, tokenHash));
    if (!(first?.retryUntil > ctx.now)) throw error;
    return { user: await findRow(ctx.db, "users", first.userId), refreshToken };
  }
}

/** The session's user. The credential is not rotated: a lost reply must not sign anyone out. */
export async function renewSession(ctx, id, log) {
  const session = await requireSession(ctx, id);
  const expiresAt = ctx.now + ctx.limits.sessionLifetime;
  if (expiresAt - session.expiresAt >= DAY) {
    // Reading goes on while the database takes no writes, as when its disk is full.
    await ctx.db
      .updateTable("sessions")
      .set({ expiresAt })
      .where("tokenHash", "=", id)
      .execute()
      .catch(({ code }) => log.error({ code }, "a session could not be prolonged"));
  }
  return findRow(ctx.db, "users", session.userId);
}

export const endSession = ({ db }, id) =>
  db.deleteFrom("sessions").where("tokenHash", "=", id).execute();

export const endSessionsOf = ({ db }, userId) =>
  db.deleteFrom("sessions").where("userId", "=", userId).execute();

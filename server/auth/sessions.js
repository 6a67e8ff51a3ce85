import { randomBytes } from "node:crypto";
import { DAY } from "#rules";
import { findRow } from "../db/rows.js";
import { refuse } from "../http/refusal.js";

/** Counted from the last use. People come back holiday by holiday. */
export const SESSION_LIFE = 180 * DAY;

export async function startSession({ db, now, tokens }, userId) {
  const refreshToken = randomBytes(32).toString("base64url");
  const session = { tokenHash: tokens.digest(refreshToken), userId, expiresAt: now + SESSION_LIFE };
  await db.insertInto("sessions").values(session).execute();
  return refreshToken;
}

/** The session's user. The credential is not rotated: a lost reply must not sign anyone out. */
export async function renewSession({ db, now, tokens }, refreshToken) {
  const session = await db
    .updateTable("sessions")
    .set({ expiresAt: now + SESSION_LIFE })
    .where("tokenHash", "=", tokens.digest(refreshToken))
    .where("expiresAt", ">", now)
    .returning("userId")
    .executeTakeFirst();
  return session ? findRow(db, "users", session.userId) : refuse(401, "signed_out");
}

export const endSession = ({ db, tokens }, refreshToken) =>
  db.deleteFrom("sessions").where("tokenHash", "=", tokens.digest(refreshToken)).execute();

import { randomUUID } from "node:crypto";
import { contactKind } from "#rules";
import { expose } from "../db/rows.js";

/** Whether this server can send unread notices to the user's sign-in contact. */
export function canMessage({ senders, smsPerDay }, user) {
  const kind = contactKind(user.authId);
  return Boolean(senders[kind]) && (kind === "email" || smsPerDay > 0);
}

export const userView = (ctx, user) => ({
  ...expose(user, [
    "id",
    "authId",
    "displayName",
    "phone",
    "city",
    "role",
    "pushToken",
    "language",
    "createdAt",
  ]),
  messagesOffered: canMessage(ctx, user),
  wantsMessages: Boolean(user.wantsMessages),
});

export const findUser = (db, contact) =>
  db.selectFrom("users").selectAll().where("authId", "=", contact).executeTakeFirst();

/** The user who signs in as `contact`, made if there is none, with `changes` applied. */
export function ensureUser({ db, now }, contact, changes = {}) {
  const phone = contactKind(contact) === "phone" ? contact : null;
  return db
    .insertInto("users")
    .values({ id: randomUUID(), authId: contact, phone, createdAt: now, ...changes })
    .onConflict((clash) => clash.column("authId").doUpdateSet({ authId: contact, ...changes }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

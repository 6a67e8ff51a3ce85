import { ERROR_TEXT, parseContact } from "#rules";
import { forbidden } from "../http/refusal.js";
import { ensureUser } from "./users.js";

const operators = (db) => db.selectFrom("users").select("id").where("role", "=", "operator");

/** Gives the role to a phone or e-mail, also before its first sign-in. Returns the user. */
export function addOperator(db, typedContact) {
  const contact = parseContact(typedContact);
  if (!contact) throw new Error(ERROR_TEXT.bad_contact);
  return ensureUser({ db, now: Date.now() }, contact, { role: "operator" });
}

// The role is read when it matters and is not in the token, so a change holds at once.
export const isOperator = async ({ db, userId }) =>
  Boolean(await operators(db).where("id", "=", userId).executeTakeFirst());

export const requireOperator = async (ctx) => (await isOperator(ctx)) || forbidden();

export const operatorIds = async (db) => (await operators(db).execute()).map(({ id }) => id);

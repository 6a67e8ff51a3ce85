import { contactKind } from "#rules";
import { command } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { UsageError } from "../settings.js";
import { endSessionsOf } from "./sessions.js";
import { findUser } from "./users.js";

export { addOperator } from "./operators.js";

// What whoever runs the server can do to a user, from the command line. Contacts are in stored form.

const changeUser = (db, contact, change) =>
  command({ db, now: Date.now() }, async (tx) => {
    const user = await findUser(tx.db, contact);
    if (!user) throw new UsageError(`Nobody signs in as ${contact}.`);
    await change(tx, user);
  });

export const removeOperator = (db, contact) =>
  changeUser(db, contact, (tx, user) => updateRow(tx.db, "users", user, { role: "member" }));

export const suspendUser = (db, contact) =>
  changeUser(db, contact, async (tx, user) => {
    await updateRow(tx.db, "users", user, { suspendedAt: tx.now });
    await endSessionsOf(tx, user.id);
  });

export const restoreUser = (db, contact) =>
  changeUser(db, contact, (tx, user) => updateRow(tx.db, "users", user, { suspendedAt: null }));

/** The old contact may be in other hands, so its sessions end and its number is no longer shown. */
export const moveUser = (db, from, to) =>
  changeUser(db, from, async (tx, user) => {
    if (await findUser(tx.db, to)) {
      throw new UsageError(`Someone already signs in as ${to}. Move that user elsewhere first.`);
    }
    const newPhone = contactKind(to) === "phone" ? to : null;
    const phone = user.phone === from ? newPhone : user.phone;
    await updateRow(tx.db, "users", user, { authId: to, phone });
    await endSessionsOf(tx, user.id);
  });

import { randomBytes, randomInt } from "node:crypto";
import { contactKind } from "#rules";
import { command } from "../db/command.js";
import { clearCount, countDown, countOf, countUp } from "../db/counters.js";
import { refuse, refuseField } from "../http/refusal.js";
import { codeMessage, sendText } from "./senders.js";
import { findUser } from "./users.js";

// Each limit on a contact has a lower one for a single address, so that a stranger at one address
// cannot use it up.

const sixDigits = (number) => String(number % 1_000_000).padStart(6, "0");

export const randomCode = () => sixDigits(randomInt(1_000_000));

/** The code is worked out from a stored seed, so that it can be sent again and is never stored. */
const codeFrom = (tokens, seed) =>
  sixDigits(Buffer.from(tokens.digest(`code:${seed}`), "base64url").readUIntBE(0, 6));

const triesCounter = (codeHash, address) => `tries:${codeHash}:${address}`;

/** The counters that one more code counts towards, each with its limit. */
async function codeAllowances({ db, limits, codesPerHour }, contact, address) {
  // The budget is counted by kind, so that a flood of e-mail requests does not stop SMS.
  const kind = contactKind(contact);
  const partOfBudget = (percent) => Math.max(1, Math.floor((codesPerHour * percent) / 100));
  const isNew = !(await findUser(db, contact));
  return Object.entries({
    [`codes:${contact}:${address}`]: limits.codesForContactFromAddressPerHour,
    [`codes:${contact}`]: limits.codesForContactPerHour,
    [`address-codes:${kind}:${address}`]: partOfBudget(limits.percentOfCodesForAddress),
    ...(isNew && { [`new-codes:${kind}`]: partOfBudget(limits.percentOfCodesForNewContacts) }),
    [`all-codes:${kind}`]: codesPerHour,
  });
}

/**
 * The live code, if it is to be sent again. Only an address that alone has asked for a code gets
 * a new one in its place: otherwise a stranger could spoil the code that its owner is typing.
 */
async function codeToRepeat({ db, now, limits }, contact, address) {
  const live = await db
    .selectFrom("signInCodes")
    .select(["seed", "askedFrom"])
    .where("contact", "=", contact)
    .where("createdAt", ">", now - limits.codeLifetime)
    .executeTakeFirst();
  return live?.askedFrom === address ? undefined : live;
}

export async function sendCode(ctx, { contact, language }, { address, log }) {
  const { db, now, limits, senders, tokens } = ctx;
  const kind = contactKind(contact);
  if (!senders[kind]) refuseField("contact", "contact_not_offered");
  const allowances = await codeAllowances(ctx, contact, address);
  await command(ctx, async (tx) => {
    for (const [name, max] of allowances) {
      if ((await countUp(tx, name)) > max) refuse(429, "too_many_codes");
    }
  });

  const repeated = await codeToRepeat(ctx, contact, address);
  const seed = repeated?.seed ?? randomBytes(16).toString("base64url");
  const code = codeFrom(tokens, seed);
  const validFor = limits.codeLifetime;
  try {
    await sendText(senders, codeMessage({ contact, code, language: language ?? "en", validFor }));
  } catch (error) {
    // A mail server's own message repeats the address, so only its code is logged.
    log.error({ kind, code: error.code }, "a sign-in code could not be sent");
    await command(ctx, async (tx) => {
      for (const [name] of allowances) await countDown(tx, name);
    });
    refuse(503, "code_send_failed");
  }

  // Stored only once sent, so that a failed resend leaves the earlier code working.
  const codeHash = tokens.digest(contact + code);
  const sent = { expiresAt: now + validFor, language: language ?? null };
  const fresh = { ...sent, codeHash, seed, askedFrom: address, createdAt: now };
  if (repeated) {
    await db
      .updateTable("signInCodes")
      .set({ ...sent, askedFrom: null })
      .where((eb) => eb.and({ contact, seed }))
      .execute();
    await clearCount(ctx, triesCounter(codeHash, address));
  } else {
    await db
      .insertInto("signInCodes")
      .values({ contact, ...fresh })
      .onConflict((clash) => clash.column("contact").doUpdateSet(fresh))
      .execute();
  }
}

/**
 * Inside a command, uses up the contact's code and returns its row. A wrong code gives nothing,
 * and the command must still commit, since that counts the guess.
 */
export async function redeemCode(tx, tokens, { contact, code }, address) {
  const { db, now, limits } = tx;
  // The update changes nothing. It takes the row's lock, so that guesses are counted in turn.
  const live = await db
    .updateTable("signInCodes")
    .set({ contact })
    .where("contact", "=", contact)
    .where("expiresAt", ">", now)
    .returningAll()
    .executeTakeFirst();
  if (!live) return undefined;

  const allowances = [
    [`wrong:${contact}`, limits.wrongCodesForContactPerHour, "too_many_wrong_codes"],
    [`wrong:${contact}:${address}`, limits.wrongCodesFromAddressPerHour, "too_many_wrong_codes"],
    [triesCounter(live.codeHash, address), limits.triesPerCode, "too_many_tries"],
  ];
  for (const [name, max, error] of allowances) {
    if ((await countOf(tx, name)) >= max) refuseField("code", error, undefined, 429);
  }
  if (live.codeHash !== tokens.digest(contact + code)) {
    for (const [name] of allowances) await countUp(tx, name);
    return undefined;
  }
  await db.deleteFrom("signInCodes").where("contact", "=", contact).execute();
  return live;
}

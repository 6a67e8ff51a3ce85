import { randomInt } from "node:crypto";
import { sql } from "kysely";
import { MINUTE, contactKind } from "#rules";
import { countDown, countUp } from "../db/counters.js";
import { refuse, refuseField } from "../http/refusal.js";
import { codeMessage } from "./senders.js";

const CODE_LIFE = 10 * MINUTE;
const CODES_PER_CONTACT_AN_HOUR = 6;
const TRIES_PER_CODE = 5;

export const randomCode = () => String(randomInt(1_000_000)).padStart(6, "0");

export async function sendCode(ctx, { contact, language = "en" }, log) {
  const kind = contactKind(contact);
  const send = ctx.senders[kind] ?? refuseField("contact", "contact_not_offered");
  const own = `codes:${contact}`;
  if ((await countUp(ctx, own)) > CODES_PER_CONTACT_AN_HOUR) refuse(429, "too_many_codes");
  // Counted by kind, so that a flood of e-mail requests does not stop SMS.
  if ((await countUp(ctx, `all-codes:${kind}`)) > ctx.codesPerHour) {
    await countDown(ctx, own);
    refuse(429, "too_many_codes");
  }

  const code = randomCode();
  try {
    await send(codeMessage({ contact, code, language, validFor: CODE_LIFE }));
  } catch (error) {
    // A mail server's own message repeats the address, so only its code is logged.
    log.error({ kind, code: error.code }, "a sign-in code could not be sent");
    await countDown(ctx, own);
    refuse(503, "code_send_failed");
  }

  // Stored only once sent, so that a failed resend leaves the earlier code working.
  const stored = {
    codeHash: ctx.tokens.digest(contact + code),
    tries: 0,
    expiresAt: ctx.now + CODE_LIFE,
  };
  await ctx.db
    .insertInto("signInCodes")
    .values({ contact, ...stored })
    .onConflict((clash) => clash.column("contact").doUpdateSet(stored))
    .execute();
}

/** Uses up the contact's code, or refuses. The try is counted first, and is never rolled back. */
export async function redeemCode({ db, now, tokens }, { contact, code }) {
  const attempt = await db
    .updateTable("signInCodes")
    .set({ tries: sql`tries + 1` })
    .where("contact", "=", contact)
    .where("expiresAt", ">", now)
    .returning("tries")
    .executeTakeFirst();
  if (attempt?.tries > TRIES_PER_CODE) refuseField("code", "too_many_tries", undefined, 429);

  const used =
    attempt &&
    (await db
      .deleteFrom("signInCodes")
      .where("contact", "=", contact)
      .where("codeHash", "=", tokens.digest(contact + code))
      .returning("contact")
      .executeTakeFirst());
  if (!used) refuseField("code", "wrong_code");
}

import { createHmac, randomBytes } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";
import { MINUTE } from "#rules";
import { refuse } from "../http/refusal.js";

const TOKEN_LIFE = 15 * MINUTE;

/** Kept in the database, so that tokens hold in every process and across restarts. */
async function loadSecret(db) {
  const { value } = await db
    .insertInto("settings")
    .values({ name: "secret", value: randomBytes(32).toString("hex") })
    .onConflict((clash) => clash.column("name").doUpdateSet({ name: "secret" }))
    .returning("value")
    .executeTakeFirstOrThrow();
  return value;
}

export async function createTokens(db, clock) {
  const key = await loadSecret(db);
  const sign = createSigner({ key, noTimestamp: true });
  // Expiry is checked below, by the server's own clock.
  const verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });

  function claimsOf(header = "") {
    try {
      return verify(header.replace(/^bearer +/i, ""));
    } catch {
      return null;
    }
  }

  return {
    issue: (userId) => sign({ sub: userId, exp: Math.ceil((clock() + TOKEN_LIFE) / 1000) }),
    userOf(header) {
      const claims = claimsOf(header);
      return claims?.exp * 1000 > clock() ? claims.sub : refuse(401, "signed_out");
    },
    /** The form in which a code or a refresh credential is stored. */
    digest: (text) => createHmac("sha256", key).update(`stored:${text}`).digest("base64url"),
  };
}

import { createHmac, randomBytes } from "node:crypto";
import { createSigner, createVerifier } from "fast-jwt";
import { LIMITS } from "#rules";

/** Kept in the database, so that tokens hold in every process and across restarts. */
async function loadSecret(db) {
  // Read first, so that a server can start on a full disk.
  const stored = db.selectFrom("settings").select("value").where("name", "=", "secret");
  const making = db
    .insertInto("settings")
    .values({ name: "secret", value: randomBytes(32).toString("hex") })
    .onConflict((clash) => clash.column("name").doUpdateSet({ name: "secret" }))
    .returning("value");
  return ((await stored.executeTakeFirst()) ?? (await making.executeTakeFirst())).value;
}

export async function createTokens(db, clock) {
  const key = await loadSecret(db);
  const sign = createSigner({ key, noTimestamp: true });
  // Expiry is checked below, by the server's own clock.
  const verify = createVerifier({ key, algorithms: ["HS256"], ignoreExpiration: true });

  function claimsOf(header) {
    try {
      return verify(header.replace(/^bearer +/i, ""));
    } catch {
      return null;
    }
  }

  return {
    issue: (userId, sessionId) =>
      sign({
        sub: userId,
        sid: sessionId,
        exp: Math.ceil((clock() + LIMITS.tokenLifetime) / 1000),
      }),
    /** `{ userId, sessionId }` from an Authorization header, or null unless its token is valid. */
    read(header) {
      const claims = header && claimsOf(header);
      return claims?.exp * 1000 > clock() ? { userId: claims.sub, sessionId: claims.sid } : null;
    },
    /** The form in which a code or a refresh credential is stored. */
    digest: (text) => createHmac("sha256", key).update(`stored:${text}`).digest("base64url"),
  };
}

import { LIMITS, idField, validate } from "#rules";

// A request that creates something leaves its id on that record.
export const CREATED = [
  "groups",
  "joins",
  "contributions",
  "refunds",
  "moves",
  "slots",
  "orders",
  "catalogItems",
];

/**
 * Notes the `Request-Id` of each write that succeeds, before it is answered. The note is not part
 * of the write's transaction: if it is lost, the client merely sends its request again.
 */
export function rememberRequests(app, { db, clock }) {
  app.addHook("onSend", (request, reply, payload, done) => {
    const header = request.headers["request-id"];
    const isWrite = header && request.userId && request.method !== "GET" && reply.statusCode < 300;
    const id = isWrite && validate(idField, header).value;
    if (!id) return done();
    db.insertInto("requests")
      .values({ id, userId: request.userId, expiresAt: clock() + LIMITS.requestMemory })
      .onConflict((clash) => clash.doNothing())
      .execute()
      .catch((error) => request.log.error({ stack: error.stack }, "a request's id was not saved"))
      .then(() => done());
  });
}

export async function wasSaved({ db, userId }, id) {
  const withId = (table) => db.selectFrom(table).select("id").where("id", "=", id);
  const found = await withId("requests")
    .where("userId", "=", userId)
    .unionAll(CREATED.map(withId))
    .execute();
  return found.length > 0;
}

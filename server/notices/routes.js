import { hash } from "node:crypto";
import { noticesQuery } from "#rules";
import { expose, readPage } from "../db/rows.js";

// Under the 30 to 60 seconds after which carriers and proxies drop a silent connection.
const LONGEST_WAIT = 25_000;

async function listNotices({ db, userId }, query) {
  const notices = db
    .selectFrom("notices")
    .innerJoin("users", "users.id", "notices.userId")
    .selectAll("notices")
    .select("users.noticesReadId")
    .where("notices.userId", "=", userId);
  const { rows, nextCursor } = await readPage(notices, { by: "notices.id" }, query);
  const items = rows.map((row) => ({
    ...expose(row, ["id", "type", "groupId", "orderId", "createdAt"]),
    data: JSON.parse(row.data),
    read: row.id <= row.noticesReadId,
  }));
  const unreadCount = items.filter((item) => !item.read).length;
  const marker = hash("sha1", items.map((item) => item.id).join(), "base64url");
  return { items, nextCursor, unreadCount, marker };
}

async function waitForNotices(ctx, query, reply) {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), LONGEST_WAIT);
  reply.raw.once("close", () => stop.abort());
  try {
    return await ctx.noticeWatcher.readUntil({
      userId: ctx.userId,
      read: () => listNotices(ctx, query),
      isNews: ({ marker }) => marker !== query.after,
      signal: stop.signal,
    });
  } finally {
    clearTimeout(timer);
  }
}

export const noticeRoutes = {
  "GET /notices": {
    summary: "Notices, newest first. With `after` set to the last `marker`, waits for a new one",
    query: noticesQuery,
    run: (ctx, { query, reply }) =>
      query.after ? waitForNotices(ctx, query, reply) : listNotices(ctx, query),
  },
  "POST /notices/read": {
    summary: "Mark every notice as read",
    status: 204,
    async run({ db, userId }) {
      const newest = db
        .selectFrom("notices")
        .select((eb) => eb.fn.coalesce(eb.fn.max("id"), eb.lit(0)).as("id"))
        .where("userId", "=", userId);
      await db
        .updateTable("users")
        .set({ noticesReadId: newest })
        .where("id", "=", userId)
        .execute();
    },
  },
};

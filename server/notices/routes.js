import { hash } from "node:crypto";
import { noticesQuery } from "#rules";
import { expose, readPage } from "../db/rows.js";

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
  const news = await ctx.noticeWatcher.waitForNews(ctx.userId, reply.raw, async () => {
    const page = await listNotices(ctx, query);
    return page.marker === query.after ? null : page;
  });
  return news ?? { items: [], nextCursor: null, marker: query.after };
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

import { hash } from "node:crypto";
import { noticesQuery, readNoticesSchema } from "#rules";
import { prepare } from "../db/prepare.js";
import { expose, readPage } from "../db/rows.js";

const unreadOf = (query, userId) => query.where("userId", "=", userId).where("readAt", "is", null);

const countUnread = prepare((db, $) =>
  unreadOf(db.selectFrom("notices"), $.userId).select((eb) => eb.fn.countAll().as("count")),
);

async function listNotices({ db, userId }, query) {
  const notices = db.selectFrom("notices").selectAll().where("userId", "=", userId);
  const { rows, nextCursor } = await readPage(notices, { by: "notices.id" }, query);
  const items = rows.map((row) => ({
    ...expose(row, ["id", "type", "groupId", "orderId", "createdAt"]),
    data: JSON.parse(row.data),
    read: row.readAt !== null,
  }));
  const [{ count: unreadCount }] = await countUnread(db, { userId });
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
    summary: "Mark the notices with these `ids` as read, or else all",
    body: readNoticesSchema,
    status: 204,
    async run({ db, userId, now }, { body: { ids } }) {
      if (ids?.length === 0) return;
      await unreadOf(db.updateTable("notices"), userId)
        .$if(Boolean(ids), (query) => query.where("id", "in", ids))
        .set({ readAt: now, sendAt: null })
        .execute();
    },
  },
};

import { currentUserId } from "../store/session";
import { choices } from "../store/userData";
import { newId } from "../utils/newId";
import { noticesUrl, waitForNotices } from "./notices";
import { primeResource } from "./resources";
import { updateMe } from "./users";

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

const pause = (ms, signal) =>
  new Promise((resolve) => {
    const timer = setTimeout(done, ms);
    function done() {
      clearTimeout(timer);
      signal.removeEventListener("abort", done);
      resolve();
    }
    signal.addEventListener("abort", done);
  });

/** The unread notices of a page that this phone has not been given before, newest first. */
function takeUnseen({ items }) {
  const seen = new Set(choices.get("seenNotices"));
  choices.set(
    "seenNotices",
    items.map(({ id }) => id),
  );
  return items.filter(({ id, read }) => !read && !seen.has(id));
}

async function listen(handler, signal) {
  const userId = currentUserId();
  let marker;
  let retryMs = FIRST_RETRY_MS;
  while (!signal.aborted) {
    let reply;
    try {
      reply = await waitForNotices(marker, signal);
    } catch {
      if (!signal.aborted) await pause(retryMs, signal);
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
      continue;
    }
    if (signal.aborted || userId !== currentUserId()) return;
    retryMs = FIRST_RETRY_MS;
    const page = reply.data;
    const isNews = page.marker !== marker;
    if (isNews) primeResource(noticesUrl(), page, reply.headers.etag);
    handler({ notices: isNews ? takeUnseen(page) : [], catchingUp: marker === undefined });
    marker = page.marker;
    // A server that is shutting down answers at once; do not hammer it.
    if (!isNews) await pause(FIRST_RETRY_MS, signal);
  }
}

/** Delivers notices while the app is open, by long-polling our own server. */
export const PushChannel = {
  /** Records on the server that this user wants notices. Resolves to the token. */
  async register(userId) {
    const pushToken = `poll:${userId}:${newId()}`;
    await updateMe({ pushToken });
    return pushToken;
  },

  unregister: () => updateMe({ pushToken: null }),

  /**
   * Calls `handler({notices, catchingUp})` once with what was missed, and then whenever something
   * happens or a wait ends with no notice. Returns the function that stops it.
   */
  onMessage(handler) {
    const controller = new AbortController();
    listen(handler, controller.signal);
    return () => controller.abort();
  },
};

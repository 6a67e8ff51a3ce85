import { createSavedStore } from "./savedStore";

// Raising a version drops the older records. Only the cache can be fetched again.

/** Server replies by address, as `{data, etag, stamp}`. Sized for Android's 6 MB and the web's 5 MB. */
export const cache = createSavedStore({
  name: "cache",
  version: 3,
  maxEntries: 250,
  maxChars: 1_500_000,
});

/** Unsent forms (see hooks/useDraft.js) and their photos. */
export const drafts = createSavedStore({ name: "draft", version: 1 });

/** Steps that wait to be sent, by id (see outbox/queue.js). */
export const outbox = createSavedStore({ name: "outbox", version: 1 });

/** What this user chose on this phone. `notices` is true, false, or unset until they answer. */
export const choices = createSavedStore({ name: "choice", version: 1 });

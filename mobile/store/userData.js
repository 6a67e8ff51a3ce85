import { createSavedStore } from "./savedStore";

// Raising a version drops the older records. Only the cache can be fetched again.

/** Server replies by address, as `{data, etag}`. Sized to fit Android's 6 MB and the web's 5 MB. */
export const cache = createSavedStore({
  name: "cache",
  version: 2,
  maxEntries: 150,
  maxChars: 1_500_000,
});

/** Unsent forms, as `{id, edits}`. */
export const drafts = createSavedStore({ name: "draft", version: 1, maxEntries: 50 });

/** What this user chose on this phone. `notices` is true, false, or unset until they answer. */
export const choices = createSavedStore({ name: "choice", version: 1 });

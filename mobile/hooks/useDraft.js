import { useRef, useState } from "react";

import { drafts } from "../store/userData";
import { newId } from "../utils/newId";

/**
 * What the user has typed over `initial`, saved under `key` (or only in memory, with no key).
 * Untouched values follow `initial`, which may therefore arrive late from the server.
 */
export function useDraft(key, initial) {
  const saved = drafts.useValue(key);
  const [unsaved, setUnsaved] = useState();
  // Two changes in one event must both count, so the latest is also kept outside React's state.
  const latestUnsaved = useRef();
  const edits = (key ? saved : unsaved)?.edits;

  const read = () => (key ? drafts.get(key) : latestUnsaved.current);

  function write(draft) {
    if (key) return draft ? drafts.set(key, draft) : drafts.remove(key);
    latestUnsaved.current = draft;
    setUnsaved(draft);
  }

  return {
    values: { ...initial, ...edits },
    dirty: Object.keys(edits ?? {}).length > 0,
    latestValues: () => ({ ...initial, ...read()?.edits }),
    update: (changes) => write({ ...read(), edits: { ...read()?.edits, ...changes } }),
    /** The id of what this draft creates. It is saved before sending, so a retry is harmless. */
    takeId() {
      if (!read()?.id) write({ ...read(), id: newId() });
      return read().id;
    },
    renewId: () => write({ ...read(), id: undefined }),
    discard: () => write(undefined),
  };
}

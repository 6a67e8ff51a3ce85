import { useRef, useState } from "react";

import { drafts } from "../store/userData";

// A draft is `{edits, presets, id, sent, told}`. The last three describe a request that may have
// been saved though no reply came: its id, its body until the next edit, and the words for it.

const same = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

const differing = (edits = {}, base = {}) =>
  Object.fromEntries(Object.entries(edits).filter(([name, value]) => !same(value, base[name])));

/** Starts another form with values that the user has already chosen elsewhere. */
export const presetDraft = (key, presets) => drafts.set(key, { presets });

/**
 * What the user has typed over `initial`, saved under `key` (or only in memory, with no key).
 * Untouched values follow `initial`, which may therefore arrive late from the server.
 */
export function useDraft(key, initial, { creates, resume }) {
  const saved = drafts.useValue(key);
  const [unsaved, setUnsaved] = useState();
  // Two changes in one event must both count, so the latest is also kept outside React's state.
  const latestUnsaved = useRef();
  const draft = key ? saved : unsaved;

  // What was typed on an earlier visit: "offered", "restored", or null if there is nothing.
  const found = saved?.edits && !creates ? (resume === "ask" ? "offered" : "restored") : null;
  const [visit, setVisit] = useState({ key, earlier: found });
  if (visit.key !== key) setVisit({ key, earlier: found });
  const setEarlier = (earlier) => setVisit({ key, earlier });
  const offeredEdits = visit.earlier === "offered" ? draft?.edits : undefined;

  const read = () => (key ? drafts.get(key) : latestUnsaved.current);

  function write(next) {
    if (key) return next ? drafts.set(key, next) : drafts.remove(key);
    latestUnsaved.current = next;
    setUnsaved(next);
  }

  const editsOf = (record) => (record?.edits === offeredEdits ? undefined : record?.edits);
  const baseOf = (record) => ({ ...initial, ...record?.presets });
  const valuesOf = (record) => ({ ...baseOf(record), ...editsOf(record) });
  const changedIn = (edits) => Object.keys(differing(edits, baseOf(draft)));

  function update(changes) {
    const { sent: _sent, ...record } = read() ?? {};
    const edits = { ...editsOf(record), ...changes };
    // A field of a saved record that is typed back to its value follows the record again.
    write({ ...record, edits: creates ? edits : differing(edits, baseOf(record)) });
    if (visit.earlier === "offered") setEarlier(null);
  }

  const edited = changedIn(editsOf(draft));
  return {
    key,
    values: valuesOf(draft),
    edited,
    dirty: creates ? Object.keys(draft?.edits ?? {}).length > 0 : edited.length > 0,
    unsaved: changedIn(draft?.edits).length > 0 ? visit.earlier : null,
    resume: () => setEarlier("restored"),
    latestValues: () => valuesOf(read()),
    update,
    read,
    write,
    discard() {
      write(undefined);
      if (visit.earlier) setEarlier(null);
    },
  };
}

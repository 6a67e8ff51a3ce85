import { create } from "zustand";

import { outbox } from "../store/userData";

// A step is `{id, kind, data, key, needs, place, at, tried?, refusal?}`. See steps.js.

/**
 * `kinds` are the definitions loaded so far, and `kindsMissing` tells that the rest would not load.
 * `watched` holds the ids of the steps whose forms are waiting for the server's answer.
 */
export const useOutboxState = create(() => ({ kinds: {}, kindsMissing: false, watched: [] }));

export const kindOf = (step) => useOutboxState.getState().kinds[step.kind];

const lists = new WeakMap();

/** Every step in order. One that needs a refused step, directly or not, is marked `held`. */
export function listSteps(records = outbox.all()) {
  if (!lists.has(records)) {
    const blocked = new Set();
    const steps = Object.values(records)
      .sort((a, b) => a.place - b.place)
      .map((step) => {
        const held = !step.refusal && step.needs.some((key) => blocked.has(key));
        if (held || step.refusal) blocked.add(step.key);
        else blocked.delete(step.key);
        return { ...step, held };
      });
    lists.set(records, steps);
  }
  return lists.get(records);
}

export const isWaiting = (step) => !step.refusal && !step.held;

export const changeStep = (id, changes) =>
  outbox.get(id) && outbox.set(id, { ...outbox.get(id), ...changes });

let kindFiles = [];

export const setKindFiles = (files) => (kindFiles = files);

/** Loads the files that define kinds of step, if a step needs one. Never rejects. */
export async function loadKinds() {
  if (listSteps().every(kindOf)) return;
  await Promise.allSettled(kindFiles.map((load) => load()));
  useOutboxState.setState({ kindsMissing: !listSteps().every(kindOf) });
}

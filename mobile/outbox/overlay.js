import { primeResource } from "../api/resources";
import { cache, outbox } from "../store/userData";
import { isWaiting, kindOf, listSteps, useOutboxState } from "./queue";

export const savedReply = (address) => cache.get(address)?.data;

/** The replies that `steps` change, by address, and the saved replies that those rest on. */
function applySteps(steps) {
  const changed = new Map();
  const sources = new Map();

  function read(address) {
    sources.set(address, savedReply(address));
    return changed.get(address) ?? savedReply(address);
  }

  function change(address, update) {
    const reply = read(address);
    if (reply !== undefined) changed.set(address, update(reply));
  }

  for (const step of steps) {
    try {
      kindOf(step)?.apply?.(step.data, { read, change });
    } catch (error) {
      // The step is on disk, so a fault here would otherwise break every start.
      console.error(error);
    }
  }
  return { changed, sources };
}

let last = null;

/** The saved reply at `address` as the waiting steps will leave it. */
export function drawnReply(address) {
  const steps = listSteps();
  if (!address || steps.length === 0) return savedReply(address);
  const state = useOutboxState.getState();
  // Until its steps can be read, a reply would show the past.
  if (!state.kindsMissing && !steps.every(kindOf)) return undefined;
  const isCurrent =
    last?.steps === steps &&
    last.state === state &&
    [...last.sources].every(([source, reply]) => savedReply(source) === reply);
  if (!isCurrent) {
    const shown = steps.filter((step) => isWaiting(step) && !state.watched.includes(step.id));
    last = { steps, state, ...applySteps(shown) };
  }
  return last.changed.get(address) ?? savedReply(address);
}

export function onDrawnChange(listener) {
  const stops = [cache, outbox, useOutboxState].map((store) => store.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Writes a step that the server took into the saved replies, which the signal may not renew. */
export function keepEffect(step) {
  for (const [address, reply] of applySteps([step]).changed) primeResource(address, reply);
}

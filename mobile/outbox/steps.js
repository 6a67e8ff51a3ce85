import { useConnection } from "../store/connection";
import { outbox } from "../store/userData";
import { newId } from "../utils/newId";
import { isWaiting, listSteps, useOutboxState } from "./queue";
import { laneOf, sendLane } from "./sender";

const WAITING = { waiting: true };

function watch(id, watching) {
  useOutboxState.setState(({ watched }) => ({
    watched: watching ? [...watched, id] : watched.filter((other) => other !== id),
  }));
}

/** Sends a step while its form waits, so that a refusal is shown there and need not be kept. */
function sendWatched(step, { keepRefused }) {
  return new Promise((resolve, reject) => {
    sendLane(laneOf(step), ({ id }, { result, error, refused }) => {
      if (id !== step.id) return;
      const declined = refused || error?.status === 429;
      if (declined && !keepRefused) outbox.remove(id);
      watch(id, false);
      if (declined) reject(error);
      else resolve(error ? WAITING : result);
    });
  });
}

async function takeStep(kind, definition, data) {
  const steps = listSteps();
  const key = definition.key(data);
  const replaced = steps.findLast((other) => other.key === key && other.refusal);
  const place = replaced?.place ?? (steps.at(-1)?.place ?? 0) + 1;
  const needs = definition.needs?.(data) ?? [];
  const step = { id: newId(), kind, data, key, needs, place, at: Date.now() };

  const isAhead = (other) => laneOf(other) === laneOf(step) && isWaiting(other);
  const isHeld = listSteps({ ...outbox.all(), [step.id]: step }).find(
    ({ id }) => id === step.id,
  ).held;
  const watched =
    useConnection.getState().online && !definition.background && !isHeld && !steps.some(isAhead);

  if (watched) watch(step.id, true);
  const written = outbox.set(step.id, step);
  if (replaced) outbox.remove(replaced.id);
  if (watched) return sendWatched(step, { keepRefused: Boolean(replaced) });
  sendLane(laneOf(step));
  await written;
  return WAITING;
}

/**
 * Defines a kind of step that can be taken with no signal, and gives the function that takes one.
 * Each part is a function of the step's `data`, which is plain JSON, with a `groupId` if it has one:
 *
 * - `send(data, {onProgress, takenAt})` starts its one request at once. `takenAt` is the time at
 *   which the step was taken, unless its form is still waiting for the answer.
 * - `key(data)` names what it settles. A new step takes the place of a refused one with its key.
 * - `needs(data)`: the keys of earlier steps whose refusal holds this one back.
 * - `label(data, t)`: its name in the list. `open(data)`: the `[screen, params]` that mend a refusal.
 * - `apply(data, {read, change})` calls `change(address, (reply) => newReply)` for each saved reply
 *   that it alters. It must be harmless on a reply that already shows the step.
 * - `isDone(data, read)`: whether the saved replies show its result, which ends it if it was refused.
 *
 * Taking a step resolves to the server's answer or throws its refusal, if that can be had at once.
 * Otherwise, and always for a `background` kind, it resolves to `{waiting: true}`.
 */
export function defineStep(kind, definition) {
  useOutboxState.setState(({ kinds }) => ({ kinds: { ...kinds, [kind]: definition } }));
  return (data) => takeStep(kind, definition, data);
}

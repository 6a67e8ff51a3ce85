import { create } from "zustand";

import { ApiError } from "../api/ApiError";
import { sendAs, wasSaved } from "../api/requestIds";
import { useConnection } from "../store/connection";
import { cache, outbox } from "../store/userData";
import { refreshVisible } from "../store/visible";
import { keepEffect, savedReply } from "./overlay";
import {
  changeStep,
  isWaiting,
  kindOf,
  listSteps,
  loadKinds,
  setKindFiles,
  useOutboxState,
} from "./queue";

const RETRY_DELAYS_MS = [2000, 5000, 15_000, 60_000];

/** By step id, how much of it has gone up, from 0 to 1, while it is being sent. */
export const useProgress = create(() => ({}));

const busyLanes = new Set();
let started = false;
let failures = 0;
let retryTimer;

/** A group's steps go one by one, in order. Nothing else waits for them. */
export const laneOf = (step) => step.data.groupId ?? step.key;

// An answer without one of our codes came from something in between.
const isRefusal = (error) =>
  error.name === "ApiError" &&
  !error.retryable &&
  error.status !== 401 &&
  error.code !== "unexpected";

async function deliver(step) {
  const isWatched = useOutboxState.getState().watched.includes(step.id);
  const takenAt = isWatched ? undefined : new Date(step.at).toISOString();
  if (step.tried && (await wasSaved(step.id))) return undefined;
  await changeStep(step.id, { tried: true });
  const onProgress = (progress) => useProgress.setState({ [step.id]: progress });
  try {
    const send = () => kindOf(step).send(step.data, { onProgress, takenAt });
    const result = await sendAs(step.id, send);
    // A Wi-Fi login page answers 200 to anything.
    if (result && typeof result === "string") throw new ApiError({ code: "unexpected" });
    return result;
  } catch (error) {
    // An earlier attempt may have been under way just now, perhaps from another tab of a browser.
    if (!isWatched && isRefusal(error) && (await wasSaved(step.id))) return undefined;
    throw error;
  }
}

/** Resolves to `{result}`, to `{error, refused: true}`, or to `{error}` if it must go again. */
async function attempt(step) {
  useProgress.setState({ [step.id]: 0 });
  try {
    const result = await deliver(step);
    // Unless the user has signed out meanwhile.
    if (outbox.get(step.id)) keepEffect(step);
    outbox.remove(step.id);
    return { result };
  } catch (error) {
    if (error.name !== "ApiError") console.error(error);
    if (!isRefusal(error)) return { error };
    const { code, params } = Object.values(error.fields ?? {})[0] ?? error;
    changeStep(step.id, { refusal: { code, params } });
    return { error, refused: true };
  } finally {
    useProgress.setState(({ [step.id]: _done, ...rest }) => rest, true);
  }
}

/** Ends each refused step whose result the saved replies show, such as by someone else's doing. */
function endNeedless() {
  const isNeedless = (step) => step.refusal && kindOf(step)?.isDone?.(step.data, savedReply);
  for (const { id } of listSteps().filter(isNeedless)) dropStep(id);
}

function retryLater() {
  clearTimeout(retryTimer);
  const delay = RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1);
  if (started) retryTimer = setTimeout(sendWaiting, delay);
}

const nextIn = (lane) =>
  useConnection.getState().online &&
  listSteps().find((step) => laneOf(step) === lane && isWaiting(step));

/** Sends a lane's steps until one has to wait. `onOutcome(step, outcome)` hears of each. */
export async function sendLane(lane, onOutcome) {
  if (busyLanes.has(lane) || !nextIn(lane)) return;
  busyLanes.add(lane);
  let answered = false;
  for (let step = nextIn(lane); step; step = nextIn(lane)) {
    const outcome = kindOf(step) ? await attempt(step) : { error: true };
    onOutcome?.(step, outcome);
    if (outcome.error && !outcome.refused) {
      retryLater();
      break;
    }
    failures = 0;
    answered = true;
  }
  busyLanes.delete(lane);
  endNeedless();
  if (answered) refreshVisible();
}

export async function sendWaiting() {
  await loadKinds();
  await Promise.all([...new Set(listSteps().map(laneOf))].map((lane) => sendLane(lane)));
}

/** Takes a step off the list. What it held back then goes. */
export function dropStep(id) {
  outbox.remove(id);
  return sendWaiting();
}

export function retryStep(id) {
  changeStep(id, { refusal: undefined });
  return sendWaiting();
}

/**
 * Sends what an earlier run left, and again on every reconnection. `kindFiles` load the files that
 * define kinds of step. Returns what stops it.
 */
export function startOutbox(kindFiles = []) {
  started = true;
  setKindFiles(kindFiles);
  sendWaiting();
  const stops = [
    useConnection.subscribe((now, before) => !before.online && sendWaiting()),
    cache.subscribe(endNeedless),
  ];
  return () => {
    started = false;
    failures = 0;
    clearTimeout(retryTimer);
    stops.forEach((stop) => stop());
  };
}

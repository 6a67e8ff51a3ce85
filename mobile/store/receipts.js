import { create } from "zustand";

import { uploadReceipt } from "../api/payments";
import { useConnection } from "./connection";
import { drafts } from "./userData";
import { refreshVisible } from "./visible";

// Photos wait among the drafts, as base64, so that they outlive a restart and go at sign-out.
// An `owner` is the id of a payment, or the draft key of a form that has not been sent.

const QUEUE = "receipts:waiting";
const RETRY_DELAYS_MS = [2000, 5000, 15_000, 60_000];
const NONE = [];

const photoKey = (owner) => `receipt:${owner}`;
const waitingIds = () => drafts.get(QUEUE) ?? NONE;

export const usePhoto = (owner) => drafts.useValue(photoKey(owner));
export const keepPhoto = (owner, photo) => drafts.set(photoKey(owner), photo);
export const dropPhoto = (owner) => drafts.remove(photoKey(owner));
export const useWaitingIds = () => drafts.useValue(QUEUE) ?? NONE;

/** By payment id: `{ progress }` while its photo goes up, `{ refusal }` if the server refused it. */
export const useUploads = create(() => ({}));

let started = false;
let sending = false;
let failures = 0;
let retryTimer;

function finish(id, photo) {
  // A photo that replaced this one meanwhile is still to be sent.
  if (drafts.get(photoKey(id)) !== photo) return;
  dropPhoto(id);
  drafts.set(
    QUEUE,
    waitingIds().filter((other) => other !== id),
  );
}

/** Resolves to false if the photo has to be tried again. */
async function sendOne(id) {
  const photo = drafts.get(photoKey(id));
  const report = (state) => useUploads.setState({ [id]: state });
  try {
    report({ progress: 0 });
    if (photo) await uploadReceipt(id, photo, (progress) => report({ progress }));
    await refreshVisible();
    report(undefined);
  } catch (error) {
    const refused = error.name === "ApiError" && !error.retryable && error.status !== 401;
    report(refused ? { refusal: error.fields?.receipt ?? error } : undefined);
    if (!refused) return false;
  }
  finish(id, photo);
  return true;
}

/** Sends the waiting photos one at a time. After a failure it tries again by itself, ever later. */
export async function sendWaitingReceipts() {
  if (sending) return;
  sending = true;
  clearTimeout(retryTimer);
  while (waitingIds().length > 0 && useConnection.getState().online) {
    if (await sendOne(waitingIds()[0])) failures = 0;
    else {
      const delay = RETRY_DELAYS_MS[failures++] ?? RETRY_DELAYS_MS.at(-1);
      if (started) retryTimer = setTimeout(sendWaitingReceipts, delay);
      break;
    }
  }
  sending = false;
}

export function queueReceipt(paymentId, photo) {
  keepPhoto(paymentId, photo);
  drafts.set(QUEUE, [...new Set([...waitingIds(), paymentId])]);
  sendWaitingReceipts();
}

/** Hands a form's photo, if it has one, to the payment that the form has just saved. */
export function queueFormPhoto(draftKey, paymentId) {
  const photo = drafts.get(photoKey(draftKey));
  if (!photo) return;
  queueReceipt(paymentId, photo);
  dropPhoto(draftKey);
}

/** Sends photos left from an earlier run, and on every reconnection. Returns what stops it. */
export function startReceiptUploads() {
  started = true;
  sendWaitingReceipts();
  const unsubscribe = useConnection.subscribe((now, before) => {
    if (now.online && !before.online) sendWaitingReceipts();
  });
  return () => {
    started = false;
    failures = 0;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

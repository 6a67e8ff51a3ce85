import { uploadReceipt } from "../api/payments";
import { defineStep } from "../outbox/steps";
import { drafts } from "./userData";

// A photo is the base64 of a JPEG. It lies beside its form's draft until the payment is saved, and
// then waits in the outbox.

export const receiptKey = (owner) => `receipt:${owner}`;

export const usePhoto = (draftKey) => drafts.useValue(receiptKey(draftKey));
export const keepPhoto = (draftKey, photo) => drafts.set(receiptKey(draftKey), photo);
export const dropPhoto = (draftKey) => drafts.remove(receiptKey(draftKey));

const receiptStep = defineStep("receipt", {
  background: true,
  send: ({ paymentId, photo }, { onProgress }) => uploadReceipt(paymentId, photo, onProgress),
  key: ({ paymentId }) => receiptKey(paymentId),
  label: (data, t) => t("common.outbox.receipt"),
});

export const queueReceipt = (paymentId, photo) => receiptStep({ paymentId, photo });

const CORRECTION = "correct:";

export const correctionDraftKey = (payment) => CORRECTION + payment.id;

/** Hands a form's photo, if it has one, to the payment that its request made or corrected. */
export function queueFormPhoto(draftKey, requestId) {
  const photo = drafts.get(receiptKey(draftKey));
  if (!photo) return;
  const corrects = draftKey.startsWith(CORRECTION);
  queueReceipt(corrects ? draftKey.slice(CORRECTION.length) : requestId, photo);
  dropPhoto(draftKey);
}

/** Version 0.1.0 kept waiting photos among the drafts, by payment, with a list of their ids. */
export function adoptOlderPhotos() {
  const list = "receipts:waiting";
  if (!drafts.get(list)) return;
  for (const paymentId of drafts.get(list)) queueFormPhoto(paymentId, paymentId);
  drafts.remove(list);
}

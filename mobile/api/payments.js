import { download, post, upload, url } from "./client";
import { withReceiptPart } from "./receiptPart";

/** The balance, payee and records of a payer: `{ membershipId }` or `{ orderId }`. */
export const billUrl = ({ membershipId, orderId }) =>
  membershipId
    ? url("/memberships/:id", { id: membershipId })
    : url("/orders/:id", { id: orderId });
export const earlierPaymentsUrl = (id) => url("/memberships/:id/earlier-payments", { id });
export const groupPaymentsUrl = (id) => url("/groups/:id/payments", { id });
export const statementUrl = (id) => url("/groups/:id/statement", { id });
export const referencesUrl = (reference) => url("/references", { reference });

const act = (verb) => (id, input) => post(url(`/contributions/:id/${verb}`, { id }), input);

export const submitContribution = (input) => post("/contributions", input);
export const resubmitContribution = act("resubmit");
export const retractContribution = act("retract");
export const confirmContribution = act("confirm");
export const confirmContributions = (items) => post("/contributions/confirm", { items });
export const rejectContribution = act("reject");
export const reverseContribution = act("reverse");
export const freeReference = act("free");

export const recordRefund = (input) => post("/refunds", input);
export const voidRefund = (id, input) => post(url("/refunds/:id/void", { id }), input);

export const moveMoney = (id, input) => post(url("/memberships/:id/move", { id }), input);
export const voidMove = (id, input) => post(url("/moves/:id/void", { id }), input);

export const uploadReceipt = (id, base64, onProgress) =>
  withReceiptPart(id, base64, (part) => {
    const form = new FormData();
    form.append("receipt", part);
    return upload(url("/contributions/:id/receipt", { id }), form, onProgress);
  });

// A call takes only so many arguments.
const CHUNK = 8192;

/** The JPEG as base64. An image view cannot fetch it itself: it could not renew the token. */
export async function downloadReceipt(receiptUrl) {
  const bytes = new Uint8Array(await download(receiptUrl));
  let binary = "";
  for (let start = 0; start < bytes.length; start += CHUNK) {
    binary += String.fromCharCode(...bytes.subarray(start, start + CHUNK));
  }
  return btoa(binary);
}

export const downloadLedger = (id) => download(url("/groups/:id/ledger.csv", { id }));

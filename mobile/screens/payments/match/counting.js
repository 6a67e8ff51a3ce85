import { referenceLooksRight, sum } from "@kircha/rules";

import { confirmPayments, recordPayments } from "../../../api/inbox";
import { confirmContribution, submitContribution } from "../../../api/payments";
import { newId } from "../../../utils/newId";
import { moveOffer } from "../manage/ledger";

// The requests that make a transfer count. A choice is `{membershipId, contributionId}`: whose money
// it is and, if there is one, the payment that stands for it.

/** A message that does not name its provider came to the one account that it could have. */
function methodOf({ method, reference }, { acceptedMethods }) {
  const possible = acceptedMethods.filter(
    (each) => each !== "cash" && (!reference || referenceLooksRight(each, reference)),
  );
  return method ?? (possible.length === 1 ? possible[0] : "other_bank");
}

function recording({ ledger, refusalOf }, transfer, { membershipId }) {
  const { amountCents, reference, key } = transfer;
  // The key is proof enough where somebody else's report stands on the reference.
  const isTaken =
    refusalOf(key)?.code === "duplicate_reference" ||
    ledger.payments.some((payment) => payment.reference === reference && !payment.reversedAt);
  return {
    id: newId(),
    membershipId,
    amountCents,
    method: methodOf(transfer, ledger.group),
    messageKey: key,
    ...(reference && !isTaken && { reference }),
  };
}

function confirming({ ledger, t }, { amountCents, key }, { contributionId }) {
  const payment = ledger.payment(contributionId);
  const note = amountCents === payment.amountCents ? undefined : t("ledger.confirm.notes.message");
  return { version: payment.version, receivedCents: amountCents, note, messageKey: key };
}

export const countOne = (desk, transfer, choice) =>
  choice.contributionId
    ? confirmContribution(choice.contributionId, confirming(desk, transfer, choice))
    : submitContribution(recording(desk, transfer, choice));

/** Counts each transfer for its own member. Gives the refusals, by the transfers' keys. */
export async function countAll(desk, transfers) {
  const reported = transfers.filter(({ contributionId }) => contributionId);
  const unreported = transfers.filter(({ contributionId }) => !contributionId);
  const results = [
    ...(await confirmPayments(
      reported.map((each) => ({ id: each.contributionId, ...confirming(desk, each, each) })),
    )),
    ...(await recordPayments(unreported.map((each) => recording(desk, each, each)))),
  ];
  const errors = [...reported, ...unreported].map(({ key }, at) => [key, results[at].error]);
  return Object.fromEntries(errors.filter(([, error]) => error));
}

/** The sheet that offers to move the first overpayment among the transfers just `counted`, or null. */
export function moveOfferAfter(ledger, counted, user) {
  const received = ({ id }) =>
    sum(counted, (each) => (each.membershipId === id ? each.amountCents : 0));
  const overpaid = ledger.bills.find((bill) => received(bill) > bill.remainingCents);
  const bills = ledger.bills.map((bill) => ({
    ...bill,
    remainingCents: Math.max(0, bill.remainingCents - received(bill)),
  }));
  return overpaid ? moveOffer({ ...ledger, bills }, overpaid, received(overpaid), user) : null;
}

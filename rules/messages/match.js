// Gives each transfer in an organizer's inbox to a member, with or without a report from them.

import { addisDay, MINUTE } from "../calendar.js";
import { carries, fitsOf, linkTo, peopleOf, rank, reportFor, twinFor } from "./choices.js";
import { readPaste, transfersIn } from "./inbox.js";
import { keyDigest } from "./keys.js";
import { isFtAndToken, normalizeReference } from "./references.js";

/** Which transfer each payment has gone to, and what each member's sure transfers add up to. */
function openBooks() {
  const takenBy = new Map();
  const sureCents = new Map();
  const owed = (person) => person.remainingCents - (sureCents.get(person.id) ?? 0);
  const isOpen = (payment, transfer) => (takenBy.get(payment) ?? transfer) === transfer;
  return {
    owed,
    isOpen,
    take: (payment, transfer) => takenBy.has(payment) || takenBy.set(payment, transfer),
    open: (payments, transfer) => payments.filter((payment) => isOpen(payment, transfer)),
    count: ({ id }, cents) => sureCents.set(id, (sureCents.get(id) ?? 0) + cents),
  };
}

const holdsKey = (transfer, { messageKey }) => transfer.keys.includes(messageKey);

// A payment that was confirmed against another message is that message's, whatever was reported.
const holdsReference = (transfer, payment) =>
  carries(transfer, payment) &&
  (!payment.messageKey || isFtAndToken(payment.messageKey, payment.reference));

/** Each transfer that a confirmed payment already stands for, with that payment. */
function findCounted(transfers, confirmed, books) {
  const counted = new Map();
  const holdsFirstKey = (transfer, { messageKey }) => transfer.firstKeys.includes(messageKey);
  for (const holds of [holdsKey, holdsReference, holdsFirstKey]) {
    for (const transfer of transfers.filter((each) => !counted.has(each))) {
      const holding = confirmed.filter((each) => holds(transfer, each));
      const payment = books.open(holding, transfer)[0];
      if (!payment) continue;
      books.take(payment, transfer);
      counted.set(transfer, { payment, reason: holds === holdsFirstKey ? "probably" : null });
    }
  }
  return counted;
}

// A time without seconds may stand for the end of its minute.
const isOld = ({ day, at }, since) =>
  at === null ? day !== null && day < addisDay(since) : at + MINUTE <= Date.parse(since);

/** The verdict on a transfer that pays nobody now, or null. */
function closedVerdict(transfer, counted, { since, elsewhere, setAside }) {
  const { payment, reason = null } = counted.get(transfer) ?? {};
  if (transfer.reversal === "certain") return { verdict: "reversed", twinId: payment?.id ?? null };
  if (payment) {
    const { membershipId, id: contributionId } = payment;
    return { verdict: "counted", reason, membershipId, contributionId };
  }
  const isElsewhere = (key) => elsewhere.has(keyDigest(key));
  if (transfer.keys.some(isElsewhere)) return { verdict: "counted", reason: "elsewhere" };
  if (transfer.firstKeys.some(isElsewhere)) return { verdict: "counted", reason: "probably" };
  if (transfer.keys.some((key) => setAside.includes(key))) return { verdict: "aside" };
  return since && isOld(transfer, since) ? { verdict: "old" } : null;
}

/** The one person whom a transfer points to as `{ person, byName }`, or `{ doubt }`, or neither. */
function ownerOf(transfer, fits) {
  const reporters = fits.filter(({ person }) => person.reports.some((r) => carries(transfer, r)));
  const named = fits.filter(({ name }) => name === "same");
  if (reporters.length > 1) return { doubt: "shared_reference" };
  if (reporters.length === 0) {
    if (named.length === 1) return { person: named[0].person, byName: true };
    return { doubt: named.length > 1 ? "namesakes" : null };
  }
  const [{ person, name }] = reporters;
  const rivals = name === "same" ? named : fits.filter((fit) => fit.name);
  if (rivals.every((fit) => fit.person.id === person.id))
    return { person, byName: name === "same" };
  return { doubt: name ? "namesakes" : "other_reporter" };
}

/** Why a transfer that points to one person must still be looked at, or null. */
function doubtOf(transfer, person, { keyCounts, confirmed, books }) {
  const wasReversed = (payment) =>
    payment.reversedAt && (holdsKey(transfer, payment) || carries(transfer, payment));
  if (transfer.reversal) return "maybe_reversed";
  if (person.rejected.some(wasReversed)) return "was_reversed";
  if (twinFor(transfer, person, books)) return "maybe_counted";
  const isShared =
    keyCounts.get(transfer.key) > 1 || confirmed.some((payment) => carries(transfer, payment));
  return isShared ? "shared_reference" : null;
}

/** Marks the sure ones among `open`, and leaves the others a `reason` where there is one. */
function findSure(open, desk) {
  const { books } = desk;
  const clear = [];
  for (const row of open) {
    const { person, byName, doubt } = ownerOf(row.transfer, row.fits);
    row.reason = person ? doubtOf(row.transfer, person, desk) : doubt;
    if (person && !row.reason) clear.push({ row, person, byName });
  }
  // Transfers that were reported to the santim go first, and the rest share what is still owed.
  for (const reportedOnly of [true, false]) {
    for (const { row, person, byName } of clear.filter((each) => !each.row.verdict)) {
      const { transfer } = row;
      const report = reportFor(transfer, books.open(person.reports, transfer));
      const isReported = report?.amountCents === transfer.amountCents;
      if (reportedOnly && !isReported) continue;
      if (!isReported && (!byName || transfer.amountCents > books.owed(person))) {
        row.reason = byName ? "more_than_owed" : "amount_differs";
        continue;
      }
      if (report) books.take(report, transfer);
      books.count(person, transfer.amountCents);
      Object.assign(row, {
        verdict: "sure",
        membershipId: person.id,
        contributionId: report?.id ?? null,
      });
    }
  }
}

const choiceOf = ({ membershipId, report, twin }) => ({
  membershipId,
  contributionId: report?.id ?? null,
  twinId: twin?.id ?? null,
});

/** The best guess at a transfer that is not sure. Where two members fit equally there is none. */
function guess({ transfer, reason }, [best, next], books) {
  if (!best?.sign) return { verdict: "unknown" };
  const likely = { verdict: "likely", reason: reason ?? best.sign };
  if (next?.score === best.score) return likely;
  if (best.report) books.take(best.report, transfer);
  return { ...likely, ...choiceOf(best) };
}

const UNKNOWN = { reason: null, membershipId: null, contributionId: null, twinId: null };

/**
 * `matchInbox` for pastes that have been read. `countedElsewhere` holds the `keyDigest` of each
 * transfer that the organizer's other groups have counted. Those whose keys are in `setAside` get
 * the verdict `aside`.
 */
export function matchPastes(pastes, group) {
  const { members, contributions, since, countedElsewhere = [], setAside = [] } = group;
  const payments = contributions.map((payment) => {
    // A cash reference is made up, so it must never meet a bank's.
    const reference =
      payment.method === "cash" ? "" : normalizeReference(payment.method, payment.reference);
    return { ...payment, reference };
  });
  const transfers = linkTo(payments, transfersIn(pastes));
  const people = peopleOf(members, payments);
  const confirmed = payments.filter(({ status }) => status === "confirmed");
  const books = openBooks();
  const counted = findCounted(transfers, confirmed, books);
  // A report whose reference is in the inbox is no guess for another transfer.
  for (const report of people.flatMap(({ reports }) => reports)) {
    const transfer = transfers.find((each) => carries(each, report));
    if (transfer) books.take(report, transfer);
  }

  const past = { since, setAside, elsewhere: new Set(countedElsewhere) };
  const rows = transfers.map((transfer) => ({
    transfer,
    fits: fitsOf(transfer, people),
    ...closedVerdict(transfer, counted, past),
  }));
  const keyCounts = new Map();
  for (const { key } of transfers) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  findSure(
    rows.filter(({ verdict }) => !verdict),
    { keyCounts, confirmed, books },
  );

  return rows.map(({ transfer, fits, ...result }) => {
    const { amountCents, reference, name, phone, day, method, key, keys, excerpt } = transfer;
    const ranked = rank(transfer, fits, books);
    return {
      ...{ amountCents, reference, name, phone, day, method, key, keys, excerpt },
      ...UNKNOWN,
      ...result,
      ...(!result.verdict && guess({ transfer, ...result }, ranked, books)),
      choices: ranked.map(choiceOf),
    };
  });
}

/**
 * `{ problem, transfers }`: each distinct received transfer in `text` with its `verdict`, which is
 * `sure`, `likely`, `counted`, `unknown`, `reversed` or `old`. Only the sure ones are safe to
 * confirm unread. docs/api.md describes the fields.
 */
export function matchInbox(text, group) {
  const paste = readPaste(text);
  return { problem: paste.problem, transfers: matchPastes([paste], group) };
}

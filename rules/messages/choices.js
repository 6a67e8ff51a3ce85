// How well a transfer fits each member, and what choosing them would mean.

import { parsePhone } from "../contacts.js";
import { compareNames, readName } from "../names.js";
import { couldBeWithFees } from "./amounts.js";
import { arrived, blur, isOneSlip } from "./doubles.js";
import { isAlertKey, isShortenedKey } from "./keys.js";
import { isSameReference } from "./references.js";

const partsOf = (words) => ({ words, ownName: words.slice(0, 1), fathersName: words.slice(1, 2) });

/** Whoever could have sent money: each member, and an earlier holder whose report still waits. */
export function peopleOf(members, payments) {
  const byMember = new Map(members.map(({ id }) => [id, []]));
  for (const payment of payments) byMember.get(payment.membershipId)?.push(payment);
  return members.flatMap((member) => {
    const own = byMember.get(member.id);
    const pending = own.filter(({ status, method }) => status === "pending" && method !== "cash");
    const formerHolders = new Set(pending.map(({ formerHolder }) => formerHolder).filter(Boolean));
    const person = (name, formerHolder) => ({
      id: member.id,
      ...partsOf(readName(name)),
      phone: formerHolder ? null : parsePhone(member.phone ?? "")?.slice(-9),
      remainingCents: formerHolder ? 0 : member.remainingCents,
      reports: pending.filter((report) => (report.formerHolder ?? null) === formerHolder),
      confirmed: own.filter(({ status }) => status === "confirmed"),
      rejected: own.filter(({ status }) => status === "rejected"),
    });
    return [person(member.name, null), ...[...formerHolders].map((name) => person(name, name))];
  });
}

const fitsMask = (mask, phone) => [...mask].every((digit, at) => ["*", phone[at]].includes(digit));

/** `{ name, phone, kin }`: what speaks for each of `people` being the sender. */
export function fitsOf(transfer, people) {
  const { sender } = transfer;
  const fathers = sender.slice(1);
  return people.map((person) => {
    const phone = Boolean(transfer.phone && person.phone) && fitsMask(transfer.phone, person.phone);
    const name = compareNames(sender, person.words);
    // A child carries the parent's names after their own, and siblings share the second.
    const kin =
      compareNames(fathers, person.words) ??
      compareNames(sender, person.ownName) ??
      compareNames(fathers, person.fathersName);
    return { person, name: name && phone ? "same" : name, phone, kin };
  });
}

/**
 * Every transfer meets every payment, many times over, so their references are compared once. Gives
 * each transfer the payments whose reference it has: the `same`, one `alike`, or one a `slip` away.
 */
export function linkTo(payments, transfers) {
  const blurred = payments.map(({ reference }) => blur(reference));
  return transfers.map((transfer) => {
    const links = { same: new Set(), alike: new Set(), slip: new Set() };
    for (const reference of transfer.references) {
      const own = blur(reference);
      payments.forEach((payment, at) => {
        if (isSameReference(reference, payment.reference)) links.same.add(payment);
        if (own === blurred[at]) links.alike.add(payment);
        if (payment.status === "pending" && isOneSlip(own, blurred[at])) links.slip.add(payment);
      });
    }
    return { ...transfer, links };
  });
}

export const carries = ({ links }, payment) => links.same.has(payment);
const carriesAlike = ({ links }, payment) => links.alike.has(payment);
const carriesSlip = ({ links }, payment) => links.slip.has(payment);

/** The report among `reports` that the transfer most probably is, or undefined. */
export function reportFor(transfer, reports) {
  const { amountCents, method } = transfer;
  const equal = reports.filter((report) => report.amountCents === amountCents);
  return (
    reports.find((report) => carries(transfer, report)) ??
    reports.find((report) => carriesAlike(transfer, report)) ??
    equal.find((report) => carriesSlip(transfer, report)) ??
    equal.find((report) => report.method === method) ??
    equal[0] ??
    reports.find((report) => couldBeWithFees(report.amountCents, amountCents))
  );
}

/** A confirmed payment of this amount that no whole message accounts for, so it may be this one. */
export const twinFor = (transfer, { confirmed }, books) =>
  confirmed.find((payment) => {
    const key = payment.messageKey;
    return (
      arrived(payment) === transfer.amountCents &&
      (!key ||
        (isAlertKey(key) && !isAlertKey(transfer.key)) ||
        isShortenedKey(key, transfer.key)) &&
      books.isOpen(payment, transfer)
    );
  });

// Each sign outweighs all those after it.
const weigh = (signs) => signs.reduce((score, holds) => score * 2 + Number(Boolean(holds)), 0);

/**
 * Each person as `{ membershipId, report, twin, score }`, the best guess first. `books` tells
 * which payments other transfers have left open, and what a person owes after the sure ones.
 */
export function rank(transfer, fits, books) {
  return fits
    .map(({ person, name, phone, kin }) => {
      const report = reportFor(transfer, books.open(person.reports, transfer));
      const twin = twinFor(transfer, person, books);
      const owed = books.owed(person);
      const isReported = report?.amountCents === transfer.amountCents;
      const hasReference =
        (report && carriesAlike(transfer, report)) ||
        person.rejected.some((payment) => carries(transfer, payment));
      const isNear = isReported && carriesSlip(transfer, report);
      const fitsAmount = isReported || owed === transfer.amountCents || twin;
      const score = weigh([
        name === "same",
        name,
        hasReference,
        phone,
        isNear && !transfer.name,
        kin === "same",
        kin,
        isReported && report.method === transfer.method,
        isReported,
        owed === transfer.amountCents,
        twin,
        owed > 0,
      ]);
      const sign =
        (name && "name") ||
        (hasReference && "reference") ||
        (!transfer.name &&
          ((phone && "phone") || (isNear && "reference") || (fitsAmount && "amount")));
      return { membershipId: person.id, report, twin, sign: sign || null, score };
    })
    .sort((a, b) => b.score - a.score);
}

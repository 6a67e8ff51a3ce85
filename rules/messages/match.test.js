import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatBirr } from "../money.js";
import { matchClaims } from "./match.js";

// Sample people and numbers, all invented.
const REF = "DLS7CKG0T1";
const message = (reference, cents = 500000, verb = "received") =>
  `Dear Mulat\nYou have ${verb} ETB ${formatBirr(cents)} on 28/12/2026 09:14:37.${reference ? ` Your transaction number is ${reference}.` : ""} Your current E-Money Account balance is ETB 23,918.06.\nThank you for using telebirr`;
const claim = (id, reference, fields) => ({
  id,
  status: "pending",
  method: "telebirr",
  reference,
  amountCents: 500000,
  receivedCents: null,
  ...fields,
});
const match = (texts, claims) => matchClaims(texts.join("\n\n"), claims);
const marks = (...args) => match(...args).claims.map(({ result, reason }) => `${result} ${reason}`);

test("ten claims meet their ten messages", () => {
  const references = Array.from({ length: 10 }, (_, digit) => `DLS7CKG7T${digit}`);
  const claims = references.map((reference) => claim(reference, reference));
  const result = match(references.map((reference) => message(reference)).reverse(), claims);
  assert.deepEqual(
    result.claims.map((each) => [each.result, each.message.reference]),
    references.map((reference) => ["exact", reference]),
  );
  assert.deepEqual(result.unclaimed, []);
});

test("5,000 was claimed and 4,985 arrived", () => {
  const [mark] = match([message(REF, 498500)], [claim("a", REF)]).claims;
  assert.deepEqual([mark.result, mark.message.amountCents], ["amount_differs", 498500]);
});

test("a mistyped reference is only likely", () => {
  for (const typed of ["DLS7CKGOTI", "DLS7CKG0T", "DLS7CKG0T11", "DLS7KCG0T1", "DLS7CXG0T1"]) {
    assert.deepEqual(marks([message(REF)], [claim("a", typed)]), ["likely near_reference"]);
  }
  assert.deepEqual(marks([message(REF, 100)], [claim("a", "DLS7CXG0T1")]), ["not_found null"]);
});

test("the amount alone is likely, and says when it fits another claim too", () => {
  const [alone] = match([message(null)], [claim("a", REF)]).claims;
  assert.deepEqual([alone.result, alone.reason, alone.ambiguous], ["likely", "amount", false]);
  const [first, second] = match(
    [message(null)],
    [claim("a", REF), claim("b", "EA11111111")],
  ).claims;
  assert.deepEqual([first.ambiguous, second.result], [true, "not_found"]);
});

test("the true reference wins over an earlier claim's guess", () => {
  const claims = [claim("a", "DLS7CKG0T2"), claim("b", REF)];
  assert.deepEqual(marks([message(REF)], claims), ["not_found null", "exact reference"]);
});

test("a reference that is in doubt is never exact", () => {
  const elsewhere = claim("b", REF, { method: "mpesa" });
  assert.deepEqual(marks([message(REF)], [elsewhere]), ["likely other_method"]);
  assert.deepEqual(marks([message(REF)], [elsewhere, claim("a", REF)]), [
    "not_found message_used",
    "likely shared_reference",
  ]);
  assert.deepEqual(marks([message(REF), message(REF, 100)], [claim("a", REF)]), [
    "likely shared_reference",
  ]);
});

test("money that is already confirmed is shown as that and not offered again", () => {
  const done = claim("done", REF, { status: "confirmed", receivedCents: 498500 });
  const result = match([message(REF, 498500)], [done, claim("a", "X123", { amountCents: 498500 })]);
  assert.deepEqual(
    result.alreadyConfirmed.map(({ id }) => id),
    ["done"],
  );
  assert.equal(result.claims[0].result, "not_found");
});

test("money that nobody claims is listed, with any rejected claim that named it", () => {
  const result = match(
    [message(REF), message("EA11111111", 700)],
    [claim("no", REF, { status: "rejected" }), claim("a", REF, { method: "cash" })],
  );
  assert.deepEqual(
    result.unclaimed.map(({ rejectedId }) => rejectedId),
    ["no", null],
  );
  assert.equal(result.claims[0].reason, "cash");
});

test("sent messages and repeats are counted and otherwise ignored", () => {
  const sent = message("EA11111111", 500000, "sent");
  const result = match([message(REF), message(null), sent, message(REF), message(null)], []);
  assert.deepEqual([result.receivedCount, result.sentCount, result.repeatCount], [2, 1, 2]);
  assert.deepEqual(marks([sent], [claim("a", "EA11111111")]), ["not_found null"]);
  assert.deepEqual(
    [sent, " ", "hello", "x".repeat(200_001)].map((text) => matchClaims(text, []).problem),
    ["only_sent", "empty", "no_messages", "too_long"],
  );
});

test("each message lands in one place, and exact means beyond doubt", () => {
  // Few values, so that references and amounts collide often.
  const reference = fc.constantFrom(REF, "DLS7CKGOT1", "DLS7CKG0T2", "EA11111111", "EA22222222");
  const cents = fc.constantFrom(500000, 498500, 100);
  const inbox = fc.array(
    fc.tuple(fc.option(reference), cents, fc.constantFrom("received", "sent")),
  );
  const desk = fc.array(
    fc.record({
      reference,
      amountCents: cents,
      status: fc.constantFrom("pending", "pending", "confirmed", "rejected"),
      method: fc.constantFrom("telebirr", "telebirr", "cbe", "cash"),
    }),
    { maxLength: 6 },
  );
  const exactIds = ({ claims }) => claims.filter((c) => c.result === "exact").map((c) => c.id);
  fc.assert(
    fc.property(inbox, desk, (rows, records) => {
      const texts = rows.map((row) => message(...row));
      const claims = records.map((record, id) => ({ id, receivedCents: null, ...record }));
      const result = match(texts, claims);
      const received = rows.filter(([, , verb]) => verb === "received");

      const placed = [...result.claims, ...result.alreadyConfirmed, ...result.unclaimed]
        .filter((each) => each.message)
        .map((each) => `${each.message.reference} ${each.message.amountCents}`);
      assert.deepEqual(placed.sort(), [...new Set(received.map(([r, c]) => `${r} ${c}`))].sort());

      const live = claims.filter((c) => c.status !== "rejected" && c.method !== "cash");
      const beyondDoubt = live.filter((c) => {
        const own = received.filter(([r]) => r === c.reference);
        return (
          c.status === "pending" &&
          c.method === "telebirr" &&
          own.length > 0 &&
          own.every(([, amount]) => amount === c.amountCents) &&
          live.every((other) => other === c || other.reference !== c.reference)
        );
      });
      assert.deepEqual(
        exactIds(result),
        beyondDoubt.map(({ id }) => id),
      );
      assert.deepEqual(match([...texts, ...texts], claims).claims, result.claims);
      assert.ok(result.claims.every((c) => claims[c.id].method !== "cash" || !c.message));
    }),
    { seed: 2019, numRuns: 400 },
  );
});

test("a message that a likely match was confirmed against covers no later claim", () => {
  for (const text of [message("EA00000001"), message(null)]) {
    const [first] = match([text], [claim("a", REF)]).claims;
    const decided = { status: "confirmed", receivedCents: 500000, messageKey: first.message.key };
    const later = match([text], [claim("a", REF, decided), claim("b", "EB11111112")]);
    assert.deepEqual([first.result, later.claims[0].result], ["likely", "not_found"]);
    assert.deepEqual(
      later.alreadyConfirmed.map(({ id }) => id),
      ["a"],
    );
  }
});

test("a message is shown by its sender and date, without its owner's balance", () => {
  const told =
    "your Account 1**2338 has been Credited with ETB 8,750.00 from Sample Payer, on 24/03/2026";
  const [{ message }] = match(
    [`Dear Lomitu ${told} Your Current Balance is ETB 63,410.27.`],
    [],
  ).unclaimed;
  assert.equal(message.excerpt, told);
});

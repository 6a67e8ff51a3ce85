import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sum } from "../money.js";
import { likelyDouble } from "./doubles.js";
import { keyDigest } from "./keys.js";
import { matchInbox } from "./match.js";
import { abyssinia, ahaduAlert, ahaduNotice, cbe, telebirr } from "./samples/inbox.js";

// Sample people. Everyone owes 9,000 birr, and a member's id is their own name.
const [ALMAZ, MERON, DAWIT] = ["Almaz Tadesse", "Meron Alemu", "Dawit Haile"];
const member = (name, fields) => ({ id: name, name, remainingCents: 900_000, ...fields });
const report = (name, method, reference, fields) => ({
  id: reference,
  membershipId: name,
  status: "pending",
  method,
  reference,
  amountCents: 900_000,
  ...fields,
});
const confirmed = (name, method, reference, fields) =>
  report(name, method, reference, { status: "confirmed", ...fields });

const match = (texts, members, contributions = [], more = {}) =>
  matchInbox(texts.join("\n\n"), {
    members: members.map((each) => (each.id ? each : member(each))),
    contributions,
    since: "2027-01-02T06:00:00.000Z",
    ...more,
  }).transfers;
const marks = (...args) =>
  match(...args).map((t) => [t.verdict, t.membershipId, t.contributionId].join(" ").trim());
const reasons = (...args) => match(...args).map(({ verdict, reason }) => reason ?? verdict);

test("of two who reported an FT number, the token's message goes to the one that it names", () => {
  const reports = [report(ALMAZ, "cbe", "FT27005AAAA1"), report(MERON, "cbe", "FT27005BBBB2")];
  assert.deepEqual(marks([cbe("Meron Alemu Tola")], [ALMAZ, MERON], reports), [
    `sure ${MERON} FT27005BBBB2`,
  ]);
});

test("a name alone is sure, across scripts, titles and abbreviations", () => {
  const [tigist, yonas] = ["ትዕግሥት በቀለ", "Ato Yonas G/Mariam"];
  const inbox = [abyssinia("TIGIST BEKELE ROBA"), abyssinia("YONAS GEBREMARIAM TEKA")];
  assert.deepEqual(marks(inbox, [yonas, tigist]), [`sure ${tigist}`, `sure ${yonas}`]);
});

test("a father, or a namesake with another father, is nobody, though the amount fits", () => {
  for (const name of ["HAILE DESTA WOLDE", "DAWIT HAILU DESTA", "DAWIT KEBEDE"]) {
    const reports = [report(DAWIT, "abyssinia", "FT27005AAAA1")];
    assert.deepEqual(marks([abyssinia(name)], [DAWIT], reports), ["unknown"], name);
  }
});

test("between two of one name the organizer chooses, and a phone gives the best guess", () => {
  const selams = [member("Selam Wolde", { id: "a" }), member("Selam Wolde", { id: "b" }), ALMAZ];
  const [tie] = match([abyssinia("SELAM WOLDE ARAGA")], selams);
  assert.deepEqual([tie.verdict, tie.membershipId], ["likely", null]);
  assert.deepEqual(
    tie.choices.map(({ membershipId }) => membershipId),
    ["a", "b", ALMAZ],
  );
  selams[1].phone = "0911 22 04 09";
  assert.deepEqual(marks([telebirr("Selam Wolde", "EA5SAMPLE1")], selams), ["likely b"]);
});

test("a first name alone is only likely", () => {
  assert.deepEqual(marks([abyssinia("DAWIT HAILE DESTA")], ["Dawit"]), ["likely Dawit"]);
});

test("a son's transfer has his parent first among the choices", () => {
  const [{ verdict, choices }] = match([abyssinia("ABEL DAWIT HAILE")], [ALMAZ, DAWIT]);
  assert.deepEqual([verdict, choices[0].membershipId], ["unknown", DAWIT]);
});

test("a transfer is not filed under another member's confirmed payment", () => {
  const members = [member(ALMAZ, { remainingCents: 0 }), "Henok Desta"];
  const paid = [confirmed(ALMAZ, "abyssinia", "FT27005AAAA1")];
  const inbox = [abyssinia("HENOK DESTA ALI"), abyssinia("KASSA ROBA TOLA")];
  assert.deepEqual(marks(inbox, members, paid), ["sure Henok Desta", "unknown"]);
});

test("an alert and its notice are one transfer, in either order", () => {
  const inbox = [ahaduAlert(), ahaduNotice("MERON ALEMU TOLA")];
  for (const texts of [inbox, [...inbox].reverse()]) {
    const transfers = match(texts, [MERON, ALMAZ], [report(ALMAZ, "other_bank", "SLIP0001")]);
    assert.deepEqual(
      transfers.map((t) => [t.verdict, t.membershipId, t.reference, t.name]),
      [["sure", MERON, "EC100077310452", "MERON ALEMU TOLA"]],
    );
  }
});

test("two equal transfers are two, and a message pasted twice is one", () => {
  const halves = ["5,000.00", "9,500.00"].map((balance) =>
    abyssinia("MERON ALEMU TOLA", { cents: 450_000, balance }),
  );
  const transfers = match([...halves, ...halves], [MERON]);
  assert.deepEqual(
    transfers.map(({ verdict }) => verdict),
    ["sure", "sure"],
  );
  assert.notEqual(transfers[0].key, transfers[1].key);

  const pairs = [ahaduAlert(), ahaduAlert("08:16:50", "21,310.00"), ahaduAlert("11:00:00", "1.00")];
  pairs.push(ahaduNotice(MERON), ahaduNotice(ALMAZ, "EC100077310999", "08:16:30"));
  assert.deepEqual(marks(pairs, [MERON, ALMAZ]), [`sure ${MERON}`, `sure ${ALMAZ}`, "unknown"]);
});

test("a transfer that the paste shows as reversed pays nobody", () => {
  const receipt = telebirr(DAWIT, "EA5SAMPLE1");
  const reports = [report(DAWIT, "telebirr", "EA5SAMPLE1")];
  for (const reversal of [
    "Your transaction EA5SAMPLE1 of ETB 9,000.00 has been reversed.",
    "Transaction EA5SAMPLE1 has been reversed.",
    "Dear Customer, your account is debited as reversal with ETB 9,000.00.",
    "ውድ ደንበኛ፣ የገንዘብ ዝውውር EA5SAMPLE1 ተመላሽ ተደርጓል።",
  ]) {
    assert.deepEqual(marks([receipt, reversal], [DAWIT], reports), ["reversed"], reversal);
    assert.deepEqual(marks([reversal, receipt], [DAWIT], reports), ["reversed"], reversal);
  }
  for (const other of [
    "Your transaction EA5SAMPLE9 of ETB 9,000.00 has been reversed.",
    "Your reversal request for EA5SAMPLE1 was declined.",
    "Dear Customer, your account is credited as reversal with ETB 9,000.00.",
  ]) {
    assert.deepEqual(reasons([receipt, other], [DAWIT], reports), ["sure"], other);
  }
  const unclear = [receipt, cbe(MERON), "Dear Customer, a credit of ETB 9,000.00 was reversed."];
  assert.deepEqual(reasons(unclear, [DAWIT, MERON]), ["maybe_reversed", "maybe_reversed"]);
});

test("a transfer older than the group pays nobody", () => {
  const verdict = (on) => marks([telebirr(DAWIT, "EA5SAMPLE1", { on })], [DAWIT])[0];
  for (const on of ["10/09/2026 08:15:09", "1-Jan-27", "2027-01-02 08:58", "Dec 30, 2026"])
    assert.equal(verdict(on), "old", on);
  for (const on of ["02/01/2027", "2/1/27 at 1:06 PM", "01/15/2027", "27/04/2019 ዓ.ም"])
    assert.equal(verdict(on), `sure ${DAWIT}`, on);
});

test("a reference that one member reported is sure for nobody if another sent it", () => {
  const reports = [report(ALMAZ, "telebirr", "EA5SAMPLE2")];
  const from = (name) => marks([telebirr(name, "EA5SAMPLE2")], [ALMAZ, DAWIT], reports);
  assert.deepEqual(from(DAWIT), [`likely ${DAWIT}`]);
  assert.deepEqual(from("Kassa Roba"), [`sure ${ALMAZ} EA5SAMPLE2`]);
});

test("less than was reported is sure only with the name", () => {
  const reports = [report(ALMAZ, "telebirr", "EA5SAMPLE2")];
  const from = (name) =>
    marks([telebirr(name, "EA5SAMPLE2", { cents: 898_500 })], [ALMAZ], reports);
  assert.deepEqual(from(ALMAZ), [`sure ${ALMAZ} EA5SAMPLE2`]);
  assert.deepEqual(from("Kassa Roba"), [`likely ${ALMAZ} EA5SAMPLE2`]);
});

test("a mistyped reference or an amount is only likely", () => {
  const reports = [report(ALMAZ, "telebirr", "EA5SAMPLEI")];
  assert.deepEqual(marks([telebirr("Kassa Roba", "EA5SAMPLE1")], [DAWIT, ALMAZ], reports), [
    `likely ${ALMAZ} EA5SAMPLEI`,
  ]);
  assert.deepEqual(marks([telebirr("Kassa Roba", "EA5SAMPLE7")], [ALMAZ], reports), ["unknown"]);
  assert.deepEqual(marks([ahaduAlert()], [DAWIT, ALMAZ], reports), [`likely ${ALMAZ} EA5SAMPLEI`]);
  assert.deepEqual(marks([ahaduAlert()], [DAWIT, ALMAZ]), ["likely"]);
});

test("a payment of that amount that is tied to no message raises the question", () => {
  const paid = [confirmed(MERON, "cash", "CASH-0123456789AB")];
  const [asked] = match([cbe(MERON)], [MERON], paid);
  assert.deepEqual([asked.verdict, asked.twinId], ["likely", paid[0].id]);
  paid[0].messageKey = "EA5SAMPLE1";
  assert.deepEqual(marks([cbe(MERON)], [MERON], paid), [`sure ${MERON}`]);
  paid[0].messageKey = match([ahaduAlert()], [])[0].key;
  assert.deepEqual(reasons([ahaduNotice(MERON)], [MERON], paid), ["maybe_counted"]);
  assert.deepEqual(reasons([ahaduNotice(MERON), ahaduAlert()], [MERON], paid), ["counted"]);
});

test("sure transfers stop at what is owed, and the reported one goes first", () => {
  const inbox = [telebirr(MERON, "EA5SAMPLE1"), telebirr(MERON, "EA6SAMPLE2")];
  assert.deepEqual(reasons(inbox, [MERON]), ["sure", "more_than_owed"]);
  const reports = [report(MERON, "telebirr", "EA6SAMPLE2")];
  assert.deepEqual(reasons(inbox, [MERON], reports), ["more_than_owed", "sure"]);
});

test("a counted transfer is known by its key or reference, here or in another group", () => {
  const inbox = [abyssinia(MERON), telebirr(ALMAZ, "EA5SAMPLE1")];
  const keys = match(inbox, []).map(({ key }) => key);
  const paid = [
    confirmed(MERON, "abyssinia", "SMS-0123456789AB", { messageKey: keys[0] }),
    confirmed(ALMAZ, "telebirr", "EA5SAMPLE1"),
  ];
  assert.deepEqual(reasons(inbox, [MERON, ALMAZ], paid), ["counted", "counted"]);
  const countedElsewhere = keys.map(keyDigest);
  assert.deepEqual(reasons(inbox, [MERON], [], { countedElsewhere }), ["elsewhere", "elsewhere"]);
  const undone = paid.map((each) => ({ ...each, status: "rejected", reversedAt: "2027-01-06" }));
  assert.deepEqual(reasons(inbox, [MERON, ALMAZ], undone), ["was_reversed", "was_reversed"]);
});

test("keys and references that version 0.1.0 stored still stand for their messages", () => {
  const half = (balance) => abyssinia("MERON ALEMU TOLA", { cents: 450_000, balance });
  const token = cbe("Meron Alemu Tola", "fHCxSample0002aBcD");
  const paid = (fields) => [confirmed(MERON, "cbe", "FT27005AAAA1", fields)];
  assert.deepEqual(
    reasons([half("1.00"), half("2.00")], [MERON], paid({ messageKey: "#gc6a33" })),
    ["probably", "sure"],
  );
  assert.deepEqual(reasons([token], [MERON], paid({ messageKey: "#sli7qy" })), ["probably"]);
  assert.deepEqual(reasons([ahaduNotice(MERON)], [MERON], paid({ messageKey: "#1g57nlu" })), [
    "probably",
  ]);
  for (const reference of ["FHCXSAMPLE0002ABCD", "MBRECIEPT.CBE.COM.ET/FHCXSAMPLE0002ABCD"])
    assert.deepEqual(reasons([token], [MERON], paid({ reference })), ["counted"]);
});

test("an earlier holder's report is theirs, and never the new holder's", () => {
  const reports = [report(MERON, "cbe", "FT27005AAAA1", { formerHolder: DAWIT })];
  assert.deepEqual(marks([cbe(DAWIT)], [MERON], reports), [`sure ${MERON} FT27005AAAA1`]);
  assert.deepEqual(marks([cbe(MERON)], [MERON], reports), [`sure ${MERON}`]);
});

test("a paste with nothing received says why, and no result holds the balance", () => {
  const sent = "You have sent ETB 700.00 to Abel. Txn ID EA11AAAAA1.";
  const group = { members: [], contributions: [] };
  assert.deepEqual(
    [sent, " ", "hello", "x".repeat(200_001)].map((text) => matchInbox(text, group).problem),
    ["only_sent", "empty", "no_messages", "too_long"],
  );
  assert.doesNotMatch(JSON.stringify(match([abyssinia(MERON)], [MERON])), /21,?310/);
});

test("a report is a likely double of an equal payment, unless it has a reference of its own", () => {
  const pending = report(MERON, "cbe", "FT27005AAAA1");
  const isDouble = (...other) => Boolean(likelyDouble(pending, [pending, confirmed(...other)]));
  assert.ok(isDouble(MERON, "cash", "CASH-0123456789AB"));
  assert.ok(isDouble(MERON, "cbe", "v2-hfHCxSample0001aBcDe"));
  assert.ok(isDouble(MERON, "cbe", "SMS-0123456789AB"));
  assert.ok(isDouble(ALMAZ, "cbe", "SMS-0123456789AB", { messageKey: "FT27005AAAA1" }));
  assert.ok(!isDouble(MERON, "cbe", "FT27009CCCC3"));
  assert.ok(!isDouble(MERON, "cash", "CASH-0123456789AB", { amountCents: 100 }));
  assert.ok(!isDouble(ALMAZ, "cash", "CASH-0123456789AB"));
});

test("sure never names another member or exceeds a debt, and counts once", () => {
  const names = [ALMAZ, MERON, DAWIT];
  const cents = fc.constantFrom(900_000, 450_000, 898_500);
  const reference = fc.constantFrom("EA5SAMPLE1", "EA5SAMPLEI", "EA6SAMPLE2", "EA7SAMPLE3");
  const sender = fc.constantFrom(...names, "Kassa Roba", "Meron Kebede");
  const inbox = fc.array(fc.tuple(sender, fc.option(reference, { freq: 2 }), cents));
  const status = fc.constantFrom("pending", "pending", "confirmed", "rejected");
  const desk = fc.uniqueArray(fc.tuple(reference, fc.constantFrom(...names), cents, status), {
    selector: ([each]) => each,
  });
  fc.assert(
    fc.property(inbox, desk, (rows, records) => {
      const texts = rows.map(([name, id, cents], at) =>
        id ? telebirr(name, id, { cents }) : abyssinia(name, { cents, balance: `${at + 1}.00` }),
      );
      const payments = records.map(([id, name, amountCents, status]) =>
        report(name, "telebirr", id, { amountCents, status }),
      );
      const transfers = match(texts, names, payments);
      assert.deepEqual(match([...texts, ...texts], names, payments), transfers);
      const sure = transfers.filter(({ verdict }) => verdict === "sure");
      const used = sure.flatMap(({ key, contributionId }) => [key, `of ${contributionId ?? key}`]);
      assert.equal(new Set(used).size, used.length);
      for (const name of names) {
        const own = sure.filter(({ membershipId }) => membershipId === name);
        const reported = payments.filter((p) => p.membershipId === name && p.status === "pending");
        const total = (list) => sum(list, ({ amountCents }) => amountCents);
        assert.ok(total(own) <= Math.max(900_000, total(reported)));
        assert.ok(own.every((each) => each.name === name || !names.includes(each.name)));
      }

      const saved = sure.map(({ key, membershipId, contributionId, amountCents }, at) =>
        confirmed(membershipId, "telebirr", contributionId ?? `SMS-${at}`, {
          messageKey: key,
          amountCents,
        }),
      );
      const rest = payments.filter(({ id }) => !saved.some((each) => each.id === id));
      const again = match(texts, names, [...rest, ...saved]);
      for (const each of sure) assert.equal(again[transfers.indexOf(each)].verdict, "counted");
    }),
    { seed: 2019, numRuns: 250 },
  );
});

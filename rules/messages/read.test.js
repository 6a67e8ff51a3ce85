import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { formatBirr } from "../money.js";
import { matchInbox } from "./match.js";
import { readPaymentMessages } from "./read.js";
import { hostileTexts } from "./samples/hostile.js";

const load = (name) =>
  readFileSync(new URL(`samples/${name}.jsonl`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

const formats = load("formats");
const samples = [...formats, ...load("wordings"), ...load("variations")];
const greeted = samples.filter(({ text }) => /^(?:dear|ውድ|Kabajam|ዝኸበር)/i.test(text));
const expected = (list) => list.map((sample) => sample.expect).filter(Boolean);
const seeded = { seed: 2019, numRuns: 150 };

test("every sample is read right alone", () => {
  for (const sample of samples) {
    assert.deepEqual(readPaymentMessages(sample.text), expected([sample]), sample.text);
  }
});

const JOINS = {
  "blank lines": (texts) => texts.join("\n\n"),
  "single newlines": (texts) => texts.join("\n"),
  spaces: (texts) => texts.join(" "),
  "Windows line ends": (texts) => texts.join("\n\n").replace(/\n/g, "\r\n"),
  "Telegram headers": (texts) => texts.map((t) => `Abel, [06/01/2027 10:15]\n${t}`).join("\n\n"),
  "WhatsApp headers": (texts) => texts.map((t) => `06/01/2027, 10:15 - CBE: ${t}`).join("\n"),
  "SMS app headers": (texts) =>
    texts.map((t) => `From: telebirr (127)\nReceived: Jan 6, 2027 10:15 AM\n${t}`).join("\n\n"),
  "a numbered list": (texts) => texts.map((t, index) => `${index + 1}. ${t}`).join("\n"),
};

for (const [name, join] of Object.entries(JOINS)) {
  test(`messages are read right in any order, joined by ${name}`, () => {
    const orders = fc.oneof(
      fc.shuffledSubarray(formats, { minLength: formats.length }),
      fc.shuffledSubarray(greeted, { minLength: 20, maxLength: 30 }),
    );
    fc.assert(
      fc.property(orders, (list) => {
        assert.deepEqual(readPaymentMessages(join(list.map(({ text }) => text))), expected(list));
      }),
      { ...seeded, numRuns: 25 },
    );
  });
}

test("a message with no greeting takes nothing from the one before it", () => {
  const bare = { text: "You have received ETB 640.00 from Tigist Amare." };
  const payment = { method: null, direction: "received", reference: null, amountCents: 64000 };
  for (const sample of formats.filter(({ expect }) => expect)) {
    for (const gap of [" ", "\n", "\n\n"]) {
      assert.deepEqual(readPaymentMessages(sample.text + gap + bare.text), [
        sample.expect,
        payment,
      ]);
    }
  }
});

test("messages with no greeting never swap references", () => {
  const texts = [
    "You have sent ETB 700.00 to Abel. Txn ID EA11AAAAA1. Service fee ETB 6.00.",
    "Your account was credited with ETB 800.00. Your balance is ETB 900.00.",
    "1,200.00 Birr was sent from your account to Saba. Txn ID EA11AAAAA2.",
    "On 06/01/2027 ETB 3,000.00 was debited from your account. Ref FT27006AAAA3.",
    "A total of ETB 506.00 was debited, including a fee of ETB 6.00. Ref FT27006AAAA4.",
    "Transaction ID: EA11AAAAA5. You have sent ETB 950.00 to Kuma. Your balance is ETB 5.00.",
  ];
  for (const pair of texts.flatMap((first) => texts.map((second) => [first, second]))) {
    const alone = pair.flatMap(readPaymentMessages);
    for (const text of [" ", "\n", "\n\n"].map((gap) => pair.join(gap))) {
      const together = readPaymentMessages(text).map((payment, index) => ({
        ...payment,
        reference: payment.reference ?? alone[index].reference,
      }));
      assert.deepEqual(together, alone, text);
    }
  }
});

test("no text, followed by a message with no greeting, makes up a payment", () => {
  const followers = [
    ...samples.filter((sample) => !greeted.includes(sample)).map(({ text }) => text),
    "Credit alert\nRef: FT27006AAAA6\nAmount: ETB 1,111.00\nFrom: SAMPLE PAYER",
  ];
  for (const second of followers) {
    for (const { text: first, expect } of samples) {
      const real = [expect ?? [], readPaymentMessages(second)].flat();
      for (const text of [`${first} ${second}`, `${first}\n${second}`]) {
        for (const { amountCents, method, reference } of readPaymentMessages(text)) {
          const isIt = (one) =>
            one.amountCents === amountCents &&
            [null, one.method].includes(method) &&
            [null, one.reference].includes(reference);
          assert.ok(real.some(isIt), text);
        }
      }
    }
  }
});

test("a debit of a little more is the same transfer, unless it has a reference of its own", () => {
  const transfer =
    "You have transferred ETB 500.00 to Sample Payee (2519****1234) on 06/01/2027. Your telebirr transaction number is EA61ABCDEF.";
  const debit = "Your account 1000****5678 has been debited with ETB 502.30";
  const alone = readPaymentMessages(transfer);
  for (const gap of ["\n\n", "\n", " "]) {
    for (const ending of [". Ref FT27006ABC12.", " with Ref No FT27006ABC12."]) {
      const other = `${debit}${ending} Thank you for Banking with CBE!`;
      assert.deepEqual(
        readPaymentMessages(transfer + gap + other).map((p) => [
          p.method,
          p.reference,
          p.amountCents,
        ]),
        [
          ["telebirr", "EA61ABCDEF", 50000],
          ["cbe", "FT27006ABC12", 50230],
        ],
      );
    }
    for (const ending of [".", ". Ref EA61ABCDEF."])
      assert.deepEqual(readPaymentMessages(transfer + gap + debit + ending), alone);
    assert.deepEqual(
      readPaymentMessages(
        `${transfer}${gap}${debit}. Your bank transaction number is FT27006ABC12.`,
      ),
      [{ ...alone[0], altReference: "FT27006ABC12" }],
    );
  }
});

const RESPELLINGS = {
  "no-break spaces": (text) => text.replace(/ /g, "\u00a0"),
  "direction marks": (text) => text.replace(/\d+/g, "\u200e$&\u200f"),
  "full-width digits": (text) => text.replace(/\d/g, (d) => String.fromCharCode(0xff10 + +d)),
  "a line for each word": (text) => text.replace(/ +/g, "\n"),
  "wrapped lines": (text) => text.replace(/(.{30,}?) /g, "$1\n"),
  "quoted lines": (text) => text.replace(/^/gm, "> "),
  "quotation marks": (text) => `“${text}”`,
  "no thousands marks": (text) => text.replace(/(\d),(\d{3})/g, "$1$2"),
};

for (const [name, respell] of Object.entries(RESPELLINGS)) {
  test(`${name} change nothing`, () => {
    for (const sample of formats) {
      assert.deepEqual(readPaymentMessages(respell(sample.text)), expected([sample]), sample.text);
    }
  });
}

test("any amount is read to the santim, whatever the fee and the balance", () => {
  const cents = fc.integer({ min: 1, max: 99_999_999 });
  fc.assert(
    fc.property(cents, cents, cents, (amount, fee, balance) => {
      const [a, f, b, total] = [amount, fee, balance, amount + fee].map(formatBirr);
      for (const text of [
        `You have sent ${a}Br. to A on 26/12/26 16:48. Fee ${f}Br. Your balance is ${b}Br.`,
        `Your account was debited with ETB${total} including charge ETB${f}. Balance: ETB ${b}.`,
        `ወደ A(0900****79) ${a} ብር ልከዋል። የአገልግሎት ክፍያው ${f} ብር ነው። ቀሪ ሂሳብ ${b} ብር ነው።`,
      ]) {
        assert.equal(readPaymentMessages(text)[0]?.amountCents, amount, text);
      }
    }),
    seeded,
  );
});

test("a message cut short never gives a wrong amount or reference", () => {
  for (const { text, expect } of formats.filter((sample) => sample.expect)) {
    for (let length = 1; length < text.length; length += 1) {
      const cut = text.slice(0, length);
      for (const { amountCents, reference } of readPaymentMessages(cut)) {
        assert.equal(amountCents, expect.amountCents, cut);
        assert.ok([null, expect.reference, expect.altReference].includes(reference), cut);
      }
    }
  }
});

test("an amount that can be read two ways is not read", () => {
  for (const text of [
    "You have received ETB 30.000 from Abel.",
    "You have received ETB 4,28",
    "You have received ETB 500.00 or ETB 700.00 from Abel.",
    "ወደ Shop 12 500.00 ብር ልከዋል።",
    "You have received USD 500.00 from Abel. Your balance is ETB 900.00.",
  ]) {
    assert.deepEqual(readPaymentMessages(text), [], text);
  }
  const [spaced] = readPaymentMessages("You have received ETB 4 285.72 from Abel.");
  assert.equal(spaced.amountCents, 428572);
});

test("no text makes the reader throw or return a malformed payment", () => {
  const pieces = samples.flatMap(({ text }) => text.split(/(?<=[.\n።] )/));
  const piece = fc.oneof(fc.constantFrom(...pieces), fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 12 }), (parts) => {
      for (const payment of readPaymentMessages(parts.join(""))) {
        assert.ok(Number.isSafeInteger(payment.amountCents) && payment.amountCents > 0);
        assert.ok(["sent", "received"].includes(payment.direction));
        assert.ok(payment.reference === null || /^[\w-]{6,40}$/.test(payment.reference));
      }
    }),
    { ...seeded, numRuns: 1500 },
  );
  for (const value of [undefined, null, 5, ""]) assert.deepEqual(readPaymentMessages(value), []);
});

/** Counts the characters that patterns pass over, which unlike time is the same on every run. */
function measure(text) {
  const { exec } = RegExp.prototype;
  const onLongText = new Set();
  let scanned = 0;
  RegExp.prototype.exec = function (subject) {
    const from = this.global || this.sticky ? this.lastIndex : 0;
    const match = exec.call(this, subject);
    const end = match ? match.index + match[0].length : this.sticky ? from : subject.length;
    scanned += 1 + end - from;
    if (subject.length > 2000) onLongText.add(this.source);
    return match;
  };
  try {
    matchInbox(text, {
      members: [{ id: 1, name: "Abel Alemu", remainingCents: 1 }],
      contributions: [],
    });
  } finally {
    RegExp.prototype.exec = exec;
  }
  return { scanned, onLongText };
}

test("work grows in step with the length of hostile text, up to 100 KB", () => {
  const small = new Map(hostileTexts(10_000));
  for (const [name, text] of hostileTexts(100_000)) {
    const { scanned, onLongText } = measure(text);
    assert.ok(scanned <= 11 * measure(small.get(name)).scanned, name);
    // Backtracking inside one match is not counted above, so it must be bounded by the pattern.
    for (const source of onLongText) {
      const operators = source.replace(/\\.|\[(?:\\.|[^\]])*\]/g, "x");
      // A run that ends the pattern has nothing after it to fail.
      assert.doesNotMatch(operators.replace(/x(?:\+|\{\d,\})$/, "x"), /[*+]|,\}/, source);
    }
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { paymentFromMessage } from "./fill.js";

// Sample people and numbers, all invented.
const ACCOUNTS = { telebirr: "+251900005187", cbe: "1000000348052", other_bank: "7000000118" };
const accepting = (...acceptedMethods) => ({ acceptedMethods, receivingAccounts: ACCOUNTS });
const payee = accepting("telebirr", "cbe", "cash");

const telebirr = (reference, phone = "2519****5187") =>
  `Dear Tsedale\nYou have transferred ETB 4,285.72 to Mulat (${phone}) on 28/12/2026 09:14:37. Your transaction number is ${reference}. The service fee is ETB 5.22. Your current E-Money Account balance is ETB 11,630.41.`;
const toBank = (bank, account) =>
  `Dear Ashagre\nYou have transferred ETB 12,000.00 successfully from your telebirr account 251900046025 to ${bank} account number ${account} on 30/12/2026 12:03:51. Your telebirr transaction number is DLU4F8RTI4 and your bank transaction number is FT26364NP9ZQ. Thank you for using telebirr`;
const TO_CBE = toBank("Commercial Bank of Ethiopia", ACCOUNTS.cbe);
const RECEIVED = "Dear Mulat, you have received ETB 500.00 from Tsedale. Txn ID DLS7CKG7T9.";

const filled = (fields) => ({
  problem: null,
  method: null,
  reference: null,
  amountCents: null,
  mayIncludeFees: false,
  toOtherAccount: false,
  ...fields,
});

test("a transfer fills the method, reference and amount, also when pasted twice", () => {
  const form = filled({ method: "telebirr", reference: "DLS7CKG7T3", amountCents: 428572 });
  const text = telebirr("DLS7CKG7T3");
  assert.deepEqual(paymentFromMessage(text, payee), form);
  assert.deepEqual(paymentFromMessage(`${text}\n${text}\n${RECEIVED}`, payee), form);
});

test("a transfer from a wallet to a bank is filled as the bank sees it", () => {
  const form = filled({ method: "cbe", reference: "FT26364NP9ZQ", amountCents: 1200000 });
  assert.deepEqual(paymentFromMessage(TO_CBE, payee), form);
  const fromCbeBirr =
    "Dear Meron, you have successfully transferred 12,000.00Br. to 1000000348052-Sisay on 05-01-2027 09:19:28.Txn ID EA551VGC0YV,FT26364NP9ZQ.Your CBEBirr account balance is 12.28Br.";
  assert.deepEqual(paymentFromMessage(fromCbeBirr, payee), form);
  assert.deepEqual(
    paymentFromMessage(toBank("Wegagen Bank", ACCOUNTS.other_bank), accepting("other_bank")),
    { ...form, method: "other_bank" },
  );
});

test("a transfer from a bank to a wallet is filled under the wallet", () => {
  const text =
    "Dear Customer; Telebirr Transfer of 1,750.00 ETB to Mulat - 251900005187 from 013000000127700/BANK Ref 270105215098790. Contact Center 8980.";
  assert.deepEqual(
    paymentFromMessage(text, payee),
    filled({ method: "telebirr", reference: "270105215098790", amountCents: 175000 }),
  );
});

test("money sent to someone else's number is filled with a warning", () => {
  assert.ok(paymentFromMessage(telebirr("DLS7CKG7T3", "2519****0000"), payee).toOtherAccount);
  assert.ok(paymentFromMessage(toBank("CBE", "1000000999999"), payee).toOtherAccount);
});

test("a bare debit says that it may include fees, and what is unknown stays empty", () => {
  assert.deepEqual(
    paymentFromMessage("Your account 1*****19 was debited with ETB 5,006.00.", payee),
    filled({ amountCents: 500600, mayIncludeFees: true }),
  );
});

test("a receipt link or a reference alone fills what it can", () => {
  assert.deepEqual(
    paymentFromMessage("https://apps.cbe.com.et:100/?id=FT26083DVCLV46661136", payee),
    filled({ method: "cbe", reference: "FT26083DVCLV" }),
  );
  assert.deepEqual(paymentFromMessage(" dls7ckg7t3 ", payee), filled({ reference: "DLS7CKG7T3" }));
});

test("anything else fills nothing and says why", () => {
  const airtime =
    "You have recharged ETB 20.00 airtime. https://transactioninfo.ethiotelecom.et/receipt/DLC3JOH17J";
  for (const [text, problem] of [
    [" \n", "empty"],
    [null, "empty"],
    ["x".repeat(20_001), "too_long"],
    [airtime, "not_a_payment"],
    [ACCOUNTS.cbe, "not_a_payment"],
    [RECEIVED, "received"],
    [`${telebirr("DLS7CKG7T3")} ${telebirr("DLS7CKG7T4")}`, "several"],
  ]) {
    assert.deepEqual(paymentFromMessage(text, payee), filled({ problem }));
  }
  assert.deepEqual(
    paymentFromMessage(TO_CBE, accepting("telebirr")),
    filled({ problem: "method_not_accepted", method: "cbe" }),
  );
});

test("CBE's own success screen, its plain token and Zemen's link fill the form", () => {
  const payee = (cbe) => ({ acceptedMethods: ["cbe", "other_bank"], receivingAccounts: { cbe } });
  const screen =
    "ETB 4,500.00 debited from SAMPLE PAYER for SAMPLE ORGANIZER-ETB-7731 on 05-Jan-2027 with transaction ID: FT27005H3K8D.";
  assert.deepEqual(
    ["1000000007731", "1000000001111"].map(
      (own) => paymentFromMessage(screen, payee(own)).toOtherAccount,
    ),
    [false, true],
  );
  for (const [text, reference] of [
    [screen, "FT27005H3K8D"],
    ["fHCxSample0002aBcD", "fHCxSample0002aBcD"],
    ["https://mbreciept.cbe.com.et/fHCxSample0002aBcD", "fHCxSample0002aBcD"],
    ["https://share.zemenbank.com/ft/10204410133IBET270050021/pdf", "133IBET270050021"],
  ]) {
    assert.equal(paymentFromMessage(text, payee()).reference, reference, text);
  }
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { METHODS } from "../methods.js";
import { normalizeReference, referenceLooksRight } from "./references.js";

const TOKEN = "v2-lwHtpcmi6lcpcGt2HSCx";
const SPELLINGS = [
  ["cbe", " ft26083 dvclv ", "FT26083DVCLV"],
  ["cbe", "\u200eFT26083\u00a0DVCLV\u200b.", "FT26083DVCLV"],
  ["cbe", "FT26083DVCLV46661136", "FT26083DVCLV"],
  ["cbe", "FT26083DVCLV&46661136", "FT26083DVCLV"],
  ["cbe", "https://apps.cbe.com.et:100/?id=FT26083DVCLV46661136", "FT26083DVCLV"],
  ["cbe", "https://apps.cbe.com.et:100/BranchReceipt/FT26083DVCLV&46661136", "FT26083DVCLV"],
  ["cbe", `https://mbreciept.cbe.com.et/${TOKEN}  for feedback`, TOKEN],
  ["cbe", "V2-lwHtpcmi6 lcpcGt2HSCx", TOKEN],
  ["cbe", "https://mbreciept.cbe.com.et/fHCxSample0002aBcD", "fHCxSample0002aBcD"],
  ["cbe", "https://mbreceipt.cbe.com.et/fHCxSample0002aBcD  for feedback", "fHCxSample0002aBcD"],
  ["cbe", " fHCxSample 0002aBcD.", "fHCxSample0002aBcD"],
  ["cbe", "Ft26083dvClv46661136", "FT26083DVCLV"],
  ["other_bank", "https://share.zemenbank.com/ft/10204410133IBET270050021/pdf", "133IBET270050021"],
  ["other_bank", "https://share.zemenbank.com/rt/10204410133IBET270050021/pdf", "133IBET270050021"],
  ["telebirr", "https://transactioninfo.ethiotelecom.et/receipt/DLS7CKG7T3.", "DLS7CKG7T3"],
  ["telebirr", "transactioninfo.ethiotelecom.et/receipt/DLS7C\nKG7T3", "DLS7CKG7T3"],
  ["cbe_birr", "https://cbepay1.cbe.com.et/aureceipt?TID=DLQ6Z87LUKU&PH=2519", "DLQ6Z87LUKU"],
  ["mpesa", "https://m-pesabusiness.safaricom.et/receipt/UL93FWC2NS", "UL93FWC2NS"],
  ["awash", "https://awashpay.awashbank.com:8225/-2KLFBN29CI-RLBNM5.", "261221114531538"],
  ["awash", "-2klfbn29ci-rlbnm5", "261221114531538"],
  ["dashen", "https://receipt.dashensuperapp.com/receipt/033WDTS2635100QX", "033WDTS2635100QX"],
  ["abyssinia", "https://cs.bankofabyssinia.com/slip/?trx=FT263631MNXS15919", "FT263631MNXS"],
  ["abyssinia", "https://cs.bankofabyssinia.com/cs/?trx=DFT263631MNXS", "FT263631MNXS"],
];

test("every spelling of a reference becomes the same one, in the provider's shape", () => {
  for (const [method, typed, reference] of SPELLINGS) {
    assert.equal(normalizeReference(method, typed), reference, typed);
    assert.ok(referenceLooksRight(method, reference), reference);
  }
});

test("an odd reference is kept, and only fails the hint", () => {
  assert.equal(normalizeReference("cbe", "slip 12/a"), "SLIP12/A");
  assert.equal(normalizeReference("cbe", "FT26083DVCLV1"), "FT26083DVCLV1");
  assert.equal(normalizeReference("cash", undefined), "");
  assert.equal(referenceLooksRight("cbe", "SLIP12/A"), false);
  assert.equal(referenceLooksRight("other_bank", "SLIP12/A"), true);
});

test("normalising twice is the same as once", () => {
  const piece = fc.oneof(
    fc.constantFrom(...SPELLINGS.map(([, typed]) => typed), " ", ".", "ß", "\u0301", "v2-"),
    fc.string({ unit: "binary", maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...METHODS), fc.array(piece, { maxLength: 4 }), (method, parts) => {
      const once = normalizeReference(method, parts.join(""));
      assert.equal(normalizeReference(method, once), once);
      assert.doesNotMatch(once, /\s/);
    }),
    { seed: 2019, numRuns: 2000 },
  );
});

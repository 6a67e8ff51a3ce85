import assert from "node:assert/strict";
import { test } from "node:test";
import { accountLooksRight, plainAccount } from "./methods.js";

test("an account is judged by its digits, however it is spaced", () => {
  const cases = [
    ["telebirr", "0911 00 00 01", true],
    ["telebirr", "091100000", false],
    ["mpesa", "+251-700-000001", true],
    ["cbe", "1000 0003 48052", true],
    ["cbe", "1000 1234", false],
    ["cbe", "abcdefghijklm", false],
    ["abyssinia", "12345678", true],
    ["other_bank", "Sample Bank 123", true],
  ];
  for (const [method, text, expected] of cases)
    assert.equal(accountLooksRight(method, text), expected, text);
});

test("a number is copied without its spaces, and a bank's name with them", () => {
  assert.equal(plainAccount(" 1000 0003-48052"), "1000000348052");
  assert.equal(plainAccount("Sample Bank 12 34"), "Sample Bank 12 34");
});

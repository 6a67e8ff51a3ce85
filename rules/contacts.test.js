import assert from "node:assert/strict";
import { test } from "node:test";
import { parseCallablePhone, parseCode, parseContact, parsePhone } from "./index.js";

test("every way to write a mobile number is one identity", () => {
  const spellings = [
    "0911 00 00 01",
    "911000001",
    "+251-911-000001",
    "+2510911000001",
    "00251911000001",
    "251 (0)91 100 0001",
    "\u202a+251 91 100 0001\u202c",
    "\u200e0911\u00a0000\u2011001",
  ];
  for (const typed of spellings) assert.equal(parsePhone(typed), "+251911000001", typed);
});

test("landlines, foreign numbers and slips are not mobile numbers", () => {
  for (const typed of ["0111234567", "+254711000001", "091100000", "09110000012", "", "abc"]) {
    assert.equal(parsePhone(typed), null, typed);
  }
});

test("a delivery phone has 9 to 13 digits", () => {
  assert.equal(parseCallablePhone("011 123 4567"), "0111234567");
  assert.equal(parseCallablePhone("1234567890123"), "1234567890123");
  assert.equal(parseCallablePhone("12345678"), null);
  assert.equal(parseCallablePhone("12345678901234"), null);
});

test("an e-mail address is one account in any case and spacing", () => {
  assert.equal(parseContact(" Abel@Example.org "), "abel@example.org");
  assert.equal(parseContact("mailto:abel@example.org"), "abel@example.org");
});

test("text that would add a recipient or a header is no address", () => {
  for (const typed of [
    "a@example.org, b@example.org",
    "a@example.org\nBcc: b@example.org",
    "a@example",
  ]) {
    assert.equal(parseContact(typed), null, typed);
  }
});

test("a pasted code keeps its leading zero", () => {
  assert.equal(parseCode("012 345"), "012345");
  assert.equal(parseCode("12345"), null);
});

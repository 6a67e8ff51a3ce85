import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";
import { lineField, listField, textField } from "./schemas/fields.js";
import { validate } from "./schemas/validate.js";
import { cleanText, plainLine } from "./text.js";

test("no long run of accents reaches the normaliser, whose time would grow with its square", (t) => {
  const normalize = t.mock.method(String.prototype, "normalize");
  for (const pair of ["\u0301\u0316", "\u0301\u200b\u0316", "\u0301\uff9e", "\u0301\u200d\u0316"]) {
    for (const read of [cleanText, plainLine]) read(`a${pair.repeat(5000)}`);
  }
  assert.ok(normalize.mock.callCount() >= 8);
  for (const call of normalize.mock.calls) assert.doesNotMatch(call.this, /[\p{M}\uff9e]{31}/u);
});

test("real accents, Ethiopic marks and emoji are kept", () => {
  assert.equal(cleanText("Vie\u0323\u0302t አለ\u135f 👨‍👩‍👧 ❤️"), "Việt አለ\u135f 👨‍👩‍👧 ❤️");
});

test("text that is far too long is refused before it is cleaned, and padding is not", (t) => {
  const normalize = t.mock.method(String.prototype, "normalize");
  for (const field of [lineField(1, 40), textField(1, 5000)])
    assert.equal(validate(field, "\u0301\u0316".repeat(50_000)).fields.body.code, "too_long");
  assert.equal(normalize.mock.callCount(), 0);
  const padded = `${" \n".repeat(200)}${"🐂\u200e".repeat(40)}`;
  assert.equal(validate(lineField(1, 40), padded).value, "🐂".repeat(40));
});

test("a list that is too long is refused before its items are read", (t) => {
  const read = t.mock.fn(() => true);
  const list = listField(v.custom(read), 1, 3);
  assert.equal(validate(list, [1, 2, 3, 4]).fields.body.code, "too_many");
  assert.equal(read.mock.callCount(), 0);
});

import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { matchInbox } from "./match.js";

const inboxes = readFileSync(new URL("samples/inboxes.jsonl", import.meta.url), "utf8")
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

const JOINS = { "blank lines": "\n\n", "single newlines": "\n", spaces: " " };

for (const [name, gap] of Object.entries(JOINS)) {
  test(`in whole inboxes joined by ${name}, members' own transfers are sure and no other is`, () => {
    for (const { owesCents, members, messages } of inboxes) {
      const { transfers } = matchInbox(messages.map(({ text }) => text).join(gap), {
        members: members.map((id) => ({ id, name: id, remainingCents: owesCents })),
        contributions: [],
        since: "2027-01-02T06:00:00Z",
      });
      assert.deepEqual(
        transfers.map((t) => [t.verdict === "sure" ? t.membershipId : null, t.amountCents]),
        messages.flatMap(({ from, amountCents }) => (amountCents ? [[from, amountCents]] : [])),
      );
    }
  });
}

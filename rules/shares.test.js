import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  MAX_CENTS,
  MAX_WEIGHT,
  allocateMeat,
  roundingSurplus,
  settlementCharges,
  sharePrice,
  sharesProblem,
  splitByLargestRemainder,
  sum,
} from "./index.js";

const options = { seed: 3, numRuns: 3000 };
const shareLists = fc
  .array(fc.integer({ min: 1, max: 6 }), { minLength: 2, maxLength: 40 })
  .filter((shares) => sum(shares) <= 40);

test("30,000 birr over 7 shares is 4,285.72 each", () => {
  assert.equal(sharePrice(3_000_000, 7), 428_572);
  assert.equal(roundingSurplus(3_000_000, 7), 4);
});

test("the share price is the least that covers the target, for 2 to 40 shares", () => {
  const property = fc.property(fc.integer({ min: 1, max: MAX_CENTS }), (target) => {
    for (let count = 2; count <= 40; count += 1) {
      assert.equal(
        BigInt(sharePrice(target, count)),
        (BigInt(target) + BigInt(count - 1)) / BigInt(count),
      );
      assert.ok(roundingSurplus(target, count) >= 0 && roundingSurplus(target, count) < count);
    }
  });
  fc.assert(property, options);
});

test("a member holds at most half, rounded down, of what is left", () => {
  assert.deepEqual(sharesProblem({ shareCount: 10, sharesTaken: 0 }, 6), {
    code: "over_share_cap",
    params: { max: 5 },
  });
  assert.equal(sharesProblem({ shareCount: 7, sharesTaken: 0 }, 4).params.max, 3);
  assert.equal(sharesProblem({ shareCount: 10, sharesTaken: 8 }, 3).code, "not_enough_shares");
  assert.equal(sharesProblem({ shareCount: 10, sharesTaken: 8 }, 3, 1), null);
  assert.equal(sharesProblem({ shareCount: 10, sharesTaken: 10 }, 1).code, "group_full");
});

test("the rounding remainder goes to the organizer, or is left over", () => {
  const allocate = (organizer) =>
    allocateMeat({ meat: 10_000, shareCount: 3, shares: [1, 1, 1], remainderTo: organizer });
  assert.deepEqual(allocate(2), { weights: [3333, 3333, 3334], remainder: 1, leftover: 0 });
  assert.deepEqual(allocate(-1), { weights: [3333, 3333, 3333], remainder: 0, leftover: 1 });
});

test("193.2 kg over 12 shares is 16.10, where floats give 16.09", () => {
  const { weights } = allocateMeat({
    meat: 19_320,
    shareCount: 12,
    shares: Array(12).fill(1),
    remainderTo: -1,
  });
  assert.deepEqual(weights, Array(12).fill(1610));
});

test("allocations follow the formula and use all the meat", () => {
  const meats = fc.integer({ min: 1, max: MAX_WEIGHT });
  const property = fc.property(
    meats,
    shareLists,
    fc.integer({ min: -1, max: 5 }),
    (meat, shares, organizer) => {
      const shareCount = sum(shares);
      const { weights, remainder, leftover } = allocateMeat({
        meat,
        shareCount,
        shares,
        remainderTo: organizer < shares.length ? organizer : -1,
      });
      assert.equal(sum(weights) + leftover, meat);
      shares.forEach((count, index) => {
        const floor = Number((BigInt(meat) * BigInt(count)) / BigInt(shareCount));
        assert.equal(weights[index], floor + (index === organizer ? remainder : 0));
      });
    },
  );
  fc.assert(property, options);
});

test("a split adds up exactly, and each part is within a santim of its share", () => {
  const property = fc.property(
    fc.integer({ min: -MAX_CENTS, max: MAX_CENTS }),
    shareLists,
    (total, shares) => {
      const parts = splitByLargestRemainder(total, shares);
      assert.equal(sum(parts), total);
      parts.forEach((part, index) =>
        assert.ok(Math.abs(part - (total * shares[index]) / sum(shares)) < 1),
      );
    },
  );
  fc.assert(property, options);
});

test("the odd santim of a settlement falls to the earlier member", () => {
  const group = { shareCount: 3, sharePriceCents: 1000, costs: [{ amountCents: 50 }] };
  assert.deepEqual(
    settlementCharges({ ...group, actualPriceCents: 3050 }, [1, 1, 1]),
    [34, 33, 33],
  );
  assert.deepEqual(
    settlementCharges({ ...group, actualPriceCents: 2850 }, [1, 1, 1]),
    [-34, -33, -33],
  );
});

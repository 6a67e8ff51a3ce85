import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { readGroup } from "../groups/lock.js";
import { membersOf } from "../groups/store.js";
import { memberBalance } from "../groups/views.js";
import { Refusal } from "../http/refusal.js";
import { createGroup } from "../organizing/create.js";
import { assertBooksBalance } from "../testing/books.js";
import { MoneyModel } from "../testing/money-model.js";
import { STEPS } from "../testing/money-steps.js";
import { ROOMY_LIMITS } from "../testing/server.js";
import { useServer } from "../testing/suite.js";

const SEQUENCES = process.env.TEST_DATABASE_URL ? 300 : 1000;
const server = useServer({ limits: ROOMY_LIMITS });

const WEIGHTS = {
  join: 5,
  pay: 4,
  confirm: 5,
  record: 3,
  refund: 3,
  move: 5,
  voidMove: 3,
  settle: 4,
  expect: 2,
  passOn: 2,
  withdraw: 3,
  reverse: 3,
};
const step = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  fc.nat(2),
  fc.nat(2000),
);

// A sequence starts with the first part of a straight run to a handover, so late stages are reached.
// Its second member, a name, pays twice over.
const STRAIGHT_RUN = [
  ...["join", "pay", "confirm"].map((name) => [name, 0, 0]),
  ["addNamed", 1, 0],
  ["record", 1, 7],
  ...["join", "pay", "confirm"].map((name) => [name, 2, 0]),
  ["expect", 0, 1001],
  ["move", 0, 3],
  ["settle", 0, 1500],
  ["serve", 0, 1],
];
const sequence = fc.record({
  shareCount: fc.constantFrom(3, 3, 4),
  deliveryFeeCents: fc.constantFrom(0, 250),
  lead: fc.constantFrom(0, 3, 6, 8, 8, 9, 10, 11, 12),
  steps: fc.array(step, { minLength: 4, maxLength: 14, size: "max" }),
});

const outcome = (run) =>
  run().then(
    (result) => ({ result, allowed: true }),
    (error) => (error instanceof Refusal ? { allowed: false } : Promise.reject(error)),
  );

async function compare(ctx, groupId, model) {
  const group = await readGroup(ctx, groupId);
  const members = await membersOf(ctx.db, groupId);
  assert.equal(group.status, model.status);
  assert.deepEqual(
    members.map(({ id }) => id),
    model.members.map(({ id }) => id),
  );
  model.members.forEach((expected, index) => {
    assert.deepEqual(memberBalance(group, members[index]), model.balance(expected));
    if (model.status !== "cancelled")
      assert.equal(members[index].status === "paid", model.isPaid(expected));
    if (members[index].status === "refunded")
      assert.equal(model.balance(expected).refundDueCents, 0);
  });
}

test(`the books balance after every step of ${SEQUENCES} random sequences, each step retried`, async () => {
  const people = [];
  while (people.length < 4) {
    const client = await server.signIn();
    const ctx = { db: server.db, limits: ROOMY_LIMITS, now: server.clock.now() };
    people.push({ ...ctx, userId: client.user.id, client });
  }
  const [organizer] = people;
  const applied = new Set();

  const property = fc.asyncProperty(sequence, async ({ lead, steps, ...terms }) => {
    const group = await createGroup(
      organizer,
      server.groupTerms({ ...terms, targetPriceCents: 10_001 }),
    );
    const model = new MoneyModel(group);
    for (const [index, [name, who, dice]] of [...STRAIGHT_RUN.slice(0, lead), ...steps].entries()) {
      const [person, member] = [people[who], model.members[who]];
      const self = people.find(({ userId }) => userId === member?.userId) ?? organizer;
      const rejoins = name === "join" && model.members.some((one) => one.userId === person.userId);
      const planned = STEPS[name]({ model, group, people, organizer, person, member, self, dice });
      if (!planned) continue;
      const first = await outcome(planned.run);
      assert.equal(
        first.allowed,
        planned.allowed,
        `${name} was ${first.allowed ? "allowed" : "refused"}`,
      );
      const random = index >= lead;
      if (random)
        assert.equal((await outcome(planned.run)).allowed, planned.allowed, `${name}, retried`);
      if (planned.allowed) {
        applied.add(`${rejoins ? "rejoin" : name} while ${model.status}`);
        planned.apply(first.result);
        model.refresh();
      }
      if (!random) continue;
      await compare(organizer, group.id, model);
      await assertBooksBalance(server.db, group.id);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: SEQUENCES });

  for (const path of [
    "reverse while funded",
    "refund while purchased",
    "refund while cancelled",
    "rejoin while open",
    "addNamed while open",
    "passOn while funded",
    "record while purchased",
    "move while open",
    "move while funded",
    "voidMove while funded",
    "expect while funded",
    "settle while completed",
  ]) {
    assert.ok(applied.has(path), `no sequence reached: ${path}`);
  }
});

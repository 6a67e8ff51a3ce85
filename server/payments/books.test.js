import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { command } from "../db/command.js";
import { lockGroup, readGroup } from "../groups/lock.js";
import { joinGroup } from "../members/joining.js";
import { withdraw } from "../members/leaving.js";
import { cancelGroup } from "../organizing/cancel.js";
import { correctFigures } from "../organizing/figures.js";
import { advanceGroup } from "../organizing/progress.js";
import { membersOf } from "../groups/store.js";
import { createGroup } from "../organizing/terms.js";
import { memberBalance } from "../groups/views.js";
import { Refusal } from "../http/refusal.js";
import { assertBooksBalance } from "../testing/books.js";
import { MoneyModel } from "../testing/money-model.js";
import { ROOMY_LIMITS } from "../testing/server.js";
import { useServer } from "../testing/suite.js";
import { resubmitContribution, retractContribution, submitContribution } from "./reports.js";
import { confirmContribution, rejectContribution, reverseContribution } from "./decisions.js";
import { recordRefund, voidRefund } from "./refunds.js";

const SEQUENCES = process.env.TEST_DATABASE_URL ? 300 : 2000;
const REASON = { reason: "Sample reason" };
const server = useServer({ limits: ROOMY_LIMITS });

const pick = (items, dice) => items[dice % items.length];
const transfer = (member, amountCents) => {
  const id = randomUUID();
  return { id, membershipId: member.id, amountCents, method: "telebirr", reference: id };
};
/** Mostly the exact amount, so that groups get funded; otherwise short, over or tiny. */
const around = (cents, dice) =>
  Math.max(1, pick([cents, cents, cents, cents - 1, cents + 777, cents >> 1, 1], dice));

// Each step gives `allowed` by the model, `run` for the real command, and `apply` for the model.
// It gives nothing when there is nothing to act on.
const onClaim = (step) => (scene) => {
  const claim = pick(scene.member?.claims.toReversed().slice(0, 2) ?? [], scene.dice);
  return claim && step({ ...scene, claim, seen: { ...REASON, version: claim.version } });
};
const onMember = (step) => (scene) => scene.member && step(scene);

const STEPS = {
  join({ model, member, group, self, dice }) {
    const body = {
      id: randomUUID(),
      shares: pick([1, 1, 2], dice),
      collection: pick(["pickup", "delivery"], dice >> 2),
    };
    return {
      allowed: model.mayJoin(member, body.shares),
      run: () =>
        joinGroup(self, group.id, { ...body, agreementVersionHash: group.agreementVersionHash }),
      apply: (id) => model.join(member, { ...body, id, userId: self.userId }),
    };
  },
  pay: onMember(({ model, member, self, dice }) => {
    const body = transfer(member, around(model.balance(member).remainingCents, dice));
    return {
      allowed: true,
      run: () => submitContribution(self, body),
      apply: () =>
        member.claims.push({
          id: body.id,
          amount: body.amountCents,
          status: "pending",
          version: 1,
        }),
    };
  }),
  confirm: onClaim(({ claim, organizer, dice }) => {
    const received = around(claim.amount, dice >> 1);
    return {
      allowed:
        claim.status === "pending" || (claim.status === "confirmed" && claim.received === received),
      run: () =>
        confirmContribution(organizer, claim.id, {
          receivedCents: received,
          version: claim.version,
        }),
      apply: () => Object.assign(claim, { status: "confirmed", received, decided: true }),
    };
  }),
  reject: onClaim(({ claim, organizer, seen }) => ({
    allowed: claim.status === "pending" || (claim.status === "rejected" && Boolean(claim.decided)),
    run: () => rejectContribution(organizer, claim.id, seen),
    apply: () => Object.assign(claim, { status: "rejected", decided: true }),
  })),
  reverse: onClaim(({ claim, organizer, seen }) => ({
    allowed: claim.status === "confirmed" || Boolean(claim.reversed),
    run: () => reverseContribution(organizer, claim.id, seen),
    apply: () => Object.assign(claim, { status: "rejected", reversed: true }),
  })),
  resubmit: onClaim(({ claim, self }) => {
    const corrected = { amount: claim.amount + 1, version: claim.version + 1 };
    return {
      allowed: claim.status !== "confirmed" && !claim.retracted,
      run: () => resubmitContribution(self, claim.id, { amountCents: corrected.amount }),
      apply: () =>
        Object.assign(claim, corrected, { status: "pending", reversed: false, decided: false }),
    };
  }),
  retract: onClaim(({ claim, self }) => ({
    allowed: claim.status !== "confirmed",
    run: () => retractContribution(self, claim.id),
    apply: () => Object.assign(claim, { status: "rejected", retracted: true }),
  })),
  withdraw: onMember(({ model, member, self }) => ({
    allowed: member.left || model.status === "open",
    run: () => withdraw(self, member.id),
    apply: () => (member.left = true),
  })),
  refund: onMember(({ model, member, organizer, dice }) => {
    const due = model.balance(member).refundDueCents;
    const body = transfer(member, around(due, dice));
    return {
      allowed: body.amountCents <= due,
      run: () => recordRefund(organizer, body),
      apply: () => member.refunds.push({ id: body.id, amount: body.amountCents }),
    };
  }),
  void: onMember(({ member, organizer, dice }) => {
    const refund = pick(member.refunds, dice);
    return (
      refund && {
        allowed: true,
        run: () => voidRefund(organizer, refund.id, REASON),
        apply: () => (refund.voided = true),
      }
    );
  }),
  cancel: ({ model, group, organizer }) => ({
    allowed: true,
    run: () => cancelGroup(organizer, group.id, REASON),
    apply: () => (model.status = "cancelled"),
  }),
  settle({ model, group, organizer, dice }) {
    const figures = {
      actualPriceCents: 9000 + dice,
      liveWeightKg: 300,
      costs: [{ label: "Butcher", amountCents: 501 }],
    };
    const correct = async (tx) => correctFigures(tx, await lockGroup(tx, group.id), figures);
    const first = model.status !== "purchased";
    return {
      allowed: model.status === "funded" || !first,
      run: () =>
        first
          ? advanceGroup(organizer, group.id, { to: "purchased", ...figures })
          : command(organizer, correct),
      apply: () =>
        Object.assign(model, { status: "purchased", spent: figures.actualPriceCents + 501 }),
    };
  },
};

const WEIGHTS = { join: 4, pay: 4, confirm: 5, refund: 4, settle: 3, withdraw: 2, reverse: 2 };
const step = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
  fc.nat(2),
  fc.nat(2000),
);

// A sequence starts with the first part of a straight run to Funded, so late stages are reached.
const STRAIGHT_RUN = [0, 1, 2].flatMap((who) =>
  ["join", "pay", "confirm"].map((name) => [name, who, 0]),
);
const sequence = fc.record({
  shareCount: fc.constantFrom(3, 3, 4),
  deliveryFeeCents: fc.constantFrom(0, 250),
  lead: fc.constantFrom(0, 3, 7, 9, 9),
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
  while (people.length < 3)
    people.push({
      db: server.db,
      limits: ROOMY_LIMITS,
      now: server.clock.now(),
      userId: (await server.signIn()).user.id,
    });
  const [organizer] = people;
  const applied = new Set();

  const property = fc.asyncProperty(sequence, async ({ lead, steps, ...terms }) => {
    const group = await createGroup(
      organizer,
      server.groupTerms({ ...terms, targetPriceCents: 10_001 }),
    );
    const model = new MoneyModel(group);
    for (const [index, [name, who, dice]] of [...STRAIGHT_RUN.slice(0, lead), ...steps].entries()) {
      const self = people[who];
      const member = model.members.find(({ userId }) => userId === self.userId);
      const planned = STEPS[name]({ model, group, member, self, organizer, dice });
      if (!planned) continue;
      const first = await outcome(planned.run);
      assert.equal(
        first.allowed,
        planned.allowed,
        `${name} was ${first.allowed ? "allowed" : "refused"}`,
      );
      assert.equal((await outcome(planned.run)).allowed, planned.allowed, `${name}, retried`);
      if (planned.allowed) {
        applied.add(`${name === "join" && member ? "rejoin" : name} while ${model.status}`);
        planned.apply(first.result);
        model.refresh();
      }
      await compare(organizer, group.id, model);
      if (index >= lead) await assertBooksBalance(server.db, group.id);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: SEQUENCES });

  for (const path of [
    "reverse while funded",
    "refund while purchased",
    "refund while cancelled",
    "rejoin while open",
  ]) {
    assert.ok(applied.has(path), `no sequence reached: ${path}`);
  }
});

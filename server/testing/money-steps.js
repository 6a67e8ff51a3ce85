import { randomUUID } from "node:crypto";
import { command } from "../db/command.js";
import { lockGroup } from "../groups/lock.js";
import { Refusal } from "../http/refusal.js";
import { joinGroup } from "../members/joining.js";
import { withdraw } from "../members/leaving.js";
import { cancelGroup } from "../organizing/cancel.js";
import { correctFigures } from "../organizing/figures.js";
import { advanceGroup } from "../organizing/progress.js";
import {
  confirmContribution,
  rejectContribution,
  reverseContribution,
} from "../payments/decisions.js";
import { moveMoney, voidMove } from "../payments/moves.js";
import { submitContribution } from "../payments/recording.js";
import { recordRefund, voidRefund } from "../payments/refunds.js";
import { resubmitContribution, retractContribution } from "../payments/reports.js";

// The steps of the random sequences that compare the real commands with the money model. A person
// is a command's context with their API `client`; `self` is whoever acts for `member`.

const REASON = { reason: "Sample reason" };

async function post({ client }, url, input) {
  const { status, body } = await client.try.post(url, input);
  if (status >= 500) throw new Error(`${url}: ${status}`);
  if (status >= 400) throw new Refusal(status, body.code);
  return body;
}

const editFigures = (organizer, group, figures) =>
  command(organizer, async (tx) => correctFigures(tx, await lockGroup(tx, group.id), figures));

const pick = (items, dice) => items[dice % items.length];
const transfer = (member, amountCents) => {
  const id = randomUUID();
  return { id, membershipId: member.id, amountCents, method: "telebirr", reference: id };
};
/** Mostly the exact amount, so that groups get funded; otherwise short, over or tiny. */
const around = (cents, dice) =>
  Math.max(1, pick([cents, cents, cents, cents - 1, cents + 777, cents >> 1, 1, 2 * cents], dice));

// Each step gives `allowed` by the model, `run` for the real command, and `apply` for the model.
// It gives nothing when there is nothing to act on.
const onPayment = (step) => (scene) => {
  const payment = pick(scene.member?.payments.toReversed().slice(0, 2) ?? [], scene.dice);
  return payment && step({ ...scene, payment, seen: { ...REASON, version: payment.version } });
};
const onMember = (step) => (scene) => scene.member && step(scene);

export const STEPS = {
  join({ model, group, person: self, dice }) {
    const member = model.members.find(({ userId }) => userId === self.userId);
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
  addNamed({ model, group, organizer, dice }) {
    const body = { id: randomUUID(), shares: 1, collection: pick(["pickup", "delivery"], dice) };
    return {
      allowed: model.mayJoin(null, 1),
      run: () => post(organizer, `/groups/${group.id}/members`, { ...body, name: "Sample Elder" }),
      apply: ({ id }) => model.join(null, { ...body, id, userId: null }),
    };
  },
  passOn: onMember(({ model, group, member, self, organizer, people, dice }) => {
    const holdsNothing = ({ userId }) => model.members.every((one) => one.userId !== userId);
    const taker = dice % 3 > 0 && people.slice(1).findLast(holdsNothing);
    const { agreementVersionHash } = group;
    let offer;
    return {
      allowed: !member.left && !member.served && model.status !== "cancelled",
      async run() {
        const { token } = (offer ??= await post(self, `/memberships/${member.id}/offer`));
        const body = { token, agreementVersionHash, ...(!taker && { name: "Sample Heir" }) };
        await post(taker || organizer, `/memberships/${member.id}/take`, body);
      },
      apply() {
        member.userId = taker ? taker.userId : null;
        for (const payment of member.payments) payment.earlier = true;
      },
    };
  }),
  record: onMember(({ model, member, organizer, dice }) => {
    if (member.userId === organizer.userId) return null;
    const amount = around(model.balance(member).remainingCents, dice);
    const fromMessage = { reference: undefined, messageKey: randomUUID() };
    const how = pick([{ method: "cash" }, { method: "cbe" }, fromMessage], dice >> 1);
    const body = { ...transfer(member, amount), ...how };
    const payment = { id: body.id, amount, received: amount, version: 1, decided: true };
    return {
      allowed: true,
      run: () => submitContribution(organizer, body),
      apply: () => member.payments.push({ ...payment, status: "confirmed" }),
    };
  }),
  move({ model, people, organizer, dice }) {
    const having = (figure) => (member) => model.balance(member)[figure] > 0 || dice % 5 === 0;
    const from = pick(model.members.filter(having("refundDueCents")), dice);
    const to = pick(model.members.filter(having("remainingCents")), dice >> 1);
    if (!from || !to) return null;
    const mover = (dice & 4 && people.find(({ userId }) => userId === from.userId)) || organizer;
    const most = Math.min(model.balance(from).refundDueCents, model.balance(to).remainingCents);
    const body = { id: randomUUID(), toMembershipId: to.id, amountCents: around(most, dice >> 3) };
    return {
      allowed: model.mayMove(from, to, body.amountCents, mover.userId),
      run: () => moveMoney(mover, from.id, body),
      apply: () => model.moves.push({ id: body.id, from, to, amount: body.amountCents }),
    };
  },
  voidMove({ model, organizer, dice }) {
    const move = pick(model.moves, dice);
    return (
      move && {
        allowed: true,
        run: () => voidMove(organizer, move.id, REASON),
        apply: () => (move.voided = true),
      }
    );
  },
  pay: onMember(({ model, member, self, dice }) => {
    if (member.userId === null) return null;
    const body = transfer(member, around(model.balance(member).remainingCents, dice));
    return {
      allowed: true,
      run: () => submitContribution(self, body),
      apply: () =>
        member.payments.push({
          id: body.id,
          amount: body.amountCents,
          status: "pending",
          version: 1,
        }),
    };
  }),
  confirm: onPayment(({ payment, organizer, dice }) => {
    const received = around(payment.amount, dice >> 1);
    return {
      allowed:
        payment.status === "pending" ||
        (payment.status === "confirmed" && payment.received === received),
      run: () =>
        confirmContribution(organizer, payment.id, {
          receivedCents: received,
          version: payment.version,
        }),
      apply: () => Object.assign(payment, { status: "confirmed", received, decided: true }),
    };
  }),
  reject: onPayment(({ payment, organizer, seen }) => ({
    allowed:
      payment.status === "pending" || (payment.status === "rejected" && Boolean(payment.decided)),
    run: () => rejectContribution(organizer, payment.id, seen),
    apply: () => Object.assign(payment, { status: "rejected", decided: true }),
  })),
  reverse: onPayment(({ payment, organizer, seen }) => ({
    allowed: payment.status === "confirmed" || Boolean(payment.reversed),
    run: () => reverseContribution(organizer, payment.id, seen),
    apply: () => Object.assign(payment, { status: "rejected", reversed: true }),
  })),
  resubmit: onPayment(({ payment, self }) => {
    const corrected = { amount: payment.amount + 1, version: payment.version + 1 };
    return {
      allowed: payment.status !== "confirmed" && !payment.retracted && !payment.earlier,
      run: () => resubmitContribution(self, payment.id, { amountCents: corrected.amount }),
      apply: () =>
        Object.assign(payment, corrected, { status: "pending", reversed: false, decided: false }),
    };
  }),
  retract: onPayment(({ payment, self }) => ({
    allowed: payment.status !== "confirmed" && !payment.earlier,
    run: () => retractContribution(self, payment.id),
    apply: () => Object.assign(payment, { status: "rejected", retracted: true }),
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
    allowed: model.status !== "ready" && model.status !== "completed",
    run: () => cancelGroup(organizer, group.id, REASON),
    apply: () => (model.status = "cancelled"),
  }),
  expect({ model, group, organizer, dice }) {
    const expectedPriceCents = dice % 7 === 6 ? null : 9700 + dice;
    return {
      allowed: model.status === "funded" || expectedPriceCents === model.expected,
      run: () => editFigures(organizer, group, { expectedPriceCents }),
      apply: () => (model.expected = expectedPriceCents),
    };
  },
  /** The purchase, and from then on its correction: after a handover, a late bill. */
  settle({ model, group, organizer, dice }) {
    const [price, cost, hide] = [9000 + dice, 501 + (dice % 3), pick([0, 333], dice >> 1)];
    const figures = {
      actualPriceCents: price,
      liveWeightKg: 300,
      costs: [{ label: "Butcher", amountCents: cost }],
      income: hide ? [{ label: "Hide", amountCents: hide }] : [],
    };
    const bought = ["purchased", "ready", "completed"].includes(model.status);
    return {
      allowed: bought || model.status === "funded",
      run: () =>
        bought
          ? editFigures(organizer, group, figures)
          : advanceGroup(organizer, group.id, { to: "purchased", ...figures }),
      apply() {
        model.spent = price + cost - hide;
        if (!bought) model.status = "purchased";
      },
    };
  },
  /** Butchers, and hands over to one member or to all. */
  serve({ model, group, organizer, dice }) {
    if (model.status !== "purchased") return null;
    const served = dice % 2 ? model.active : model.active.slice(0, 1);
    return {
      allowed: true,
      async run() {
        await post(organizer, `/groups/${group.id}/advance`, { to: "butchered", meatKg: 100 });
        await post(organizer, `/groups/${group.id}/advance`, { to: "ready" });
        for (const { id } of served)
          await post(organizer, `/memberships/${id}/handover`, { collectedBy: "Sample Son" });
      },
      apply() {
        for (const member of served) member.served = true;
        model.status = served.length === model.active.length ? "completed" : "ready";
      },
    };
  },
};

// The rules of money, written a second time as plainly as possible and with no stored sums, for
// the real commands to be compared with. Each step says whether it is allowed, and applies itself.

const total = (rows, pick) => rows.reduce((sum, row) => sum + pick(row), 0);

export class MoneyModel {
  status = "open";
  /** The price and the costs, less the income. */
  spent = null;
  expected = null;
  moves = [];
  /** In joining order. */
  members = [];

  constructor({ shareCount, sharePriceCents, deliveryFeeCents }) {
    Object.assign(this, { shareCount, price: sharePriceCents, fee: deliveryFeeCents });
  }

  get active() {
    return this.members.filter((member) => !member.left);
  }

  paid(member) {
    const confirmed = member.payments.filter((payment) => payment.status === "confirmed");
    const refunds = member.refunds.filter((refund) => !refund.voided);
    const moves = this.moves.filter((move) => !move.voided);
    const moved = (side) => total(moves, (move) => (move[side] === member ? move.amount : 0));
    return (
      total(confirmed, (payment) => payment.received) -
      total(refunds, (refund) => refund.amount) +
      moved("to") -
      moved("from")
    );
  }

  base(member) {
    return member.shares * this.price + (member.collection === "pickup" ? 0 : this.fee);
  }

  /** Hands the difference out by shares, and then the odd santim one at a time. */
  settlement(member) {
    const pooled = this.shareCount * this.price;
    const asked = this.status === "funded" && this.expected > pooled ? this.expected : pooled;
    const gap = (this.spent ?? asked) - pooled;
    const exact = (one) => Math.abs(gap) * one.shares;
    const floor = (one) => Math.floor(exact(one) / this.shareCount);
    const queue = this.active.toSorted(
      (a, b) => (exact(b) % this.shareCount) - (exact(a) % this.shareCount),
    );
    const getsOdd = queue.indexOf(member) < Math.abs(gap) - total(queue, floor);
    return Math.sign(gap) * (floor(member) + Number(getsOdd));
  }

  balance(member) {
    const out = member.left || this.status === "cancelled";
    const owedCents = out ? 0 : this.base(member) + this.settlement(member);
    const paidCents = this.paid(member);
    return {
      owedCents,
      paidCents,
      pendingCents: total(member.payments, (payment) =>
        payment.status === "pending" ? payment.amount : 0,
      ),
      remainingCents: Math.max(0, owedCents - paidCents),
      refundDueCents: Math.max(0, paidCents - owedCents),
    };
  }

  isPaid(member) {
    return !member.left && (this.spent !== null || this.paid(member) >= this.base(member));
  }

  /** Funded follows from the records until the purchase. */
  refresh() {
    if (this.status !== "open" && this.status !== "funded") return;
    const paidShares = total(this.active, (member) => (this.isPaid(member) ? member.shares : 0));
    this.status = paidShares === this.shareCount ? "funded" : "open";
  }

  mayJoin(member, shares) {
    const taken = total(this.active, (one) => one.shares);
    const fits = shares * 2 <= this.shareCount && taken + shares <= this.shareCount;
    return this.status === "open" && fits && (!member || (member.left && this.paid(member) <= 0));
  }

  mayMove(from, to, amount, byUserId) {
    if (this.status === "cancelled" || to === from || to.left) return false;
    if (to.userId === byUserId && from.userId !== byUserId) return false;
    return amount <= this.balance(from).refundDueCents && amount <= this.balance(to).remainingCents;
  }

  join(earlier, details) {
    const member = Object.assign(earlier ?? { payments: [], refunds: [] }, details, {
      left: false,
    });
    this.members = [...this.members.filter((one) => one !== member), member];
  }
}

// The rules of money, written a second time as plainly as possible and with no stored sums, for
// the real commands to be compared with. Each step says whether it is allowed, and applies itself.

const total = (rows, pick) => rows.reduce((sum, row) => sum + pick(row), 0);

export class MoneyModel {
  status = "open";
  spent = null;
  /** In joining order. */
  members = [];

  constructor({ shareCount, sharePriceCents, deliveryFeeCents }) {
    Object.assign(this, { shareCount, price: sharePriceCents, fee: deliveryFeeCents });
  }

  get active() {
    return this.members.filter((member) => !member.left);
  }

  paid(member) {
    const confirmed = member.claims.filter((claim) => claim.status === "confirmed");
    const refunds = member.refunds.filter((refund) => !refund.voided);
    return total(confirmed, (claim) => claim.received) - total(refunds, (refund) => refund.amount);
  }

  base(member) {
    return member.shares * this.price + (member.collection === "pickup" ? 0 : this.fee);
  }

  /** Hands the difference out by shares, and then the odd santim one at a time. */
  settlement(member) {
    if (this.spent === null) return 0;
    const gap = this.spent - this.shareCount * this.price;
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
      pendingCents: total(member.claims, (claim) =>
        claim.status === "pending" ? claim.amount : 0,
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

  join(earlier, details) {
    const member = Object.assign(earlier ?? { claims: [], refunds: [] }, details, { left: false });
    this.members = [...this.members.filter((one) => one !== member), member];
  }
}

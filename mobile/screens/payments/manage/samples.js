import { balanceOf, membershipCharges, totalsOf } from "@kircha/rules";

const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;

const GROUP = {
  id: "g1",
  title: "የገና ox",
  status: "open",
  shareCount: 2,
  sharesPaid: 0,
  sharePriceCents: 500_000,
  deliveryFeeCents: 0,
  closesAt: "2099-01-07T20:59:59.999Z",
  acceptedMethods: ["telebirr", "cash"],
  receivingAccountName: "Sample Abel",
  receivingAccounts: { telebirr: "0900000000" },
  settlement: null,
};

export const BEKELE = { id: uuid(11), displayName: "Sample Bekele" };
export const CHALTU = { id: uuid(12), displayName: "Sample Chaltu" };

export const claim = (n, member, more) => ({
  id: `c${n}`,
  membershipId: member.id,
  amountCents: 500_000,
  method: "telebirr",
  reference: `DL${n}QW${n}ZX4${n}`,
  createdAt: "2027-01-04T06:00:00.000Z",
  version: 1,
  status: "pending",
  receivedCents: null,
  flags: [],
  ...more,
});

export const confirmed = (n, member, cents) =>
  claim(n, member, {
    status: "confirmed",
    amountCents: cents,
    receivedCents: cents,
    decidedAt: "2027-01-04T07:00:00.000Z",
  });

/** The reply of GET /groups/:id/payments, with the balances that follow from `items`. */
export function paymentsReply(items, { group: changes, members = [BEKELE, CHALTU] } = {}) {
  const group = { ...GROUP, ...changes };
  function withBalance(given) {
    const member = {
      groupId: group.id,
      shares: 1,
      status: "joined",
      settlementCents: 0,
      requiredFeeCents: 0,
      ...given,
    };
    const own = items.filter(({ membershipId }) => membershipId === member.id);
    const totals = totalsOf(own, []);
    const charges = membershipCharges(group, member);
    return { ...member, ...totals, ...balanceOf(charges, totals), charges };
  }
  return { group, members: members.map(withBalance), refunds: [], items, nextCursor: null };
}

export const receivedMessage = (amount, reference) =>
  `You have received ETB ${amount} from Sample Payer on 04/01/2027. Your transaction number is ` +
  `${reference}. Your current balance is ETB 23,918.06.\nThank you for using telebirr`;

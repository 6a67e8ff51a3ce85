const REASON = { reason: "Sample reason" };
const SHARE = 500_000;

/** Ledgers as Abel, the organizer, reads them. Bekele and Chaltu each hold a share of 5,000 birr. */
export default async function collect(server) {
  const abel = await server.signInOperator("Sample Abel");
  const members = [await server.signIn("Sample Bekele"), await server.signIn("Sample Chaltu")];
  const [bekele] = members;
  const ledgers = {};

  async function scene(stage, options) {
    const terms = { title: "የገና ox", targetPriceCents: 2 * SHARE, ...options?.terms };
    const { group, memberships } = await server.groupAt(stage, {
      ...options,
      organizer: abel,
      members,
      shares: [1, 1],
      terms,
    });
    const report = (seat, amountCents = SHARE) =>
      server.pay(members[seat], memberships[seat], { amountCents });
    return {
      share: `/memberships/${memberships[0].id}`,
      memberships,
      report,
      pay: async (seat, amountCents) => server.confirm(abel, await report(seat, amountCents)),
      cancel: () => abel.post(`/groups/${group.id}/cancel`, REASON),
      keep: async (name) => (ledgers[name] = await abel.get(`/groups/${group.id}/payments`)),
    };
  }

  let at = await scene("open");
  const first = await at.report(0);
  await at.keep("pending");
  await bekele.post(`/contributions/${first.id}/resubmit`, { amountCents: 200_000 });
  await at.keep("edited");

  at = await scene("open");
  for (const [seat, cents] of [[0, 300_000], [0, 300_000], [1]]) {
    server.clock.advance(1000);
    await at.report(seat, cents);
  }
  await at.keep("parts");

  at = await scene("open");
  await at.pay(0);
  await at.keep("open");
  await at.pay(0, 50_000);
  await at.keep("overpaid");
  await at.pay(1, SHARE + 50_000);
  await abel.post("/refunds", server.paymentFor(at.memberships[1], { amountCents: 50_000 }));
  await at.keep("otherRefunded");

  at = await scene("funded");
  await at.keep("funded");
  await at.cancel();
  await at.keep("cancelled");
  await (await scene("purchased")).keep("purchased");

  at = await scene("open", { terms: { deliveryFeeCents: 5000 } });
  await bekele.patch(at.share, { collection: "pickup" });
  await at.pay(0);
  await at.pay(1, SHARE + 5000);
  await bekele.patch(at.share, { collection: "delivery" });
  await at.pay(0, 5000);
  await at.keep("laterFee");

  at = await scene("purchased", { purchase: { actualPriceCents: 960_000 } });
  await at.keep("surplus");
  await at.pay(0, 10_000);
  await at.keep("surplusAndOverpaid");

  for (const name of ["withdrew", "released"]) {
    at = await scene("open");
    await at.pay(0, 100);
    await (name === "withdrew"
      ? bekele.post(`${at.share}/withdraw`)
      : abel.post(`${at.share}/release`, REASON));
    await at.keep(name);
  }

  const item = await abel.post("/catalog-items", {
    category: "processed",
    name: "Sample quanta",
    unit: "kg",
    priceCents: SHARE,
  });
  const order = await bekele.post("/orders", { items: [{ itemId: item.id, qty: 1 }] });
  await server.pay(bekele, order, { amountCents: 200_000, method: "cash" });
  return { user: abel.user, ledgers, order: await abel.get(`/orders/${order.id}`) };
}

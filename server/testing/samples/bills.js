const REASON = { reason: "Not found" };

/** Selam's bills as she reads them. Unless said otherwise she holds one share of 4,285.72 birr. */
export default async function collect(server) {
  const organizer = await server.signIn("Sample Organizer");
  const selam = await server.signIn("Sample Selam");
  const bills = {};
  let serial = 0;

  async function keep(name, work) {
    const group = await server.createGroup(organizer, { shareCount: 7 });
    const share = await server.join(selam, group);
    const pay = (amountCents) =>
      server.pay(selam, share, { amountCents, reference: `EA47CKG${(serial += 1) + 100}` });
    await work?.({ group, share, pay });
    bills[name] = await selam.get(`/memberships/${share.id}`);
  }
  const decide = (verb, { id }) => organizer.post(`/contributions/${id}/${verb}`, REASON);

  await keep("unpaid");
  await keep("waiting", ({ pay }) => pay(200_000));
  await keep("allWaiting", ({ pay }) => pay(428_572));
  await keep("rejected", async ({ pay }) => decide("reject", await pay(200_000)));
  await keep("confirmed", async ({ pay }) => server.confirm(organizer, await pay(200_000)));
  await keep("cancelled", ({ group }) => organizer.post(`/groups/${group.id}/cancel`, REASON));
  await keep("newAgreement", ({ group }) =>
    organizer.patch(`/groups/${group.id}`, { agreementText: "Sample new agreement" }),
  );
  await keep("methodDropped", ({ group }) =>
    organizer.patch(`/groups/${group.id}`, { acceptedMethods: ["cbe"] }),
  );
  await keep("refundedThenReversed", async ({ share, pay }) => {
    const payment = await server.confirm(organizer, await pay(300_000));
    await selam.post(`/memberships/${share.id}/withdraw`);
    await organizer.post("/refunds", server.paymentFor(share, { amountCents: 300_000 }));
    await decide("reverse", payment);
  });
  const operator = await server.signInOperator();
  await keep("freed", async ({ pay }) =>
    operator.post(`/contributions/${(await pay(200_000)).id}/free`, { reason: "Not hers" }),
  );

  // A top-up of 1,000 on a share of 10,000, long after a rejected payment was paid again.
  const late = await server.groupAt("open", {
    organizer,
    members: [selam, "Sample Elder"],
    shares: [1, 1],
    terms: { targetPriceCents: 2_000_000 },
  });
  const [share, elders] = late.memberships;
  await decide("reject", await server.pay(selam, share));
  await server.confirm(organizer, await server.pay(selam, share));
  await server.pay(organizer, elders, { method: "cash" });
  await organizer.patch(`/groups/${late.group.id}`, { expectedPriceCents: 2_200_000 });
  bills.topUp = await selam.get(`/memberships/${share.id}`);

  const item = await operator.post("/catalog-items", {
    category: "processed",
    name: "Sample quanta",
    unit: "kg",
    priceCents: 428_572,
  });
  bills.cashOrder = await selam.post("/orders", { items: [{ itemId: item.id, qty: 1 }] });

  const { group } = await server.groupAt("purchased", {
    organizer,
    members: [selam, "Sample Elder"],
    shares: [1, 1],
    terms: { targetPriceCents: 1_000_000, deliveryFeeCents: 20_000 },
    purchase: { actualPriceCents: 950_000, income: [{ label: "Hide", amountCents: 50_000 }] },
  });
  const statement = await selam.get(`/groups/${group.id}/statement?limit=3`);
  const older = await selam.get(`/groups/${group.id}/statement?cursor=${statement.nextCursor}`);
  return { user: selam.user, bills, statement, older };
}

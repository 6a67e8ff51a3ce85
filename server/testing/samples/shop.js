/** An item in the shop as its one slot comes and fills, and an order before and after it is paid. */
export default async function collect(server) {
  const [operator, buyer] = [await server.signInOperator(), await server.signIn()];
  await operator.put("/shop", {
    acceptedMethods: ["telebirr"],
    receivingAccountName: "Sample Shop",
    receivingAccounts: { telebirr: "0900000000" },
  });
  const sell = (item) => operator.post("/catalog-items", item);
  const quanta = { category: "processed", name: "Dried meat", unit: "kg", priceCents: 240_001 };
  const { id } = await sell(quanta);
  const goat = await sell({
    category: "livestock",
    animal: "goat",
    name: "Sample goat",
    weightRange: "22–28 kg",
    unit: "head",
    priceCents: 900_000,
  });
  const item = () => buyer.get(`/catalog-items/${id}`);

  const noSlot = await item();
  const slot = await server.addSlot(operator, null, { capacity: 1 });
  const withRoom = await item();
  const placed = await buyer.post("/orders", {
    items: [{ itemId: goat.id, qty: 1 }],
    fulfilment: { kind: "pickup", slotId: slot.id },
  });
  const [full, orders] = [await item(), await buyer.get("/orders")];
  const payment = await server.confirm(operator, await server.pay(buyer, placed));
  return {
    buyer: buyer.user,
    goat,
    items: { noSlot, withRoom, full },
    placed,
    orders,
    paid: await buyer.get(`/orders/${placed.id}`),
    reference: payment.reference,
    references: await operator.get(`/references?reference=${payment.reference}`),
  };
}

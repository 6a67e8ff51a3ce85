import { DAY, addisDay, endOfAddisDay } from "#rules";

const NAMES = ["Almaz Tesfaye", "Dawit Haile", "ሔኖክ ገብረመድኅን", "Chaltu Gemechu", "ሰላም አበበ"];
const WISHES = [["ribs"], ["tenderloin", "ribs", "offal"], ["tenderloin", "leg"], ["bones"]];

async function addGroups(server, people) {
  const [organizer, member] = people;
  const size = people.length;
  const at = (stage, terms) =>
    server.groupAt(stage, {
      members: people,
      shares: people.map(() => 1),
      terms: {
        targetPriceCents: size * 1_234_567,
        closesAt: endOfAddisDay(addisDay(server.clock.now() + 7 * DAY)),
        ...terms,
      },
      purchase: { costs: [{ label: "Butcher", amountCents: 300_000 }] },
    });
  const advance = ({ group }, body) => organizer.post(`/groups/${group.id}/advance`, body);

  await at("completed", { title: "Sample Meskel sheep", animal: "sheep" });
  const funded = await at("funded", { title: "Sample Sunday goat", animal: "goat" });
  const purchased = await at("purchased", { title: "Sample Timket ox" });
  const ready = await at("purchased", { title: "Sample family ox" });
  for (const [index, person] of people.entries()) {
    const wish = { cuts: WISHES[index % WISHES.length], note: index % 2 ? "Lean, for kitfo" : "" };
    for (const { memberships } of [purchased, ready])
      await person.put(`/memberships/${memberships[index].id}/portions`, wish);
  }
  await advance(ready, { to: "butchered", meatKg: 168.41, cutBy: "pieces" });
  await advance(ready, { to: "ready" });
  ready.slot = await server.addSlot(organizer, ready.group);
  const booking = { kind: "pickup", slotId: ready.slot.id };
  await organizer.post("/fulfilments", { membershipId: ready.memberships[0].id, ...booking });

  // Everyone has paid a part and claimed another, and one member has overpaid.
  const open = await at("open", { deliveryFeeCents: 15_000 });
  for (const [index, person] of people.entries()) {
    const pay = (amountCents) => server.pay(person, open.memberships[index], { amountCents });
    await server.confirm(organizer, await pay(index === 2 ? 1_300_000 : 400_000));
    await pay(250_000);
  }
  const rejected = await server.pay(member, open.memberships[1], { amountCents: 100_000 });
  await organizer.post(`/contributions/${rejected.id}/reject`, { reason: "It has not arrived" });

  const joinable = await server.groupAt("open", {
    members: people.slice(2),
    shares: people.slice(2).map(() => 1),
    terms: { title: "Sample neighbours' ox", shareCount: size, deliveryFeeCents: 15_000 },
  });

  const named = Array.from({ length: Math.max(4, size - 1) }, (_, at) => NAMES[at % NAMES.length]);
  const office = await server.groupAt("open", {
    organizer,
    members: named.map((name) => `${name} (sample)`),
    shares: named.map(() => 1),
    terms: { title: "Sample office ox", shareCount: named.length + 1 },
  });
  Object.assign(office, await organizer.post(`/memberships/${office.memberships[1].id}/offer`));
  return { office, open, funded, purchased, ready, joinable, rejected };
}

async function addShop(server, operator, buyer) {
  await operator.put("/shop", {
    acceptedMethods: ["telebirr"],
    receivingAccountName: "Sample Shop",
    receivingAccounts: { telebirr: "0900000000" },
    pickupPoint: "Sample shop, Kera",
  });
  const sell = (item) => operator.post("/catalog-items", item);
  const ox = { name: "Sample Harar ox", animal: "ox", weightRange: "320–380 kg" };
  await sell({ ...ox, category: "livestock", unit: "head", priceCents: 11_500_000 });
  const quanta = { name: "Sample quanta", category: "processed", unit: "kg", priceCents: 320_000 };
  const item = await sell(quanta);
  const slot = await server.addSlot(operator);
  const order = await buyer.post("/orders", {
    items: [{ itemId: item.id, qty: 0.75 }],
    fulfilment: { kind: "pickup", slotId: slot.id },
  });
  await server.pay(buyer, order, { amountCents: 100_000 });
  return { item, order };
}

/** Something to show on every screen: groups of `size` members at each stage, and a shop. */
export async function buildTown(server, size) {
  const people = [];
  while (people.length < size)
    people.push(await server.signIn(`${NAMES[people.length % NAMES.length]} (sample)`));
  const [organizer, member] = people;
  const operator = await server.signInOperator();
  return {
    people,
    cast: { organizer, member, operator },
    ...(await addGroups(server, people)),
    ...(await addShop(server, operator, member)),
  };
}

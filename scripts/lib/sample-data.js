import { DAY, HOUR, addDays, addisDay, addisInstant, endOfAddisDay } from "#rules";
import { buildApp } from "../../server/app.js";
import { createScenes } from "../../server/testing/scenes.js";

const NAMES = ["Almaz", "Dawit", "ሔኖክ", "Tigist", "Chaltu", "ሰላም", "Yonas", "Meron"];
const WISHES = [
  ["tenderloin", "ribs"],
  ["tenderloin", "loin", "leg"],
  ["offal"],
  ["ribs", "tenderloin"],
  ["bones", "shoulder"],
];
const CATALOGUE = [
  ["Sample Harar ox", "ox", 11_500_000, "320–380 kg"],
  ["Sample Afar goat", "goat", 1_250_000, "24–30 kg"],
  ["Sample Menz sheep", "sheep", 1_400_000, "25–32 kg"],
  ["Sample quanta (dried beef)", null, 320_000],
  ["Sample minced beef", null, 145_000],
];
const AGREEMENT = [
  "Sample agreement.",
  "We pool the money for one animal and share its meat by shares.",
  "The app holds no money: we pay the organizer's account.",
  "A surplus or shortfall is split by shares.",
].join("\n");

const inDays = (days) => addDays(addisDay(Date.now()), days);

function window(kind, hour, capacity) {
  const start = addisInstant(inDays(1), hour);
  return { kind, capacity, start, end: new Date(Date.parse(start) + 2 * HOUR).toISOString() };
}

async function addGroups(scenes, everyone) {
  const [organizer, member, ...neighbours] = everyone;
  const group = (stage, title, animal, birr, { terms, shares = [1, 1, 1, 1], ...options } = {}) =>
    scenes.groupAt(stage, {
      members: everyone.slice(0, shares.length),
      shares,
      ...options,
      terms: {
        title: `Sample: ${title}`,
        animal,
        targetPriceCents: birr * 100,
        closesAt: endOfAddisDay(inDays(5)),
        pickupPoint: "Sample pickup point, Bole",
        slaughterAt: addisInstant(inDays(stage === "open" ? 7 : 1), 5),
        contactPhone: "0900000000",
        agreementText: AGREEMENT,
        receivingAccountName: organizer.user.displayName,
        ...terms,
      },
    });
  const advance = (scene, body) => organizer.post(`/groups/${scene.group.id}/advance`, body);

  await group("completed", "Meskel sheep", "sheep", 12_000, { meatKg: 11 });
  const cancelled = await group("funded", "goat that fell ill", "goat", 10_000);
  await organizer.post(`/groups/${cancelled.group.id}/cancel`, { reason: "The goat fell ill." });

  for (const [title, isReady] of [
    ["office ox", false],
    ["family ox", true],
  ]) {
    const purchase = {
      actualPriceCents: 9_450_000,
      costs: [{ label: "Butcher", amountCents: 300_000 }],
    };
    const scene = await group("purchased", title, "ox", 96_000, {
      shares: [2, 2, 1, 1, 1, 1, 1, 1],
      purchase,
    });
    for (const [index, cuts] of WISHES.entries())
      await everyone[index].put(`/memberships/${scene.memberships[index].id}/portions`, { cuts });
    await advance(scene, { to: "butchered", meatKg: 168.4, cutBy: "pieces" });
    const slot = await scenes.addSlot(organizer, scene.group, window("pickup", 7, 6));
    await scenes.addSlot(organizer, scene.group, window("delivery", 10, 4));
    if (!isReady) continue;
    await advance(scene, { to: "ready" });
    await member.post("/fulfilments", {
      membershipId: scene.memberships[1].id,
      kind: "pickup",
      slotId: slot.id,
    });
  }
  await group("purchased", "Timket ox", "ox", 88_000, {
    purchase: { actualPriceCents: 8_600_000 },
  });
  await group("funded", "Sunday goat", "goat", 12_500);

  const open = await group("open", "Genna ox", "ox", 100_000, {
    shares: [2, 1, 1, 1, 1, 1],
    terms: { shareCount: 10 },
  });
  const pay = (index, more) => scenes.pay(everyone[index], open.memberships[index], more);
  for (const index of [0, 2]) await scenes.confirm(organizer, await pay(index));
  await scenes.confirm(organizer, await pay(1, { amountCents: 400_000 }));
  await organizer.put(`/memberships/${open.memberships[2].id}/co-organizer`);
  const elder = await scenes.addNamed(organizer, open.group, "ወ/ሮ አስቴር (sample)");
  await scenes.pay(organizer, elder, { method: "cash", reference: undefined });
  await pay(3);
  await pay(4, { amountCents: 500_000, method: "cbe", reference: "FT27001SMPL1" });

  for (const [index, [animal, birr]] of [
    ["sheep", 14_000],
    ["ox", 120_000],
  ].entries()) {
    const closesAt = new Date(Date.now() + (index + 2) * DAY).toISOString();
    const terms = {
      shareCount: 6 + index * 6,
      closesAt,
      deliveryFeeCents: 15_000,
      receivingAccountName: neighbours[0].user.displayName,
    };
    await group("open", `neighbours' ${animal}`, animal, birr, {
      members: neighbours,
      shares: [1, 2],
      terms,
    });
  }
}

async function addShop(scenes, operator, buyer) {
  const payee = { acceptedMethods: ["telebirr"], receivingAccounts: { telebirr: "0900000000" } };
  await operator.put("/shop", {
    ...payee,
    receivingAccountName: "Sample Shop",
    pickupPoint: "Sample shop, Kera",
  });
  const items = [];
  for (const [name, animal, priceCents, weightRange] of CATALOGUE) {
    const kind = animal
      ? { category: "livestock", unit: "head" }
      : { category: "processed", unit: "kg" };
    items.push(
      await operator.post("/catalog-items", { name, animal, priceCents, weightRange, ...kind }),
    );
  }
  const slot = await scenes.addSlot(operator, null, window("pickup", 9, 20));
  await scenes.addSlot(operator, null, window("delivery", 14, 10));
  const order = await buyer.post("/orders", {
    items: [{ itemId: items[3].id, qty: 0.75 }],
    fulfilment: { kind: "pickup", slotId: slot.id },
  });
  await scenes.pay(buyer, order);
}

/** Fills an empty database with groups at every stage and a shop. Returns whom to sign in as. */
export async function addSampleData(db) {
  const codes = new Map();
  const email = async ({ contact, code }) => void codes.set(contact, code);
  const app = await buildApp({ db, senders: { email } });
  const scenes = createScenes({ app, db, codes, now: Date.now });

  const roles = ["organizer", "member"];
  const everyone = [];
  for (const [index, name] of NAMES.entries()) {
    const contact = `${roles[index] ?? `neighbour${index}`}@example.org`;
    everyone.push(await scenes.signIn(`${name} (sample)`, { contact }));
  }
  const operator = await scenes.signInOperator("Sara (sample)", {
    contact: "operator@example.org",
  });
  await addGroups(scenes, everyone);
  await addShop(scenes, operator, everyone[1]);
  await app.close();
  return [...roles, "operator"].map((role) => ({ role, contact: `${role}@example.org` }));
}

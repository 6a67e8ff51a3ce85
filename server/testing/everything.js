import { TABLES } from "../db/tables.js";
import { multipart, picture } from "./uploads.js";

/** Text that only its owner and the responsible organizer or operator may ever be sent. */
export const PRIVATE = {
  reference: "PRIVATEREF",
  reason: "A private reason",
  note: "A private note",
  wish: "A private wish",
  address: "A private address",
  phone: "+251977000077",
};
/** The groups' receiving account, which only members may be sent. */
export const ACCOUNT_NUMBER = "1000777000777";

let serial = 0;

/** One claim of each status towards an account, and a refund, all with private text. */
async function moveMoney(server, { owner, confirmer, account }) {
  const reference = () => `${PRIVATE.reference}${(serial += 1)}`;
  const claim = (amountCents) =>
    server.pay(owner, account, { amountCents, reference: reference() });
  const [pending, rejected] = [await claim(100), await claim(200)];
  await owner.post(
    `/contributions/${pending.id}/receipt`,
    ...(await multipart(await picture().jpeg().toBuffer())),
  );
  await confirmer.post(`/contributions/${rejected.id}/reject`, { reason: PRIVATE.reason });
  const confirmed = await server.confirm(confirmer, await claim(account.owedCents + 1000), {
    note: PRIVATE.note,
  });
  const refund = await confirmer.post(
    "/refunds",
    server.paymentFor(account, { amountCents: 300, reference: reference() }),
  );
  return { pending, rejected, confirmed, refund };
}

/** The people of every role. `owner` holds the records that the others try to reach. */
export async function signInCast(server) {
  const cast = { operator: await server.signInOperator() };
  for (const role of [
    "stranger",
    "fellow",
    "owner",
    "organizer",
    "rival",
    "coOrganizer",
    "formerCoOrganizer",
    "formerHolder",
  ])
    cast[role] = await server.signIn(`Sample ${role}`);
  await cast.owner.patch("/users/me", { phone: PRIVATE.phone });
  await server.createGroup(cast.rival);
  const accounts = { acceptedMethods: ["telebirr"], receivingAccounts: { telebirr: "0900000000" } };
  await cast.operator.put("/shop", { ...accounts, receivingAccountName: "Sample Shop" });
  return cast;
}

/**
 * A group at `stage` ("open", "funded" or "ready") in which the owner has one record of every kind
 * that the stage allows, on a share that they took over and now offer. `crowd` are further members.
 */
export async function furnishGroup(
  server,
  { owner, fellow, organizer, coOrganizer, formerCoOrganizer, formerHolder },
  stage,
  { crowd = [] } = {},
) {
  const members = [formerHolder, fellow, coOrganizer, formerCoOrganizer, ...crowd];
  const receivingAccounts = { telebirr: "0900000000", cbe: ACCOUNT_NUMBER };
  const { group, memberships } = await server.groupAt(stage === "open" ? stage : "funded", {
    organizer,
    members,
    shares: members.map(() => 1),
    terms: { receivingAccounts, shareCount: stage === "open" ? 40 : members.length },
  });
  const [passed, fellowMembership, coMembership, formerCoMembership] = memberships;
  const membership = await server.passOn(formerHolder, passed, owner);
  for (const { id } of [coMembership, formerCoMembership])
    await organizer.put(`/memberships/${id}/co-organizer`);
  await organizer.delete(`/memberships/${formerCoMembership.id}/co-organizer`);
  const { token } = await owner.post(`/memberships/${membership.id}/offer`);
  const money = await moveMoney(server, { owner, confirmer: organizer, account: membership });
  await owner.put(`/memberships/${membership.id}/portions`, { cuts: ["ribs"], note: PRIVATE.wish });
  const [slot, emptySlot] = [
    await server.addSlot(organizer, group, { kind: "delivery" }),
    await server.addSlot(organizer, group),
  ];
  const made = {
    group,
    membership,
    fellowMembership,
    coMembership,
    token,
    ...money,
    slot,
    emptySlot,
  };
  if (stage === "open")
    made.move = await owner.post(`/memberships/${membership.id}/move`, {
      toMembershipId: fellowMembership.id,
      amountCents: 50,
    });
  if (stage !== "ready") return made;

  const advance = (body) => organizer.post(`/groups/${group.id}/advance`, body);
  const costs = [{ label: "Butcher", amountCents: 101 }];
  await advance({ to: "purchased", actualPriceCents: 3_000_000, liveWeightKg: 300, costs });
  await advance({ to: "butchered", meatKg: 100.01, cutWeights: { ribs: 11.5 } });
  await advance({ to: "ready" });
  const booking = {
    kind: "delivery",
    slotId: slot.id,
    address: PRIVATE.address,
    phone: PRIVATE.phone,
  };
  const fulfilment = await owner.post("/fulfilments", { membershipId: membership.id, ...booking });
  const { confirmationCode } = await owner.get(`/memberships/${membership.id}/fulfilment`);
  return { ...made, booking, fulfilment, confirmationCode };
}

/** A paid order of the owner's, with one record of every kind. */
export async function furnishOrder(server, { owner, operator }) {
  const item = await operator.post("/catalog-items", {
    category: "processed",
    name: "Sample quanta",
    unit: "kg",
    priceCents: 240_000,
  });
  const [slot, emptySlot] = [
    await server.addSlot(operator, null, { kind: "delivery" }),
    await server.addSlot(operator),
  ];
  const booking = {
    kind: "delivery",
    slotId: slot.id,
    address: PRIVATE.address,
    phone: PRIVATE.phone,
  };
  const order = await owner.post("/orders", {
    items: [{ itemId: item.id, qty: 0.75 }],
    fulfilment: booking,
  });
  const money = await moveMoney(server, { owner, confirmer: operator, account: order });
  return { item, slot, emptySlot, booking, order, ...money };
}

/** Every row of every table, in a steady order. */
export async function dumpTables(db, tables = TABLES) {
  const dump = {};
  for (const table of tables) {
    const rows = await db.selectFrom(table).selectAll().execute();
    dump[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

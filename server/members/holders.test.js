import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY, HOUR, LIMITS } from "#rules";
import { assertBooksBalance } from "../testing/books.js";
import { has, noticeTypes, refused, useServer } from "../testing/suite.js";

const server = useServer();
const at = ({ id }, verb = "") => `/memberships/${id}${verb && `/${verb}`}`;
const roomy = { terms: { shareCount: 8 } };

test("named members are added in order, all or none, and a retry adds nobody", async () => {
  const { group, organizer, members } = await server.groupAt("open", roomy);
  const add = (body) => organizer.try.post(`/groups/${group.id}/members/many`, body);
  const person = (name, shares = 1) => ({ name, shares });
  await refused(
    add({ items: [person("Sample A", 3), person("Sample B", 3)] }),
    409,
    "not_enough_shares",
  );
  await refused(add({ items: [person("Sample A", 5)] }), 400, "over_share_cap");

  const body = {
    id: randomUUID(),
    items: [person("Sample Z"), person("Sample A", 2), person("Sample Z")],
  };
  await add(body);
  assert.equal((await add(body)).status, 201);
  const seen = await members[1].get(`/groups/${group.id}`);
  assert.deepEqual(
    seen.members.slice(3).map(({ displayName, shares, isNamed }) => [displayName, shares, isNamed]),
    [
      ["Sample Z", 1, true],
      ["Sample A", 2, true],
      ["Sample Z", 1, true],
    ],
  );
  await assertBooksBalance(server.db, group.id);
});

test("those who run the group act for a named member, and for no user", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", roomy);
  const elder = await server.addNamed(organizer, group, "Sample Elder", { phone: "0911 000 009" });
  const change = { name: "Sample Elder Two", shares: 2, collection: "pickup" };
  await refused(members[1].try.patch(at(elder), change), 403, "forbidden");
  await refused(organizer.try.patch(at(memberships[1]), { shares: 2 }), 403, "forbidden");
  await refused(members[1].try.patch(at(memberships[1]), { name: "Other" }), 403, "forbidden");
  assert.ok(!JSON.stringify(await members[1].get(`/groups/${group.id}`)).includes("911000009"));

  await organizer.put(at(memberships[1], "co-organizer"));
  has(await members[1].patch(at(elder), change), {
    displayName: change.name,
    shares: 2,
    phone: "+251911000009",
  });
  has(await members[1].post(at(elder, "withdraw")), { status: "withdrawn" });
  const { items } = await members[2].get(`/groups/${group.id}/statement`);
  has(items[0], {
    type: "member_withdrew",
    actorName: members[1].user.displayName,
    subjectName: change.name,
  });
});

test("there are two co-organizers at most, and leaving ends the role", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", {
    shares: [1, 1, 1, 1],
    ...roomy,
  });
  const appoint = (membership) => organizer.try.put(at(membership, "co-organizer"));
  await refused(appoint(memberships[0]), 409, "cannot_co_organize");
  await refused(appoint(await server.addNamed(organizer, group)), 409, "cannot_co_organize");
  for (const index of [1, 2, 2])
    has((await appoint(memberships[index])).body, { isCoOrganizer: true });
  await refused(appoint(memberships[3]), 409, "two_co_organizers");
  assert.ok((await noticeTypes(members[3])).includes("co_organizer_appointed"));

  await members[1].post(at(memberships[1], "withdraw"));
  await server.join(members[1], group);
  await refused(members[1].try.get(`/groups/${group.id}/payments`), 403, "forbidden");
});

test("release rejects what is pending, and bars the member until they are readmitted", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  const payment = await server.pay(members[1], memberships[1], { amountCents: 1 });
  const release = (more) =>
    organizer.try.post(at(memberships[1], "release"), { reason: "Unpaid", ...more });
  await refused(release(), 409, "cannot_release");
  has((await release({ rejectPending: true })).body, { status: "withdrawn", pendingCents: 0 });
  has(await members[1].get(`/contributions/${payment.id}`), { status: "rejected" });

  const { agreementVersionHash } = group;
  await refused(
    members[1].try.post(`/groups/${group.id}/join`, { shares: 1, agreementVersionHash }),
    409,
    "barred",
  );
  const { token } = await members[2].post(at(memberships[2], "offer"));
  await refused(
    members[1].try.post(at(memberships[2], "take"), { token, agreementVersionHash }),
    409,
    "barred",
  );
  await organizer.post(at(memberships[1], "readmit"));
  assert.equal((await noticeTypes(members[1]))[0], "member_readmitted");
  has(await server.join(members[1], group), { status: "joined" });
});

test("the organizer is told of added shares", async () => {
  const { organizer, members, memberships } = await server.groupAt("open", roomy);
  await members[1].patch(at(memberships[1]), { shares: 2 });
  assert.equal((await noticeTypes(organizer))[0], "shares_added");
});

test("one person holds only so many unpaid memberships, and joins only so often", async () => {
  const squatter = await server.signIn();
  const join = async () => {
    const { id, agreementVersionHash } = await server.createGroup(await server.signIn());
    return squatter.try.post(`/groups/${id}/join`, { shares: 1, agreementVersionHash });
  };
  let last;
  for (let count = 0; count < LIMITS.unpaidMembershipsPerUser; count += 1)
    last = (await join()).body;
  await refused(join(), 409, "too_many_unpaid_groups");
  for (let count = LIMITS.unpaidMembershipsPerUser; count < LIMITS.joinsPerHour; count += 1) {
    await squatter.post(at(last, "withdraw"));
    last = (await join()).body;
  }
  await squatter.post(at(last, "withdraw"));
  await refused(join(), 429, "too_many_joins");
  server.clock.advance(HOUR);
  assert.equal((await join()).status, 201);
});

test("a share passed on keeps its money, and loses what was its holder's own", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("purchased", {
    purchase: { actualPriceCents: 3_300_000 },
  });
  const [share, holder, taker] = [memberships[1], members[1], await server.signIn("Sample Taker")];
  await organizer.put(at(share, "co-organizer"));
  await holder.put(at(share, "portions"), { cuts: ["ribs"], note: "Private wish" });
  await organizer.post(`/groups/${group.id}/advance`, { to: "butchered", meatKg: 90 });
  const slot = await server.addSlot(organizer, group, { kind: "delivery" });
  const booking = {
    kind: "delivery",
    slotId: slot.id,
    address: "Private road",
    phone: "0911000007",
  };
  await holder.post("/fulfilments", { membershipId: share.id, ...booking });
  const before = await holder.get(at(share, "fulfilment"));
  const { reference } = (await holder.get(at(share))).contributions[0];

  const { token } = await holder.post(at(share, "offer"));
  const preview = await taker.post(at(share, "preview"), { token });
  has(preview.membership, { paidCents: 1_000_000, remainingCents: 100_000 });
  const take = () =>
    taker.post(at(share, "take"), { token, agreementVersionHash: preview.agreementVersionHash });
  await take();
  const taken = await take();
  has(taken, {
    displayName: "Sample Taker",
    status: "paid",
    remainingCents: 100_000,
    isCoOrganizer: false,
  });

  const after = await taker.get(at(share, "fulfilment"));
  assert.notEqual(after.confirmationCode, before.confirmationCode);
  const seen = JSON.stringify([
    preview,
    taken,
    after,
    await taker.get(at(share, "portions")),
    await taker.get(`/groups/${group.id}/allocations`),
    await taker.get(`/groups/${group.id}/statement`),
  ]);
  for (const secret of [reference, "Private", "911000007"])
    assert.ok(!seen.includes(secret), secret);
  await refused(holder.try.get(at(share)), 403, "forbidden");
  await refused(holder.try.get(`/groups/${group.id}/payments`), 403, "forbidden");
  for (const told of [holder, organizer])
    assert.equal((await noticeTypes(told))[0], "share_passed");
  await assertBooksBalance(server.db, group.id);
});

test("a named member moves into the app, and a dropout is replaced by a name", async () => {
  const [organizer, user, elder] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn("Sample Elder"),
  ];
  const { memberships } = await server.groupAt("funded", {
    organizer,
    members: [user, "Sample Elder", "Sample Other"],
  });
  await refused(organizer.try.post(at(memberships[0], "offer")), 403, "forbidden");
  has(await server.passOn(organizer, memberships[1], elder), {
    userId: elder.user.id,
    isNamed: false,
  });
  const named = await server.passOn(user, memberships[0], organizer, { name: "Sample Cousin" });
  has(named, { userId: null, displayName: "Sample Cousin", status: "paid" });
});

test("of two people who open one link at once, exactly one gets the share", async () => {
  const { group, members, memberships } = await server.groupAt("funded");
  const { token } = await members[1].post(at(memberships[1], "offer"));
  const takers = [await server.signIn(), await server.signIn()];
  const body = { token, agreementVersionHash: group.agreementVersionHash };
  const replies = await Promise.all(
    takers.map((taker) => taker.try.post(at(memberships[1], "take"), body)),
  );
  assert.deepEqual(replies.map((reply) => reply.body.code ?? reply.status).sort(), [
    200,
    "link_used",
  ]);
});

test("a link that does not work says why, and a refusal leaves it usable", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", roomy);
  const [share, holder, taker] = [memberships[1], members[1], await server.signIn()];
  const offer = async (by = holder, of = share) => (await by.post(at(of, "offer"))).token;
  const take = (token, { by = taker, of = share, ...more } = {}) =>
    by.try.post(at(of, "take"), {
      token,
      agreementVersionHash: group.agreementVersionHash,
      ...more,
    });

  const [first, second] = [await offer(), await offer()];
  await refused(take("wrong"), 404, "link_wrong");
  await refused(take(second, { of: memberships[2] }), 404, "link_wrong");
  await refused(take(first), 409, "link_replaced");
  await holder.delete(at(share, "offer"));
  await refused(take(second), 409, "link_withdrawn");
  const third = await offer();
  server.clock.advance(3 * DAY);
  await refused(take(third), 409, "link_expired");

  const token = await offer();
  await refused(take(token, { by: members[2] }), 409, "already_member");
  await refused(take(token, { name: "Sample Name" }), 403, "forbidden");
  await refused(take(token, { agreementVersionHash: "old" }), 409, "agreement_changed");
  const pending = await server.pay(members[2], memberships[2]);
  await members[2].post(at(memberships[2], "withdraw"));
  await refused(take(token, { by: members[2] }), 409, "money_open");
  await members[2].post(`/contributions/${pending.id}/retract`);
  has(await holder.get(at(share)), { userId: holder.user.id });
  has((await take(token, { by: members[2] })).body, { userId: members[2].user.id });
  has((await members[2].get(`/groups/${group.id}`)).membership, { id: share.id });
  await refused(take(token), 409, "link_used");

  const elder = await server.addNamed(organizer, group);
  await organizer.put(at(share, "co-organizer"));
  const [byCoOrganizer, own] = [await offer(members[2], elder), await offer(members[2])];
  await members[2].post(at(share, "withdraw"));
  await refused(take(own), 409, "link_ended");
  await refused(take(byCoOrganizer, { of: elder }), 409, "link_ended");
  const last = await offer(organizer, elder);
  await organizer.post(`/groups/${group.id}/cancel`, { reason: "No ox" });
  await refused(take(last, { of: elder }), 409, "link_ended");
});

test("a link ends with the handover", async () => {
  const { organizer, members, memberships } = await server.groupAt("ready");
  const { token } = await members[1].post(at(memberships[1], "offer"));
  const { confirmationCode: code } = await members[1].get(at(memberships[1], "fulfilment"));
  await organizer.post(at(memberships[1], "handover"), { code });
  await refused(
    (await server.signIn()).try.post(at(memberships[1], "preview"), { token }),
    409,
    "link_ended",
  );
  await refused(members[1].try.post(at(memberships[1], "offer")), 409, "already_handed_over");
});

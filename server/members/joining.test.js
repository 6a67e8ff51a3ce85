import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "#rules";
import { has, noticeTypes, refused, statusesOf, useServer } from "../testing/suite.js";

const server = useServer();
const tryJoin = (member, group, shares = 1, more) =>
  member.try.post(`/groups/${group.id}/join`, {
    shares,
    agreementVersionHash: group.agreementVersionHash,
    ...more,
  });

test("bad terms are refused by field", async () => {
  const organizer = await server.signIn();
  const bad = {
    title: "ab",
    shareCount: 41,
    targetPriceCents: 10.5,
    animal: "camel",
    closesAt: "2027-02-30T00:00:00Z",
    pickupPoint: "a\0b",
    acceptedMethods: [],
  };
  const { fields } = await refused(
    organizer.try.post("/groups", server.groupTerms(bad)),
    400,
    "invalid",
  );
  assert.deepEqual(Object.keys(fields).sort(), Object.keys(bad).sort());
  await refused(
    organizer.try.post("/groups", server.groupTerms({ closesAt: "2020-01-01T00:00:00Z" })),
    400,
    "time_in_past",
  );
  await refused(
    organizer.try.post("/groups", server.groupTerms({ receivingAccounts: {} })),
    400,
    "account_missing",
  );
  assert.deepEqual((await organizer.get("/groups?mine=true")).items, []);
});

test("creating twice under one id makes one group", async () => {
  const organizer = await server.signIn();
  const terms = server.groupTerms({ id: randomUUID() });
  assert.deepEqual(
    await statusesOf([1, 2].map(() => organizer.try.post("/groups", terms))),
    [201, 201],
  );
  await refused(organizer.try.post("/groups", { ...terms, title: "Another" }), 409, "id_reused");
  await refused((await server.signIn()).try.post("/groups", terms), 409, "id_reused");
  assert.equal((await organizer.get("/groups?mine=true")).items.length, 1);
});

test("Discover filters by city in any spelling and by animal, and pages by closing date", async () => {
  const organizer = await server.signIn();
  const create = (days, animal) =>
    server.createGroup(organizer, {
      title: `In ${days} days`,
      city: "ጎንደር",
      animal,
      closesAt: new Date(server.clock.now() + days * DAY).toISOString(),
    });
  for (const days of [5, 2, 2, 4]) await create(days, "goat");
  await create(1, "sheep");
  const url = "/groups?city=gonder&animal=goat&sort=closesAt&limit=1";
  const titles = [];
  for (
    let page = await organizer.get(url);
    ;
    page = await organizer.get(`${url}&cursor=${page.nextCursor}`)
  ) {
    titles.push(...page.items.map(({ title }) => title));
    if (!page.nextCursor) break;
  }
  assert.deepEqual(titles, ["In 2 days", "In 2 days", "In 4 days", "In 5 days"]);
});

test("My groups lists running groups before finished ones, with what waits", async () => {
  const { group, organizer, memberships } = await server.groupAt("open");
  await server.pay(organizer, memberships[0]);
  server.clock.advance(1000);
  const later = await server.createGroup(organizer);
  await organizer.post(`/groups/${later.id}/cancel`, { reason: "No ox" });
  const { items } = await organizer.get("/groups?mine=true");
  assert.deepEqual(
    items.map(({ id }) => id),
    [group.id, later.id],
  );
  assert.equal(items[0].tasks.pendingCount, 1);
  assert.equal((await organizer.get("/groups?mine=true&past=true")).items.length, 1);
});

test("the cap, a second join and a retried join", async () => {
  const member = await server.signIn();
  const group = await server.createGroup(member, { shareCount: 10 });
  assert.match(
    (await refused(tryJoin(member, group, 6), 400, "over_share_cap")).fields.shares.message,
    /maximum is 5/,
  );
  const id = randomUUID();
  assert.deepEqual(
    await statusesOf([1, 2].map(() => tryJoin(member, group, 2, { id }))),
    [201, 201],
  );
  await refused(tryJoin(member, group), 409, "already_member");
  assert.equal((await member.get(`/groups/${group.id}`)).sharesTaken, 2);
});

test("of eight people after the last share, exactly one gets it", async () => {
  const rivals = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
  for (let round = 0; round < 5; round += 1) {
    const { group } = await server.groupAt("open", { shares: [1, 1], terms: { shareCount: 3 } });
    assert.deepEqual(await statusesOf(rivals.map((rival) => tryJoin(rival, group))), [
      201,
      ...Array(7).fill(409),
    ]);
  }
});

test("a released share is taken by adding shares, which undoes Paid until it is paid", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", {
    shares: [1, 1, 2],
  });
  const release = (index) =>
    organizer.try.post(`/memberships/${memberships[index].id}/release`, { reason: "No answer" });
  const claim = await server.pay(organizer, memberships[0]);
  await refused(release(0), 409, "cannot_release");
  await server.confirm(organizer, claim);
  await refused(release(0), 409, "cannot_release");
  has((await release(1)).body, { status: "withdrawn" });
  assert.equal((await noticeTypes(members[1]))[0], "member_released");

  const grow = (shares) => organizer.try.patch(`/memberships/${memberships[0].id}`, { shares });
  await grow(2);
  has((await grow(2)).body, { shares: 2, status: "joined", remainingCents: group.sharePriceCents });
  await refused(grow(3), 400, "over_share_cap");
  await refused(grow(1), 409, "shares_only_grow");
});

test("terms freeze at the first join, and a join on stale terms is refused", async () => {
  const organizer = await server.signIn();
  const stale = await server.createGroup(organizer);
  const group = await organizer.patch(`/groups/${stale.id}`, { targetPriceCents: 6_000_000 });
  assert.equal(group.sharePriceCents, 2_000_000);
  await refused(tryJoin(organizer, stale), 409, "agreement_changed");
  await server.join(organizer, group);
  await refused(organizer.try.patch(`/groups/${group.id}`, { shareCount: 4 }), 409, "terms_frozen");
  has(await organizer.patch(`/groups/${group.id}`, { shareCount: 3, title: "Renamed" }), {
    title: "Renamed",
  });
});

test("a new agreement gates the next payment, never an earlier one", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  const earlier = await server.pay(members[1], memberships[1], { amountCents: 100 });
  const { agreementVersionHash } = await organizer.patch(`/groups/${group.id}`, {
    agreementText: "New terms",
  });
  await refused(
    members[1].try.post("/contributions", server.paymentFor(memberships[1])),
    409,
    "agreement_changed",
  );
  await server.confirm(organizer, earlier);
  await members[1].post(`/memberships/${memberships[1].id}/accept`, { agreementVersionHash });
  has(await server.pay(members[1], memberships[1]), { status: "pending" });

  const funded = await server.groupAt("funded");
  await refused(
    funded.organizer.try.patch(`/groups/${funded.group.id}`, { agreementText: "Late" }),
    409,
    "agreement_frozen",
  );
});

test("a change of account is logged and announced", async () => {
  const { group, organizer, members } = await server.groupAt("open");
  await organizer.patch(`/groups/${group.id}`, {
    receivingAccounts: { ...group.receivingAccounts, cbe: "1000000000999" },
  });
  // The organizer too, in case someone else holds their phone.
  for (const told of [members[1], organizer])
    assert.equal((await noticeTypes(told))[0], "accounts_changed");
  const [entry] = (await members[1].get(`/groups/${group.id}/statement`)).items;
  assert.deepEqual(
    [entry.data.from.receivingAccounts.cbe, entry.data.to.receivingAccounts.cbe],
    ["1000000000000", "1000000000999"],
  );
});

import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR } from "#rules";
import { has, refused, useServer } from "../testing/suite.js";

const server = useServer();

async function linkTo(group, holder, { id }) {
  const { token } = await holder.post(`/memberships/${id}/offer`);
  return (taker, more) =>
    taker.try.post(`/memberships/${id}/take`, {
      token,
      agreementVersionHash: group.agreementVersionHash,
      ...more,
    });
}

test("a co-organizer who gives their own share to a name hears that it worked", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("funded");
  const { id } = memberships[1];
  await organizer.put(`/memberships/${id}/co-organizer`);
  const take = await linkTo(group, members[1], memberships[1]);

  for (const attempt of ["first", "retry"]) {
    const { status, body } = await take(members[1], { name: "Sample Elder" });
    assert.deepEqual([status, body], [200, { id, groupId: group.id, restricted: true }], attempt);
  }
  has(await organizer.get(`/memberships/${id}`), { displayName: "Sample Elder", isNamed: true });
  await refused(members[1].try.get(`/memberships/${id}`), 403, "forbidden");
});

test("money open on a share left earlier is not hidden by a share left later", async () => {
  const { group, organizer, members, memberships } = await server.groupAt("open", {
    shares: [1, 1, 1, 1],
  });
  const [, leaver] = members;
  const [, first, second, third] = memberships;
  await leaver.post(`/memberships/${first.id}/withdraw`);
  await server.passOn(members[2], second, leaver);
  server.clock.advance(HOUR);
  await leaver.post(`/memberships/${second.id}/withdraw`);
  await server.confirm(organizer, await server.pay(leaver, first, { amountCents: 500 }));

  const [listed] = (await leaver.get("/groups?mine=true")).items;
  has(listed.membership, { id: first.id, refundDueCents: 500 });
  const take = await linkTo(group, members[3], third);
  await refused(take(leaver), 409, "money_open");
});

/** The ledger of three who owe 9,000 each. Two report; one then reports double, and the other is confirmed. */
export default async function collect(server) {
  const organizer = await server.signIn("Sample Organizer");
  const members = [await server.signIn("Meron Alemu"), await server.signIn("Almaz Tadesse")];
  const { group, memberships } = await server.groupAt("open", {
    organizer,
    members: [...members, "Dawit Haile"],
    terms: { targetPriceCents: 2_700_000 },
  });
  const reports = [];
  for (const [at, member] of members.entries())
    reports.push(await server.pay(member, memberships[at], { reference: `EA${at}SAMPLE${at}` }));

  const ledger = (query = "") => organizer.get(`/groups/${group.id}/payments${query}`);
  const reported = await ledger();
  await members[1].post(`/contributions/${reports[1].id}/resubmit`, { amountCents: 1_800_000 });
  const forTwo = await ledger();
  await server.confirm(organizer, reports[0]);
  const firstPage = await ledger("?limit=1");
  const secondPage = await ledger(`?cursor=${firstPage.nextCursor}`);
  const { user } = organizer;
  return { user, memberships, reports, reported, forTwo, firstPage, secondPage };
}

/** An ox of three shares, one of them a named member's, from Purchased to Butchered by pieces. */
export default async function collect(server) {
  const [organizer, almaz, bekele] = [
    await server.signIn("Sample Abel"),
    await server.signIn("Sample Almaz"),
    await server.signIn("Sample Bekele"),
  ];
  const { group, memberships } = await server.groupAt("purchased", {
    organizer,
    members: [almaz, bekele, "Sample Elder"],
  });
  const at = (path) => `/groups/${group.id}${path}`;
  const requestOf = (index) => `/memberships/${memberships[index].id}/portions`;
  const replies = async () => ({
    group: await organizer.get(at("")),
    portions: await organizer.get(at("/portions")),
    allocations: await bekele.get(at("/allocations")),
    request: await bekele.get(requestOf(1)),
    namedRequest: await organizer.get(requestOf(2)),
  });

  await almaz.put(requestOf(0), { cuts: ["tenderloin", "offal"] });
  const choosing = await replies();
  await bekele.put(requestOf(1), { cuts: ["tenderloin"], note: "Lean" });
  const purchased = await replies();
  await organizer.put(requestOf(2), { cuts: [], note: "A private note" });
  await organizer.post(at("/advance"), { to: "butchered", meatKg: 30.01, cutBy: "pieces" });
  const mark = { membershipId: memberships[1].id, met: false, reason: "Too small" };
  await organizer.post(at("/portions/marks"), { marks: [mark] });
  const butchered = await replies();

  const sheep = await server.groupAt("funded", { terms: { animal: "sheep" } });
  const sheepRequest = (index) => `/memberships/${sheep.memberships[index].id}/portions`;
  for (const index of [1, 2])
    await sheep.members[index].put(sheepRequest(index), { cuts: ["tenderloin"] });
  return {
    organizer: organizer.user,
    ids: memberships.map(({ id }) => id),
    choosing,
    purchased,
    butchered,
    sheepRequest: await sheep.organizer.get(sheepRequest(0)),
  };
}

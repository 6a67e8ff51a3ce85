import { DAY, STAGES, addisDay, addisInstant, endOfAddisDay } from "#rules";

/** Groups as each kind of viewer reads them. Every sample is `{ user, group, portions? }`. */
export default async function collect(server) {
  server.clock.set(Date.now());
  const day = addisDay(Date.now() + 7 * DAY);
  const [sara, abel, dawit, hana] = [
    await server.signIn("Sample Sara"),
    await server.signIn("Sample Abel"),
    await server.signIn("Sample Dawit"),
    await server.signIn("Sample Hana"),
  ];
  const samples = {};
  const keep = async (name, viewer, { group }) => {
    samples[name] = { user: viewer.user, group: await viewer.get(`/groups/${group.id}`) };
  };
  const at = (stage, terms, purchase) =>
    server.groupAt(stage, {
      organizer: sara,
      members: [abel, dawit, "Sample Elder"],
      shares: [1, 1, 2],
      terms: { closesAt: endOfAddisDay(day), ...terms },
      purchase,
    });
  const shareOf = ({ memberships }, rest = "") => `/memberships/${memberships[0].id}${rest}`;
  const chooseCuts = (scene) => abel.put(shareOf(scene, "/portions"), { cuts: ["ribs"] });
  const edit = ({ group }, body) => sara.patch(`/groups/${group.id}`, body);
  const reject = ({ id }) => sara.post(`/contributions/${id}/reject`, { reason: "Sample reason" });

  await keep("empty", sara, { group: await server.createGroup(sara) });
  const full = await at("open");
  await keep("strangerToFull", hana, full);
  await keep("organizerOfFull", sara, full);
  await keep(
    "strangerWithFee",
    hana,
    await at("open", { shareCount: 10, deliveryFeeCents: 20_000 }),
  );

  const open = await at("open", { shareCount: 10 });
  await sara.put(`/memberships/${open.memberships[1].id}/co-organizer`);
  await keep("stranger", hana, open);
  await keep("organizer", sara, open);
  await keep("coOrganizer", dawit, open);
  await keep("owing", abel, open);
  const part = await server.pay(abel, open.memberships[0], { amountCents: 100 });
  await keep("partPending", abel, open);
  await reject(part);
  await keep("rejected", abel, open);
  const whole = await server.pay(abel, open.memberships[0]);
  await keep("allPending", abel, open);
  await keep("organizerWithPending", sara, open);
  await chooseCuts(open);
  await keep("allPendingWithCuts", abel, open);
  await server.confirm(sara, whole);
  await edit(open, { agreementText: "New terms." });
  await keep("paidUnderOldAgreement", abel, open);
  await keep("owingUnderOldAgreement", dawit, open);
  await keep("strangerAfterEdit", hana, open);
  await abel.post(shareOf(open, "/withdraw"));
  await keep("leftAndOwed", abel, open);
  await dawit.post(`/memberships/${open.memberships[1].id}/withdraw`);
  await keep("left", dawit, open);
  await sara.post(`/groups/${open.group.id}/cancel`, { reason: "Sample reason" });
  await keep("leftBeforeCancelling", abel, open);
  await keep("organizerAt-cancelled", sara, open);

  const meeting = { slaughterAt: addisInstant(day, 6), contactPhone: "0900000001" };
  for (const stage of STAGES.slice(1)) {
    const scene = await at(stage, meeting);
    await keep(`organizerAt-${stage}`, sara, scene);
    samples[`organizerAt-${stage}`].portions = await sara.get(`/groups/${scene.group.id}/portions`);
    if (stage === "funded") await chooseCuts(scene);
    await keep(`memberAt-${stage}`, abel, scene);
    if (stage !== "funded" && stage !== "ready") continue;
    const slot = await server.addSlot(sara, scene.group);
    await keep(`offeredAt-${stage}`, abel, scene);
    const booking = { membershipId: scene.memberships[0].id, kind: "pickup", slotId: slot.id };
    await abel.post("/fulfilments", booking);
    await keep(`bookedAt-${stage}`, abel, scene);
  }
  await keep("owingTopUp", abel, await at("purchased", {}, { actualPriceCents: 3_400_000 }));
  await keep("owedSurplus", abel, await at("completed", {}, { actualPriceCents: 2_000_000 }));
  return samples;
}

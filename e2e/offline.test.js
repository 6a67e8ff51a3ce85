import { e2e } from "./support/index.js";
import { saved } from "./support/saved.js";

e2e("a code and a heap that were never opened show offline", async ({ server, open }) => {
  const { group, members, memberships } = await server.groupAt("ready");
  const { confirmationCode } = await members[1].get(`/memberships/${memberships[1].id}/fulfilment`);
  const app = await open(members[1]);
  await saved(app, `/groups/${group.id}/allocations`);
  await app.goOffline();
  await app.restart();
  await app.tap(/Sample Genna ox/);
  await app.tap(/^View my allocation/);
  await app.see("33.33");
  await app.tap("Pickup or delivery");
  await app.page.getByLabel(`Handover code ${[...confirmationCode].join(" ")}`).waitFor();
});

e2e("the cut sheet shows offline straight after the butchering", async ({ server, open }) => {
  const { group, organizer } = await server.groupAt("purchased");
  const app = await open(organizer, { path: `/app/group/${group.id}/allocation` });
  await app.see("0 of 3 members have chosen");
  await app.goto(`/app/group/${group.id}/progress`);
  await app.fill("Meat weight", "100");
  await app.tap("Record the butchering");
  await app.tap("Confirm");
  await saved(app, "/roster");
  await app.goOffline();
  await app.restart();
  await app.tap("Next");
  await app.see("Cut into 6 equal pieces.");
});

import assert from "node:assert/strict";
import { e2e } from "./support/index.js";
import { shows, twelveAtPurchase } from "./support/twelve.js";

const portionsPath = ({ id }) => `/app/membership/${id}/portions`;

e2e("acceptance check 7: 100 kg over 3 shares gives the organizer 33.34", async (world) => {
  const { group, organizer, members, memberships } = await world.server.groupAt("butchered", {
    meatKg: 100,
  });
  const app = await world.open(organizer, { path: `/app/group/${group.id}` });
  await app.tap(/^Allocation/);
  await shows(app.testId(`heap-${memberships[0].id}`), /Organizer.*33\.34 kg/);
  await shows(app.testId(`heap-${memberships[1].id}`), "33.33 kg");
  await shows(app.testId(`heap-${memberships[2].id}`), "33.33 kg");
  await shows(app.testId("heap-rest"), /Rounding remainder.*0\.01 kg/);
  await app.shot("portions-check-7");

  const member = await world.open(members[1], { path: `/app/group/${group.id}` });
  await member.tap(/^View my allocation/);
  await member.see("33.33 kg");
  await member.see("100.00 kg × 1 ÷ 3 shares, rounded down");
});

e2e("twelve members with clashing requests reach marked allocations", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await twelveAtPurchase(server);

  const bekele = await open(members[1], { path: `/app/group/${group.id}` });
  await bekele.tap(/^Set preferences/);
  for (const cut of ["ribs", "tenderloin", "offal", "leg"]) {
    await bekele.testId(`diagram-${cut}`).click();
  }
  await bekele.see("You have three already");
  await bekele.tap("Move Tenderloin up");
  await shows(bekele.testId("choice-1"), /Tenderloin.*ጭቅና.*≈ 0\.\d\d kg/);
  await bekele.fill("Note to the organizer", "ሥ".repeat(201));
  await bekele.tap("Save preferences");
  await bekele.see("Use at most 200 characters.");
  await bekele.fill("Note to the organizer", "Some liver for dulet");
  await bekele.restart();
  await shows(bekele.testId("choice-2"), "Ribs");
  await bekele.shot("portions-choose");
  await bekele.checkAccess();
  await bekele.tap("Compare with the equal heap");
  await bekele.role("group", /^Tenderloin, ≈ kg: Equal/).waitFor();
  await bekele.shot("portions-compare");
  await bekele.checkAccess();
  await bekele.tap("Close");
  await bekele.tap("Save preferences");
  await bekele.see("Preferences saved");

  const chaltu = await open(members[2], { path: portionsPath(memberships[2]), language: "am" });
  await chaltu.tap("ዝርዝር");
  await chaltu.tap("ጭቅና, ሌሎች 8 ሰዎች ይፈልጉታል");
  await chaltu.shot("portions-list-am");
  await chaltu.checkAccess();
  await chaltu.tap("ከእኩል መደብ ጋር አነጻጽር");
  await chaltu.see("በተለመደው 150.00");
  await chaltu.shot("portions-compare-am");
  await chaltu.tap("ዝጋ");
  await chaltu.shot("portions-preview-am");
  await chaltu.tap("ምርጫውን አስቀምጥ");
  await chaltu.see("ምርጫው ተቀምጧል");

  const almaz = await open(organizer, { path: `/app/group/${group.id}/allocation` });
  await almaz.see("11 of 12 members have chosen");
  await shows(almaz.testId("demand-short"), /Tenderloin\s*9 asked/);
  await almaz.shot("portions-demand");
  await almaz.checkAccess();
  await almaz.tap(/Nardos Kebede/);
  await almaz.see("You are choosing for Nardos Kebede");
  await almaz.testId("diagram-brisket").click();
  await almaz.shot("portions-named");
  await almaz.tap("Save preferences");
  await almaz.see("12 of 12 members have chosen");

  await almaz.goto(`/app/group/${group.id}/progress`);
  await almaz.shot("portions-butchering");
  await almaz.tap(/^By weight/);
  await almaz.fill("Meat weight", "193.25");
  await almaz.tap("Add real weights of cuts");
  await almaz.fill("Tenderloin", "4.2");
  await almaz.tap("Record the butchering");
  await almaz.tap("Confirm");
  await almaz.tap("Next");
  await almaz.see("Weigh out 4.20 kg.");
  await almaz.shot("portions-by-weight");
  await almaz.tap("Share the plan");
  await almaz.see("Copied");
  const text = await almaz.clipboard();
  assert.match(text, /Tenderloin: Weigh out 4\.20 kg\. Heaps? \d/);
  assert.doesNotMatch(text, /kitfo|dulet|Dawit/);
  assert.equal(text.split("\n").length, 11);

  await almaz.goto(`/app/group/${group.id}/allocation`);
  await shows(almaz.testId(`heap-${memberships[0].id}`), "16.15 kg");
  await almaz.shot("portions-heaps");
  await almaz.tap(/^Requests/);
  await almaz.tap("Mark: Bekele Girma");
  await almaz.tap("Not met");
  await almaz.tap("Many members wanted it");
  await almaz.tap("Cancel");
  await almaz.tap("Mark: Bekele Girma");
  await almaz.see("Not saved yet");
  await almaz.shot("portions-mark");
  await almaz.tap("Save mark");
  await shows(almaz.testId(`request-${memberships[1].id}`), "Reason: Many members wanted it");
  await almaz.tap("Accept 10 suggestions");
  await almaz.tap("Accept");
  await almaz.see("Requests marked");
  await almaz.gone("Suggested:");
  await almaz.checkAccess();
  const { sheet } = await organizer.get(`/groups/${group.id}/portions`);
  assert.deepEqual(
    sheet.items.map((heap) => heap.request.met),
    [true, false, ...Array(8).fill(true), null, true],
  );

  await bekele.goto(portionsPath(memberships[1]));
  await bekele.see("Choices are locked");
  await bekele.tap("View my allocation");
  await bekele.see("16.10 kg");
  await bekele.see("9 members asked for tenderloin and it ran out.");
  await bekele.see("Many members wanted it");
  await bekele.shot("portions-mine");
  await bekele.checkAccess();
  await bekele.tap(/^Everyone's heaps/);
  await bekele.tap(/Dawit Alemu/);
  await bekele.see("Equal heap");
  await bekele.gone("kitfo");

  await chaltu.goto(`/app/group/${group.id}/my-allocation`);
  await chaltu.see("9 አባላት ጭቅና ስለጠየቁ አልቋል።");
  await chaltu.see("አዘጋጁ ምርጫዎ መሟላቱን አመልክተዋል");
  await chaltu.shot("portions-mine-am");
});

e2e("a member still choosing when the animal is butchered is told", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("purchased");
  const app = await open(members[1], { path: portionsPath(memberships[1]) });
  await app.testId("diagram-ribs").click();
  await app.page.route("**/portions", async (route) => {
    if (route.request().method() === "PUT") {
      await organizer.post(`/groups/${group.id}/advance`, { to: "butchered", meatKg: 100 });
    }
    await route.fallback();
  });
  await app.tap("Save preferences");
  await app.see("Choices are locked");
  await app.see("You asked for no particular cut.");
});

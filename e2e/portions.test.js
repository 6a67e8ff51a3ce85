import assert from "node:assert/strict";
import { e2e } from "./support/index.js";

const portionsPath = ({ id }) => `/app/membership/${id}/portions`;
const shows = (locator, content) => locator.filter({ hasText: content }).waitFor();

// Sample people. Nine of the twelve want the tenderloin.
const TWELVE = [
  ["Almaz Tesfaye", ["tenderloin", "hump"]],
  ["Bekele Girma", null],
  ["ጫልቱ ገመቹ", null],
  ["Dawit Alemu", ["tenderloin", "loin", "ribs"], "Lean meat for kitfo, please"],
  ["Eleni Haile", ["tenderloin"]],
  ["ፍቅሩ ወልደማርያም", ["tenderloin", "ribs"], "ለጥብስ የሚሆን ቢሆንልኝ"],
  ["Genet Abera", ["tenderloin", "leg"]],
  ["Hailemariam Gebremedhin Woldegiorgis", ["hump", "tenderloin", "ribs"]],
  ["Kidist Mulugeta", ["tenderloin", "loin"]],
  ["Lemma Tadesse", ["bones", "offal"], "For soup"],
  ["Meron Assefa", [], "Small pieces, please"],
  ["Nardos Kebede", null],
];

async function twelveAtPurchase(server) {
  const members = [];
  for (const [name] of TWELVE) members.push(await server.signIn(name));
  const scene = await server.groupAt("purchased", { members, shares: TWELVE.map(() => 1) });
  for (const [index, [, cuts, note]] of TWELVE.entries()) {
    const url = `/memberships/${scene.memberships[index].id}/portions`;
    if (cuts) await members[index].put(url, { cuts, note });
  }
  return scene;
}

e2e("acceptance check 7: 100 kg over 3 shares gives the organizer 33.34", async (world) => {
  const { group, organizer, members } = await world.server.groupAt("butchered", { meatKg: 100 });
  const app = await world.open(organizer, { path: `/app/group/${group.id}` });
  await app.tap(/^Allocation/);
  await shows(app.testId("heap-1"), /Organizer.*33\.34 kg/);
  await shows(app.testId("heap-2"), "33.33 kg");
  await shows(app.testId("heap-3"), "33.33 kg");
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
  await bekele.tap("Save preferences");
  await bekele.see("Preferences saved");

  const chaltu = await open(members[2], { path: portionsPath(memberships[2]), language: "am" });
  await chaltu.tap("ዝርዝር");
  await chaltu.tap("ጭቅና, ሌሎች 8 ሰዎች ይፈልጉታል");
  await chaltu.shot("portions-list-am");
  await chaltu.checkAccess();
  await chaltu.tap("ምርጫዬን አስቀምጥ");
  await chaltu.see("ምርጫዎ ተቀምጧል");

  const almaz = await open(organizer, { path: `/app/group/${group.id}/allocation` });
  await almaz.see("11 of 12 members have chosen");
  await almaz.see("Nardos Kebede");
  await almaz.see("9 asked · 8 put it first");
  await almaz.shot("portions-demand");
  await almaz.checkAccess();

  const figures = { to: "butchered", meatKg: 193.25, cutWeights: { tenderloin: 4.2 } };
  await organizer.post(`/groups/${group.id}/advance`, figures);
  await almaz.restart();
  await shows(almaz.testId("heap-1"), "16.15 kg");
  await shows(almaz.testId("heap-2"), "16.10 kg");
  await almaz.tap("By cut");
  await almaz.see("4.20 kg");
  await shows(almaz.testId("heap-2"), "More");
  await shows(almaz.testId("heap-10"), "Less");
  await almaz.shot("portions-by-cut");
  await almaz.checkAccess();
  await almaz.tap("Previous cut");
  await almaz.see("Bones and marrow");
  await shows(almaz.testId("heap-10"), "More");
  await almaz.tap("Share the sheet");
  await almaz.see("Copied");
  const text = await almaz.clipboard();
  assert.match(text, /Tenderloin — 4\.20 kg\n▲ 1\. Almaz Tesfaye: 0\.\d\d kg/);
  assert.doesNotMatch(text, /kitfo|dulet/);

  await almaz.tap(/^Requests/);
  await almaz.tap("Mark: Bekele Girma");
  await almaz.tap("Not met");
  await almaz.tap("Many members wanted it");
  await almaz.shot("portions-mark");
  await almaz.tap("Save mark");
  await shows(almaz.testId("request-2"), "Reason: Many members wanted it");
  await almaz.tap("Accept 9 suggestions");
  await almaz.tap("Accept");
  await almaz.see("Requests marked");
  await almaz.gone("Suggested:");
  await almaz.checkAccess();
  const { sheet } = await organizer.get(`/groups/${group.id}/portions`);
  assert.deepEqual(
    sheet.items.map((heap) => heap.request?.met),
    [true, false, ...Array(8).fill(true), null, undefined],
  );

  await almaz.goOffline();
  await almaz.restart();
  await almaz.see("Offline — showing saved data");
  await almaz.tap("By heap");
  await shows(almaz.testId("heap-1"), "16.15 kg");
  await almaz.checkAccess();
  await almaz.tap(/^Requests/);
  await almaz.disabled("Change: Bekele Girma");

  await bekele.goto(portionsPath(memberships[1]));
  await bekele.see("Choices are locked");
  await bekele.tap("View my allocation");
  await bekele.see("16.10 kg");
  await bekele.see("9 members asked for tenderloin and it ran out.");
  await bekele.see("Many members wanted it");
  await bekele.shot("portions-mine");
  await bekele.checkAccess();
  await bekele.tap(/^Everyone's heaps/);
  await bekele.see("Dawit Alemu");
  await bekele.gone("kitfo");

  await chaltu.goto(`/app/group/${group.id}/my-allocation`);
  await chaltu.see("9 አባላት ጭቅና ስለጠየቁ አልቋል።");
  await chaltu.see("አዘጋጁ ምርጫዎ መሟላቱን አመልክተዋል");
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

import assert from "node:assert/strict";
import { addDays, addisDay } from "#rules";
import { abyssinia, cbe, telebirr } from "../rules/messages/samples/inbox.js";
import { e2e } from "./support/index.js";
import { layoutFaults } from "./support/layout.js";
import { paymentsPath } from "./support/payments.js";

// Sample people: the name in the group, and as a bank prints it.
const PEOPLE = [
  ["ትዕግሥት በቀለ", "TIGIST BEKELE ROBA"],
  ["Ato Yonas G/Mariam", "YONAS GEBREMARIAM TEKA"],
  ["Meron Alemu", "Meron Alemu Tola"],
  ["Almaz Tadesse", "ALMAZ TADESE KASSA"],
  ["ሰለሞን ወርቁ", "Solomon Worku"],
  ["Chaltu Gemechu", "Caaltuu Gammachuu"],
  ["W/ro Hiwot Desta", "HIWOT DESTA ALI"],
  ["መሐመድ ሰይድ", "MOHAMMED SEID YIMER"],
  ["Yosef Birhanu", "YOSEPH BERHANU"],
  ["Dawit Haile", "DAWIT HAILE DESTA"],
  ["Selam Wolde", "SELAM WOLDE ARAGA"],
  ["Henok Desta", "HENOK DESTA ALI"],
];

/** An open group in which everyone owes 9,000. Those at odd places have no account. */
async function groupOf(server, people, organizer) {
  const members = [];
  for (const [at, [name]] of people.entries())
    members.push(at % 2 ? name : await server.signIn(name));
  return server.groupAt("open", {
    organizer: organizer ?? (await server.signIn("Sample Organizer")),
    members,
    shares: members.map(() => 1),
    terms: { targetPriceCents: members.length * 900_000 },
  });
}

const tomorrow = (server) => addDays(addisDay(server.clock.now()), 1);
const paidBy = async ({ organizer, group, memberships }) => {
  const { members } = await organizer.get(`/groups/${group.id}/payments`);
  return memberships.map(({ id }) => members.find((each) => each.id === id).paidCents / 100);
};

e2e("nine of twelve are Paid from the inbox alone, and only once", async ({ server, open }) => {
  const scene = await groupOf(server, PEOPLE);
  const on = tomorrow(server);
  const inbox = PEOPLE.slice(0, 9)
    .map(([, name], n) =>
      [
        abyssinia(name, { balance: `2${n},918.06` }),
        telebirr(name, `EA5SAMPLE${n}`, { on }),
        cbe(name, `v2-hfHCxSample000${n}aBcDe`),
      ].at(n % 3),
    )
    .join("\n\n");
  const app = await open(scene.organizer, { path: `/app/group/${scene.group.id}` });
  await app.loaded();
  await app.setClipboard(inbox);
  const sent = [];
  app.page.on("request", (request) => sent.push(`${request.url()} ${request.postData()}`));
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => (window.taps += 1), true);
  });

  await app.tap(/^Match my messages/);
  await app.see("Never use a forwarded message.");
  await app.shot("inbox-intro");
  await app.tap("Paste messages");
  await app.see("81,000.00 ETB · 9 members paid in full");
  await app.shot("inbox-nine");
  await app.tap("Confirm 9 payments");
  await app.see("Counted (9)");
  assert.equal(await app.page.evaluate(() => window.taps), 3);
  const { members } = await scene.organizer.get(`/groups/${scene.group.id}/payments`);
  assert.deepEqual(
    members.flatMap(({ status, displayName }) => (status === "paid" ? [displayName] : [])).sort(),
    PEOPLE.slice(0, 9)
      .map(([name]) => name)
      .sort(),
  );
  const saved = await app.page.evaluate(() => JSON.stringify({ ...localStorage }));
  assert.doesNotMatch([saved, ...sent].join(), /,918|E-Money|TIGIST/);

  await app.restart();
  await app.tap("Paste messages");
  await app.see("Counted (9)");
  await app.enabled("Done");
  await app.shot("inbox-again");

  const second = await groupOf(server, PEOPLE.slice(0, 3), scene.organizer);
  await app.goto(paymentsPath(second.group));
  await app.tap(/^Match my messages/);
  await app.tap("Paste messages");
  await app.see("Counted in another group");
  await app.see("Counted (9)");
  assert.deepEqual(await paidBy(scene), [...Array(9).fill(9000), 0, 0, 0]);
  assert.deepEqual(await paidBy(second), [0, 0, 0]);
});

e2e("a co-organizer decides the doubtful transfers one by one", async ({ server, open }) => {
  const scene = await groupOf(server, PEOPLE.slice(0, 7));
  const { group, organizer, members, memberships } = scene;
  await organizer.put(`/memberships/${memberships[0].id}/co-organizer`);
  await server.pay(members[2], memberships[2], { method: "cbe", reference: "FT27005AAAA1" });
  await server.pay(organizer, memberships[3], { method: "cash", reference: undefined });
  const on = tomorrow(server);
  const app = await open(members[0], { path: `${paymentsPath(group)}/match` });
  async function paste(text, button = "Paste more") {
    await app.setClipboard(text);
    await app.tap(button);
  }

  await paste(abyssinia("ALMAZ TADESE KASSA"), "Paste messages");
  await app.see("9,000.00 ETB is already counted for Almaz Tadesse");
  await app.see("Reported, with no message here (1)");
  await app.shot("inbox-same");
  await app.checkAccess();
  await app.tap("It is the same money");
  await app.see("Counted (1)");

  await paste(cbe("Meron Alemu Tola", undefined, { cents: 898_500 }));
  await app.see("They reported 9,000.00 ETB.");
  await app.loseNextReply("POST", "/contributions/confirm");
  await app.tap("Confirm 1 payment");
  await app.see("Counted (2)");

  await paste(telebirr("Kassa Roba", "EA5SAMPLE1", { on, cents: 70_000 }));
  await app.tap("Not for this group");
  await app.see("Not counted (1)");

  await paste(telebirr("Abel Solomon Worku", "EA5SAMPLE2", { on, cents: 1_800_000 }));
  await app.see("This fits no member.");
  await app.shot("inbox-unknown");
  await app.tap("Choose the member");
  await app.shot("inbox-choose");
  await app.role("radio").first().click();
  await app.shot("inbox-chosen");
  await app.tap("Record for ሰለሞን ወርቁ");
  await app.tap(/^For whom/);
  await app.tap(/^Chaltu Gemechu/);
  await app.shot("inbox-move");
  await app.tap(/^Move/);
  await app.see("Counted (3)");
  await app.page.getByRole("dialog").waitFor({ state: "detached" });
  assert.deepEqual(await paidBy(scene), [0, 0, 8985, 9000, 9000, 9000, 0]);

  await app.goto(`${paymentsPath(group)}?tab=members`);
  await app.tap(/Hiwot Desta/);
  await app.tap("Record a payment");
  await app.tap(/^Method/);
  await app.tap(/CBE|Commercial/);
  await app.fill("Reference", "https://mbreciept.cbe.com.et/fHCxSample0002aBcD");
  await app.shot("inbox-record");
  await app.tap("Record payment");
  await app.see("Payment recorded");
  await server.pay(members[6], memberships[6], { method: "cbe", reference: "FT27005BBBB2" });
  await app.goto(paymentsPath(group));
  await app.see("9,000.00 ETB is already counted for W/ro Hiwot Desta");
  await app.shot("inbox-double");
});

e2e("the review fits a small phone in Amharic", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await groupOf(server, PEOPLE.slice(0, 5));
  await server.pay(members[2], memberships[2], { reference: "EA5SAMPLE1" });
  await server.pay(organizer, memberships[3], { method: "cash", reference: undefined });
  const on = tomorrow(server);
  const path = `${paymentsPath(group)}/match`;
  const app = await open(organizer, { path, language: "am", width: 320, height: 1900 });
  await app.setClipboard(
    [
      abyssinia(PEOPLE[0][1]),
      abyssinia(PEOPLE[3][1]),
      telebirr("Meron", "EA5SAMPLE1", { on, cents: 450_000 }),
      telebirr(PEOPLE[4][1], "EA5SAMPLE2", { on }),
      "Your transaction EA5SAMPLE2 of ETB 9,000.00 has been reversed.",
      telebirr(PEOPLE[1][1], "EA5SAMPLE3", { on: "10/09/2020" }),
    ].join("\n\n"),
  );
  await app.tap("መልዕክቶችን ለጥፍ");
  await app.see("ባንኩ መልሶታል");
  await app.see("ቡድኑ ከመፈጠሩ በፊት የተላከ");
  await app.shot("inbox-amharic");
  assert.deepEqual(await app.page.evaluate(layoutFaults), []);
  await app.checkAccess();
});

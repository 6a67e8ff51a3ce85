import assert from "node:assert/strict";
import { DAY } from "#rules";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";

const sharePath = ({ group }, { id }) => `/app/group/${group.id}/members/${id}`;
const linkIn = (text) => new URL(/http\S+/.exec(text)[0]).pathname;

e2e("a pasted list becomes members once, though the reply is lost", async ({ server, open }) => {
  const { group, organizer, members } = await server.groupAt("open", { terms: { shareCount: 12 } });
  const app = await open(organizer, { path: `/app/group/${group.id}/members` });
  await app.tap("Add by name");
  const list = "People, one on each line";
  await app.fill(list, "1. Sample Almaz\n2. Sample Dawit, Sample Henok");
  await app.tap("They have heard the agreement and accept it");
  await app.tap("Add");
  await app.see("Put each person on a line of their own.");
  await app.fill(list, "1. Sample Almaz\n2. Sample Dawit 2\n3. ሔኖክ ናሙና 0911 000 009");
  await app.shot("members-add");
  await app.loseNextReply("POST", `/groups/${group.id}/members/many`);
  await app.tap("Add");
  await app.see("Add 3 members?");
  await app.shot("members-add-review");
  await app.tap("Confirm");
  await app.control("Retry").or(app.text("Added by the organizer")).first().waitFor();
  await app.goto(`/app/group/${group.id}/members`);
  await app.see("2 shares · Added by the organizer");
  await app.shot("members-list");
  assert.equal((await members[1].get(`/groups/${group.id}`)).sharesTaken, 7);

  await app.tap(/Sample Almaz/);
  await app.shot("members-named");
  await app.tap("Name and phone");
  await app.fill("Name", "Sample Almaz Tadesse");
  await app.tap("Save");
  await app.see("Sample Almaz Tadesse");
  await app.tap("Withdraw them from the group");
  await app.tap("Withdraw");
  await app.see("Withdrawn");
});

e2e(
  "a share is passed on after Funded, in a group with a co-organizer",
  async ({ server, open }) => {
    const [organizer, treasurer, dropout, cousin] = [
      await server.signIn("Sample Organizer"),
      await server.signIn("Sample Treasurer"),
      await server.signIn("Sample Dropout"),
      await server.signIn("Sample Cousin"),
    ];
    const scene = await server.groupAt("purchased", {
      organizer,
      members: [treasurer, dropout, "Sample Elder"],
      purchase: { actualPriceCents: 3_300_000 },
    });
    const [treasurers, dropouts, elders] = scene.memberships;

    const owner = await open(organizer, { path: sharePath(scene, treasurers) });
    await owner.tap("Make co-organizer");
    await owner.tap("Confirm");
    await owner.see("1 share · Co-organizer");

    const leaver = await open(dropout, { path: sharePath(scene, dropouts) });
    await leaver.see("Owes more");
    await leaver.shot("members-own");
    await leaver.tap("Pass the share on");
    await leaver.see("Settle the money between yourselves");
    await leaver.tap("Share the link");
    await leaver.see("A link is open until");
    await leaver.shot("members-pass");
    const path = linkIn(await leaver.clipboard());

    const taker = await open(cousin, { path, language: "am" });
    await taker.see("1,000.00");
    await taker.disabled("ድርሻውን ተረከብ");
    await taker.shot("members-take-am");
    await taker.tap("እቀበላለሁ");
    await taker.tap("ድርሻውን ተረከብ");
    await taker.see("ድርሻው ተላልፏል");
    await leaver.see("This share has been passed on");
    await leaver.back();
    await leaver.see("This is not open to you");
    await leaver.tap("Home");
    await leaver.see("No groups yet");
    await leaver.tap("Profile");
    await leaver.tap(/^Past groups/);
    await leaver.see("You passed your share on");
    await leaver.shot("members-passed-on");
    await leaver.tap(/You passed your share on/);
    await leaver.see("What you paid stays on the share");
    await leaver.shot("members-earlier");
    await leaver.goto(`/app/membership/${dropouts.id}/payments`);
    await leaver.see("This share is not yours now");
    assert.equal(await leaver.text("who held the share then").count(), 0);
    await leaver.goto(path);
    await leaver.see("This link has already been used.");

    const helper = await open(treasurer, { path: sharePath(scene, elders) });
    await helper.tap("Pass the share on");
    await helper.tap("Give it to someone without the app");
    await helper.fill("Name", "Sample Neighbour");
    await helper.tap("They have heard the agreement and accept it");
    await helper.tap("Give them this share");
    await helper.see("The share has changed hands");
    const { members } = await cousin.get(`/groups/${scene.group.id}`);
    assert.deepEqual(
      members.map(({ displayName, status }) => [displayName, status]),
      ["Sample Treasurer", "Sample Cousin", "Sample Neighbour"].map((name) => [name, "paid"]),
    );

    await helper.goto(sharePath(scene, treasurers));
    await helper.tap("Pass the share on");
    await helper.tap("Give it to someone without the app");
    await helper.fill("Name", "Sample Aunt");
    await helper.tap("They have heard the agreement and accept it");
    await helper.tap("Give them this share");
    await helper.see("The share has changed hands");
    await helper.see("No groups yet");
    await helper.shot("members-gave-own");
  },
);

e2e(
  "release bars until readmitted, and Withdraw promises only what holds",
  async ({ server, open }) => {
    const scene = await server.groupAt("open");
    const { group, organizer, members, memberships } = scene;
    await server.pay(members[1], memberships[1], { amountCents: 1 });
    const app = await open(organizer, { path: sharePath(scene, memberships[1]) });
    await app.tap("Release from the group");
    await app.see("Waiting, and now rejected");
    await app.tap("Did not pay in time");
    await app.tap("Release");
    await app.see("was released");

    const released = await open(members[1], { path: `/app/group/${group.id}/agreement` });
    await released.see("Ask them to let you join again");
    await app.goto(`/app/group/${group.id}/members`);
    await app.tap(/Sample Member 2/);
    await app.tap("Let them join again");
    await app.tap("Confirm");
    await released.see("I accept");

    server.clock.advance(8 * DAY);
    const late = await open(members[2], { path: sharePath(scene, memberships[2]) });
    await late.tap("Withdraw from the group");
    await late.see("you cannot rejoin");
  },
);

e2e("the bell counts every notice, and only those drawn are read", async ({ server, open }) => {
  const { group, organizer, members } = await server.groupAt("open");
  for (let gate = 0; gate < 38; gate += 1)
    await organizer.patch(`/groups/${group.id}`, { pickupPoint: `Gate ${gate}` });
  const app = await open(members[1], { unread: true, language: "am" });
  // The toast lies over the bell, and repeats the newest notice.
  await app.see("38 አዲስ");
  await app.gone("38 አዲስ");
  let busy = true;
  await app.page.route("**/notices/read", (route) =>
    busy ? route.fulfill({ status: 503, json: {} }) : route.fallback(),
  );
  await app.tap(/38/);
  await app.see("Gate 36");
  await app.page.waitForTimeout(1500);
  busy = false;
  const unread = async () => (await members[1].get("/notices")).unreadCount;
  await eventually(async () => assert.ok((await unread()) < 38));
  assert.ok((await unread()) >= 8);

  await app.goto("/app/profile");
  await app.see("ማሳወቂያዎችን አሳይ");
  await eventually(async () => assert.equal((await members[1].get("/users/me")).language, "am"));
});

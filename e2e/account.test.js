import assert from "node:assert/strict";
import { DAY } from "#rules";
import { eventually } from "./support/eventually.js";
import { e2e } from "./support/index.js";

const OFFLINE = "Offline — showing saved data";

async function askForCode(app, contact, label = "Phone number") {
  await app.fill(label, contact);
  await app.tap("Send code");
  await app.see("We sent a 6-digit code");
}

async function introduce(app, name) {
  await app.fill("Your name", name);
  await app.tap(/^City/);
  await app.tap(/^Adama/);
  await app.tap("Continue");
}

e2e("a newcomer signs in by phone, and a restart stays signed in", async ({ server, open }) => {
  const app = await open(null);
  await app.see("Buy together");
  await app.shot("sign-in");
  await app.checkAccess();
  await app.fill("Phone number", "0911");
  await app.tap("Send code");
  await app.see("Enter an Ethiopian mobile number");

  await askForCode(app, "0911 00 00 01");
  await app.shot("code");
  await app.checkAccess();
  // The system ends the app while its owner reads the message.
  await app.restart();
  await app.fill("6-digit code", server.codes.get("+251911000001").replace(/^.../, "$& "));

  await app.see("Welcome to Kircha");
  await app.shot("welcome");
  await app.checkAccess();
  await app.tap("Continue");
  await app.see("Fill this in.");
  await introduce(app, "Sample Abel");
  await app.see("No groups yet");

  await app.restart();
  await app.tap("Profile");
  await app.see("+251911000001");
  const stored = await app.page.evaluate(() => JSON.stringify(localStorage));
  assert.doesNotMatch(stored, /"token|refreshToken|eyJ/);
});

e2e("sign-in by e-mail survives resend, a wrong code, and resend", async ({ server, open }) => {
  await server.signIn("Sample Abel", { contact: "abel@example.org" });
  const app = await open(null, { path: "/app/profile/edit" });
  await app.tap("E-mail");
  await askForCode(app, " Abel@Example.org ", "E-mail address");

  await app.tap("Resend code");
  await app.see("A new code is on its way.");
  await app.fill(
    "6-digit code",
    server.codes.get("abel@example.org") === "000000" ? "111111" : "000000",
  );
  await app.see("That code is wrong or has expired.");
  await app.tap("Resend code");
  await app.gone("That code is wrong");
  await app.fill("6-digit code", server.codes.get("abel@example.org"));

  // The link that led to sign-in opens, and Back from it leads Home.
  await app.holds("Your name", "Sample Abel");
  await app.back();
  await app.role("tab", "Orders").waitFor();
});

e2e(
  "an old token is renewed; a dead session leads to Sign in and keeps the draft",
  async ({ server, open }) => {
    const abel = await server.signIn("Sample Abel");
    const app = await open(abel, { path: "/app/profile" });
    await app.tap("Edit profile");
    await app.fill("Your name", "Sample Abel Two");
    server.clock.advance(DAY);
    await app.tap("Save");
    await app.see("Profile saved");

    await app.tap("Edit profile");
    await app.fill("Your name", "Sample Abel Three");
    server.clock.advance(365 * DAY);
    // Whichever request finds out first, the notice poll or Save, the result is the same.
    await app
      .control("Save")
      .click({ timeout: 2000 })
      .catch(() => {});
    await app.see("You were signed out");
    await askForCode(app, abel.contact);
    await app.fill("6-digit code", server.codes.get(abel.contact));
    await app.holds("Your name", "Sample Abel Three");
  },
);

e2e("the profile is edited, switched to Amharic and signed out of", async ({ server, open }) => {
  const { members } = await server.groupAt("completed");
  const app = await open(members[1], { path: "/app/profile" });
  await app.see("Sample Member 2");
  assert.equal(await app.control("Operator panel").count(), 0);
  await app.shot("profile");
  await app.checkAccess();

  await app.tap("Past groups");
  await app.see("Sample Genna ox");
  await app.shot("past-groups");
  await app.back();

  await app.tap("Edit profile");
  await app.fill(/^Phone number/, "12");
  await app.tap("Save");
  await app.see("Enter a phone number of 9 to 13 digits.");
  await app.shot("edit-profile");
  await app.checkAccess();
  await app.fill(/^Phone number/, "0922 00 00 02");
  await app.loseNextReply("PATCH", "/users/me");
  await app.tap("Save");
  await app.see("The server could not be reached");
  await app.shot("edit-profile-retry");
  await app.tap("Retry");
  await app.see("+251922000002");

  await app.tap("አማርኛ");
  await app.restart();
  await app.see("ያለፉ ቡድኖች");
  await app.shot("profile-am");
  await app.tap("ውጣ");
  await app.see("መውጣት ይፈልጋሉ?");
  await app.tap("ውጣ");
  await app.see("አብረን እንግዛ");
  await app.shot("sign-in-am");
  await eventually(async () => {
    const keys = await app.page.evaluate(() => Object.keys(localStorage).sort());
    assert.deepEqual(keys, ["kircha:session", "kircha:settings"]);
    const { refreshToken } = members[1];
    assert.equal((await server.anonymous.try.post("/auth/refresh", { refreshToken })).status, 401);
  });
});

e2e("a cold start with no network shows saved data, and recovers", async ({ server, open }) => {
  const { members } = await server.groupAt("completed");
  const app = await open(members[1], { path: "/app/profile/past-groups" });
  await app.see("Sample Genna ox");
  await app.goOffline();
  await app.see(OFFLINE);

  await app.restart();
  await app.see(OFFLINE);
  await app.see("Sample Genna ox");
  await app.shot("offline");
  await app.checkAccess();

  const unchanged = app.page.waitForResponse((reply) => reply.url().includes("past=true"));
  await app.goOnline();
  await app.gone(OFFLINE);
  assert.equal((await unchanged).status(), 304);
});

e2e("a slow server gets a spinner, then a retry prompt", async ({ server, open }) => {
  const app = await open(await server.signIn(), { path: "/app/profile" });
  const asked = new Promise((resolve) => app.page.route(/past=true/, resolve, { times: 1 }));
  await app.tap("Past groups");
  await asked;
  await app.role("progressbar").first().waitFor();
  await app.page.clock.fastForward(9000);
  await app.see("The server is taking a long time to answer.");
  await app.shot("slow");
  await app.tap("Retry");
  await app.see("No past groups yet");
});

e2e(
  "notices are toasted and listed; turned off, the list still updates",
  async ({ server, open }) => {
    const { organizer, members, memberships } = await server.groupAt("open");
    const member = members[1];
    const reject = async (amountCents) => {
      const { id } = await server.pay(member, memberships[1], { amountCents });
      await organizer.post(`/contributions/${id}/reject`, { reason: "Not in my account" });
    };
    const app = await open(member);
    await app.control("Notices").waitFor();
    await reject(10_000);
    await app.see("Your payment of 100.00 ETB was rejected");
    await app.shot("toast");
    await eventually(async () => assert.ok((await member.get("/users/me")).pushToken));

    await app.tap("Profile");
    const turnedOff = app.page.waitForResponse((reply) => reply.request().method() === "PATCH");
    await app.tap(/^Show notices/);
    assert.equal((await (await turnedOff).json()).pushToken, null);
    await app.tap("Home");
    await reject(20_000);
    await app.control("Notices, 2").waitFor();
    assert.equal(await app.text("200.00 ETB was rejected").count(), 0);

    await app.tap("Notices, 2");
    await app.see("Your payment of 200.00 ETB was rejected");
    await app.see("Reason: Not in my account");
    await app.shot("notices");
    await app.checkAccess();
    await app.back();
    await app.control("Notices").waitFor();
  },
);

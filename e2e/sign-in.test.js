import assert from "node:assert/strict";
import { suspendUser } from "../server/auth/administer.js";
import { e2e } from "./support/index.js";
import { followToast } from "./support/toasts.js";

const another = (code) => (code === "000000" ? "111111" : "000000");

e2e("sign-in survives going back, a wrong code and a lost reply", async ({ server, open }) => {
  const { contact } = await server.signIn("Sample Abel");
  const app = await open(null);
  await app.fill("Phone number", contact);
  await app.tap("Send code");
  await app.back();
  await app.holds("Phone number", contact);
  await app.tap("Send code");

  await app.see("We sent a 6-digit code");
  const code = server.codes.get(contact);
  await app.fill("6-digit code", another(code));
  await app.see("That code is wrong");
  await app.loseNextReply("POST", "/auth/verify");
  await app.setClipboard(code);
  await app.field("6-digit code").press("End");
  await app.page.keyboard.press("Control+V");
  await app.see("The server could not be reached");
  await app.tap("Retry");
  await app.role("tab", "Profile").waitFor();
});

e2e("signing out everywhere is done only when the server says so", async ({ server, open }) => {
  const here = await server.signIn("Sample Abel");
  const lost = await open(await server.signIn("Sample Abel", { contact: here.contact }), {
    path: "/app/profile/edit",
  });
  await lost.fill("Your name", "Sample Finder");

  const app = await open(here, { path: "/app/profile" });
  await app.tap("Sign out everywhere");
  await app.page.route("**/auth/sign-out", (route) => route.abort(), { times: 1 });
  await app.tap("Sign out everywhere");
  await app.see("The server could not be reached");
  await app.shot("everywhere");
  await app.tap("Sign out everywhere");
  await app.see("Buy together");

  // Its wait for notices may find out before Save does.
  await lost
    .control("Save")
    .click({ timeout: 2000 })
    .catch(() => {});
  await lost.see("You were signed out");
});

e2e("refusals are explained in both languages", async ({ server, open }) => {
  const { contact } = await server.signIn("Sample Abel");
  const app = await open(null);
  async function seeInBoth(english, amharic) {
    await app.see(english);
    await app.tap("አማርኛ");
    await app.see(amharic);
    await app.tap("English");
  }

  await app.fill("Phone number", contact);
  await app.page.route("**/request-code", (route) => route.fulfill({ status: 503 }), { times: 1 });
  await app.tap("Send code");
  await seeInBoth("The server cannot do this just now", "ሰርቨሩ ይህን አሁን ማድረግ አልቻለም");

  await app.tap("Retry");
  await app.see("We sent a 6-digit code");
  await suspendUser(server.db, contact);
  await app.fill("6-digit code", server.codes.get(contact));
  await app.see("This account is suspended");

  await app.back();
  while ((await server.anonymous.try.post("/auth/request-code", { contact })).status !== 429);
  await app.tap("Send code");
  await seeInBoth("Too many codes were requested", "ብዙ ኮዶች ተጠይቀዋል");
});

e2e("a toast covers neither a screen's content nor Back", async ({ server, open }) => {
  const { group, organizer, members, memberships } = await server.groupAt("open");
  for (const language of ["en", "am"]) {
    const app = await open(members[1], { path: `/app/group/${group.id}`, language });
    await app.loaded();
    const [content, back] = await Promise.all(
      [app.testId("page-content"), app.control(/^(Back|ተመለስ)$/)].map((part) => part.boundingBox()),
    );
    await app.page.evaluate(followToast);
    const { id } = await server.pay(members[1], memberships[1]);
    await organizer.post(`/contributions/${id}/reject`, { reason: "Not in my account" });
    const reach = await app.page.waitForFunction(() => window.toastReach);
    const { left, bottom } = await reach.jsonValue();
    // A page begins with 8 points of padding.
    assert.ok(bottom > back.y + back.height / 2 && bottom <= content.y + 8, `${bottom} points`);
    assert.ok(left >= back.x + back.width);
    await app.page.close();
  }
});

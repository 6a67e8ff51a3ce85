import { e2e } from "./support/index.js";
import { reveal } from "./support/reveal.js";

const TITLE = "Sample Genna ox";

async function signUp({ server, open }, name, phone) {
  const app = await open(null);
  await app.fill("Phone number", `0${phone}`);
  await app.tap("Send code");
  await app.see("We sent a 6-digit code");
  await app.fill("6-digit code", server.codes.get(`+251${phone}`));
  await app.fill("Your name", name);
  await app.tap(/^City/);
  await app.tap(/^Addis Ababa/);
  await app.tap("Continue");
  await app.see("No groups yet");
  return app;
}

async function createGroup(app) {
  await app.tap("Create");
  await app.fill("Title", TITLE);
  await app.fill("Target price", "30,000");
  await app.fill("Number of shares", "3");
  await app.tap(/^Anyone, in Discover/);
  await app.fill("Pickup point", "Sample pickup point");
  await app.tap(/^Closing date/);
  await app.testId("day-2027-01-06").click();
  await app.tap("telebirr");
  await app.fill("telebirr phone number", "0900000000");
  await app.tap("Christian");
  await app.tap("Save");
  await app.see("Organizer console");
}

async function join(app) {
  await app.tap("Join");
  await app.see("Slaughter rite: Christian.");
  await app.tap("I accept");
  await app.tap("Join");
}

async function pay(app, reference, amount) {
  await app.fill("Reference", reference);
  if (amount) await app.fill("Amount", amount);
  await app.tap("Submit payment");
  await app.tap("Confirm");
  await app.see("My share");
}

async function confirmAll(app, references) {
  await app.tap("Review payments");
  for (const reference of references) {
    const card = await reveal(app, app.testId(/^pending-/).filter({ hasText: reference }));
    await card.getByRole("button", { name: "Confirm" }).click();
    await app.tap("Confirm payment");
    await card.waitFor({ state: "detached" });
  }
  await app.back();
}

/** Opens Progress by the main action, which is also the name of the form's button. */
async function record(app, action, fill, next = "Organizer console") {
  await app.tap(action);
  await app.role("heading", "Progress").waitFor();
  await fill?.();
  await app.tap(action);
  await app.tap("Confirm");
  await app.see(next);
}

e2e("three people take an ox from Create group to their kilograms", async (scene) => {
  const [sara, abel, hana] = await Promise.all([
    signUp(scene, "Sample Sara", "911000001"),
    signUp(scene, "Sample Abel", "911000002"),
    signUp(scene, "Sample Hana", "911000003"),
  ]);

  await createGroup(sara);
  await sara.shot("job-created");
  await join(sara);
  await pay(sara, "SAMPLE0001");
  for (const member of [abel, hana]) {
    await member.tap("Discover");
    await member.tap(new RegExp(`^${TITLE}`));
    await join(member);
  }
  await pay(abel, "SAMPLE0002");
  await abel.shot("job-pending");
  await pay(hana, "SAMPLE0003", "4,000");
  await hana.tap("Pay");
  await hana.holds("Amount", "6000.00");
  await pay(hana, "SAMPLE0004");

  await confirmAll(sara, ["SAMPLE0001", "SAMPLE0002", "SAMPLE0003"]);
  await abel.see("2 of 3 shares paid");
  // The toast is brief, so it is watched for while the last payment is confirmed.
  await Promise.all([abel.see("The group is funded"), confirmAll(sara, ["SAMPLE0004"])]);
  await hana.see("3 of 3 shares paid");

  await abel.tap("Set preferences");
  await abel.tap("List");
  await abel.tap(/^Ribs/);
  await abel.tap("Save preferences");
  await abel.see("Next, the organizer buys the animal.");
  await abel.shot("job-funded");

  await record(sara, "Record the purchase", async () => {
    await sara.fill("Actual price", "29,100");
    await sara.fill("Live weight", "280");
    await sara.tap("Butcher");
    await sara.fill("Amount of cost 1", "600");
  });
  await hana.see("Refund due to you");
  await hana.see("100.00 ETB");
  await record(
    sara,
    "Record the butchering",
    async () => {
      await sara.fill("Meat weight", "100");
      await sara.shot("job-butchering");
    },
    "Lay out 3 heaps",
  );
  for (let page = 0; page < 10; page += 1) await sara.tap("Next");
  await sara.tap("Draw the lots");
  await record(sara, "Mark as ready");
  await sara.shot("job-ready");

  for (const [app, next, kg] of [
    [sara, "Enter each member's code", "33.34 kg"],
    [abel, "Choose when to get your meat", "33.33 kg"],
    [hana, "Choose when to get your meat", "33.33 kg"],
  ]) {
    await app.see(next);
    await app.tap(/^View my allocation/);
    await app.see("What you asked for");
    await app.see(kg);
  }
  await abel.see("Ribs");
});

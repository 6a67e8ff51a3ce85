import assert from "node:assert/strict";
import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { HOUR } from "#rules";
import { startKannel } from "../../scripts/lib/kannel.js";
import { freePorts } from "../../scripts/lib/ports.js";
import { startPostgres } from "../../scripts/lib/postgres.js";
import { startServerProcess } from "../../scripts/lib/server-process.js";
import { waitFor } from "../../scripts/lib/wait.js";
import { createClock, startTestServer } from "../testing/server.js";

async function startMailServer() {
  const inbox = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo[0].address, text: await readText(stream) });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    inbox,
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => server.close(),
  };
}

test("messages outlast gateways that are down, and two processes then send each once", async (t) => {
  const [postgres, kannel, mail] = await Promise.all([
    startPostgres(),
    startKannel(),
    startMailServer(),
  ]);
  // An hour ago, so that the notices are due when the real servers start.
  const clock = createClock(Date.now() - HOUR);
  const scenes = await startTestServer({ clock, database: { databaseUrl: postgres.url } });
  const running = [];
  t.after(async () => {
    await Promise.all([scenes.close(), ...running.map((server) => server.stop())]);
    await Promise.all([postgres.stop(), kannel.stop(), mail.stop()]);
  });
  async function serve(gateways) {
    running.push(
      await startServerProcess({
        DATABASE_URL: postgres.url,
        NOTICE_SMS_PER_DAY: "100",
        ...gateways,
      }),
    );
  }

  const members = [];
  for (let number = 0; number < 6; number += 1) {
    members.push(await scenes.signIn("Sample Caller"));
    members.push(await scenes.signIn("Sample Writer", { contact: `sample${number}@example.org` }));
  }
  await members[0].patch("/users/me", { language: "am" });
  const organizer = await scenes.signIn();
  const { group } = await scenes.groupAt("open", {
    organizer,
    members,
    shares: members.map(() => 1),
  });
  await organizer.patch(`/groups/${group.id}`, { pickupPoint: "Sample gate" });
  const waiting = () =>
    scenes.db.selectFrom("notices").select("sendAt").where("sendAt", "is not", null).execute();

  const [closed] = await freePorts(1);
  await serve({ SMTP_URL: `smtp://127.0.0.1:${closed}`, KANNEL_URL: `http://127.0.0.1:${closed}` });
  await waitFor(
    "every try to fail",
    () => running[0].output().match(/was not sent/g).length === 12,
  );
  await running.pop().stop();
  assert.equal((await waiting()).length, 12);

  await scenes.db
    .updateTable("notices")
    .set({ sendAt: Date.now() })
    .where("sendAt", "is not", null)
    .execute();
  await Promise.all([1, 2].map(() => serve({ SMTP_URL: mail.url, KANNEL_URL: kannel.url })));
  await waitFor(
    "every message",
    async () => (await waiting()).length === 0 && kannel.messages().length >= 6,
  );
  await Promise.all(running.splice(0).map((server) => server.stop()));
  const received = [...kannel.messages(), ...mail.inbox];
  assert.deepEqual(
    received.map(({ to }) => to).sort(),
    members.map(({ contact }) => contact).sort(),
  );
  assert.match(
    received.find(({ to }) => to === members[0].contact).text,
    /ቦታው ተቀይሯል። መተግበሪያውን ይክፈቱ።$/,
  );
  assert.match(mail.inbox[0].text, /The place has changed/);
});

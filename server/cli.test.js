import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchFolder } from "../scripts/lib/files.js";
import { runCommand, startServerProcess } from "../scripts/lib/server-process.js";
import { SETTINGS } from "./settings.js";
import { scenesOn, through } from "./testing/remote.js";

async function assertRefused(args, settings, words) {
  const { status, output } = await runCommand(args, { DATA_DIR: scratchFolder(), ...settings });
  assert.equal(status, 1);
  assert.match(output, words);
  assert.doesNotMatch(output, /\n\s+at |sample-password/);
}

test("--help lists every command and setting", async () => {
  const { status, output } = await runCommand(["--help"]);
  assert.equal(status, 0);
  const commands = ["serve", "operator add CONTACT", "backup FILE", "restore FILE"];
  for (const name of [...commands, ...Object.keys(SETTINGS)]) {
    assert.ok(output.includes(`\n  ${name} `), name);
  }
});

test("a mistyped command says what is wrong, without a stack trace", async () => {
  await assertRefused(["srve"], {}, /no command "srve"/);
  await assertRefused(["serve", "--port=1"], {}, /--port.*kircha --help/);
  await assertRefused(["backup"], {}, /Usage: kircha backup FILE/);
  await assertRefused(["operator", "ban", "0911000001"], {}, /Usage: kircha operator add/);
  await assertRefused(["user", "move", "0911000001"], {}, /Usage: kircha user move OLD NEW/);
  await assertRefused(["user", "suspend", "0911000001"], {}, /Nobody signs in as \+251911000001/);
  await assertRefused(["operator", "add", "Abel"], {}, /phone|mobile/i);
  await assertRefused(["restore", path.join(scratchFolder(), "gone")], {}, /no such file.*gone/);
});

test("a setting that is malformed or does not work fails at start with its name", async (t) => {
  await assertRefused(["serve"], { PORT: "http" }, /^PORT must be/);

  const notAFolder = path.join(scratchFolder(), "file");
  writeFileSync(notAFolder, "");
  await assertRefused(["serve"], { DATA_DIR: notAFolder }, /^DATA_DIR: /);

  const noSocket = `postgres://kircha:sample-password@/kircha?host=${scratchFolder()}`;
  await assertRefused(["serve"], { DATABASE_URL: noSocket }, /^DATABASE_URL: /);

  const first = await startServerProcess({ DATA_DIR: scratchFolder() });
  t.after(() => first.stop());
  await assertRefused(["serve"], { PORT: new URL(first.url).port }, /^PORT .*in use/);
});

test("an operator is added, and a running server is backed up and restored", async (t) => {
  const [live, spare] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  // Both find the folder empty, and make its tables at the same time.
  const [server, added] = await Promise.all([
    startServerProcess(live),
    runCommand(["operator", "add", "0911", "00", "00", "01"], live),
  ]);
  t.after(() => server.stop());
  assert.deepEqual(added, { status: 0, output: "+251911000001 is an operator.\n" });
  const scenes = scenesOn(server);
  const operator = await scenes.signIn("Sample Operator", { contact: "+251 911 000001" });
  assert.equal(operator.user.role, "operator");
  const group = await scenes.createGroup(operator);

  const file = path.join(scratchFolder(), "kircha.backup");
  assert.equal((await runCommand(["backup", file], live)).status, 0);
  await assertRefused(["restore", file], live, /in use/);
  assert.equal((await runCommand(["restore", file], spare)).status, 0);
  await assertRefused(["restore", file], spare, /not empty/);
  assert.equal((await runCommand(["restore", file, "--force"], spare)).status, 0);

  const restored = await startServerProcess(spare);
  t.after(() => restored.stop());
  assert.deepEqual(await through(restored, operator).get(`/groups/${group.id}`), group);
});

test("a running server obeys the commands on users at once", async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await startServerProcess(settings);
  t.after(() => server.stop());
  const scenes = scenesOn(server);
  const run = async (...args) => assert.equal((await runCommand(args, settings)).status, 0);
  const signIn = (contact) => scenes.signIn("Sample Member", { contact });
  const write = async (client) => (await client.try.patch("/users/me", { city: "Adama" })).status;

  await run("operator", "add", "0911000001");
  const first = await signIn("0911000001");
  await run("operator", "remove", "0911000001");
  assert.equal((await first.get("/users/me")).role, "member");

  await run("user", "suspend", "0911", "000", "001");
  assert.equal(await write(first), 401);
  await assert.rejects(signIn("0911000001"), /account_suspended/);
  await run("user", "restore", "0911000001");
  const second = await signIn("0911000001");

  await run("user", "move", "0911000001", "0922 000 002");
  assert.equal(await write(second), 401);
  assert.equal((await signIn("0922000002")).user.id, first.user.id);
});

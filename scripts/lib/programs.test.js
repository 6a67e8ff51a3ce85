import assert from "node:assert/strict";
import { readFileSync, symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { scratchFolder } from "./files.js";
import { findOrInstall, findProgram } from "./programs.js";

const ensureSample = () =>
  findOrInstall({
    name: "Sample",
    find: () => findProgram(["sample"]),
    packages: ["sample-package"],
    otherwise: "put sample on PATH",
  });

/** Makes PATH one folder, which holds these shell scripts and no real package manager. */
function machineWith(t, scripts) {
  const folder = scratchFolder();
  for (const name of ["env", "ln"]) symlinkSync(findProgram([name]), path.join(folder, name));
  for (const [name, text] of Object.entries({ sudo: 'exec "$@"', ...scripts })) {
    writeFileSync(path.join(folder, name), `#!/bin/sh\n${text}\n`, { mode: 0o755 });
  }
  const { PATH } = process.env;
  process.env.PATH = folder;
  t.after(() => (process.env.PATH = PATH));
  t.mock.method(console, "log", () => {});
  return folder;
}

test("a missing program is installed once, even if a package source is down", (t) => {
  const folder = machineWith(t, {
    "apt-get": 'echo "$2" >> "$PATH/calls"; [ "$2" = install ] && ln -s sudo "$PATH/sample"',
  });
  assert.equal(ensureSample(), path.join(folder, "sample"));
  assert.equal(ensureSample(), path.join(folder, "sample"));
  assert.equal(readFileSync(path.join(folder, "calls"), "utf8"), "update\ninstall\n");
});

for (const [when, scripts] of [
  ["there is no apt-get", {}],
  ["apt-get fails", { "apt-get": "exit 100" }],
]) {
  test(`when ${when}, the error says what to install`, (t) => {
    machineWith(t, scripts);
    assert.throws(ensureSample, /Sample was not found.*install sample-package.*put sample on PATH/);
  });
}

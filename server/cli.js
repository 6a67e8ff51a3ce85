#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { serve, withDatabase } from "./serve.js";
import { SETTINGS, UsageError } from "./settings.js";

const OPTIONS = {
  force: { type: "boolean" },
  help: { type: "boolean", short: "h" },
  version: { type: "boolean", short: "v" },
};

/** A command that calls a function of auth/administer.js with the contacts that were typed. */
const onContacts = (action, outcome) => async (typed) => {
  const { ERROR_TEXT, parseContact } = await import("#rules");
  const contacts = typed.map(parseContact);
  if (contacts.includes(null)) throw new UsageError(ERROR_TEXT.bad_contact);
  const actions = await import("./auth/administer.js");
  await withDatabase((db) => actions[action](db, ...contacts));
  console.log(outcome(...contacts));
};

// Commands load their own code, so that help is instant and the server holds only what it uses.
const COMMANDS = [
  {
    name: "serve",
    help: "Serve the API and the web app until stopped",
    run: () => withDatabase(serve),
  },
  {
    name: "operator add",
    takes: ["CONTACT"],
    help: "Make a phone number or e-mail an operator, also before its first sign-in",
    run: onContacts("addOperator", (contact) => `${contact} is an operator.`),
  },
  {
    name: "operator remove",
    takes: ["CONTACT"],
    help: "Take that role away",
    run: onContacts("removeOperator", (contact) => `${contact} is not an operator.`),
  },
  {
    name: "user suspend",
    takes: ["CONTACT"],
    help: "Sign a user out everywhere, and keep them from signing in",
    run: onContacts("suspendUser", (contact) => `${contact} is suspended.`),
  },
  {
    name: "user restore",
    takes: ["CONTACT"],
    help: "Let a suspended user sign in again",
    run: onContacts("restoreUser", (contact) => `${contact} can sign in.`),
  },
  {
    name: "user move",
    takes: ["OLD", "NEW"],
    help: "Give a user another contact to sign in with, and sign them out everywhere",
    run: onContacts("moveUser", (from, to) => `The user of ${from} now signs in as ${to}.`),
  },
  {
    name: "backup",
    takes: ["FILE"],
    help: "Save all records and receipts, while the server runs; --force replaces FILE",
    async run([file], { force }) {
      const { backup } = await import("./db/backup.js");
      const rows = await withDatabase((db) => backup(db, file, { force }));
      console.log(`Saved ${rows} records to ${file}.`);
    },
  },
  {
    name: "restore",
    takes: ["FILE"],
    help: "Load a backup, with every server stopped; --force replaces any records",
    async run([file], { force }) {
      const { refuseIfInUse, restore } = await import("./db/backup.js");
      const rows = await withDatabase(async (db) => {
        await refuseIfInUse(db);
        return restore(db, file, { force });
      });
      console.log(`Restored ${rows} records from ${file}. Now start the server.`);
    },
  },
];

const usageOf = ({ name, takes = [] }) => [name, ...takes].join(" ");
const row = (left, right) => `  ${left.padEnd(25)}${right}`;

function help() {
  return [
    "Kircha: pool money for an ox, goat or sheep and share the meat fairly.",
    "\nUsage: kircha COMMAND [--force] | --help | --version",
    "\nCommands:",
    ...COMMANDS.map((command) => row(usageOf(command), command.help)),
    "\nSettings, read from the environment by every command:",
    ...Object.entries(SETTINGS).map(([name, { help, fallback }]) =>
      row(name, fallback ? `${help} (${fallback})` : help),
    ),
    "\nWith neither SMTP_URL nor KANNEL_URL, sign-in codes are printed on standard output.",
  ].join("\n");
}

function readArguments(args) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new UsageError(`${error.message.split(". ")[0]}. See kircha --help.`);
  }
}

async function main(args) {
  const { values, positionals } = readArguments(args);
  if (values.version) {
    return console.log(
      JSON.parse(readFileSync(new URL("../package.json", import.meta.url))).version,
    );
  }
  if (values.help || positionals[0] === "help") return console.log(help());
  if (positionals.length === 0) throw new UsageError(help());

  const family = COMMANDS.filter(({ name }) => name.split(" ")[0] === positionals[0]);
  if (family.length === 0) {
    throw new UsageError(`There is no command "${positionals[0]}". See kircha --help.`);
  }
  for (const { name, takes = [], run } of family) {
    const words = name.split(" ");
    if (words.some((word, i) => word !== positionals[i])) continue;
    const rest = positionals.slice(words.length);
    // A phone number may be typed with spaces, and without quotes.
    const given = takes[0] === "CONTACT" ? [rest.join(" ")] : rest;
    if (given.length === takes.length && given.every(Boolean)) return run(given, values);
  }
  throw new UsageError(family.map((command) => `Usage: kircha ${usageOf(command)}`).join("\n"));
}

await main(process.argv.slice(2)).catch((error) => {
  // The file system's refusals explain themselves too. Anything else is a fault.
  const explained = error instanceof UsageError || error.syscall;
  console.error(explained ? error.message : error.stack);
  process.exitCode = 1;
});

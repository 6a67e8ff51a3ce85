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

// Commands load their own code, so that help is instant and the server holds only what it uses.
const COMMANDS = [
  {
    name: "serve",
    help: "Serve the API and the web app until stopped",
    run: () => withDatabase(serve),
  },
  {
    name: "operator add",
    argument: "CONTACT",
    allowsSpaces: true,
    help: "Make a phone number or e-mail an operator, also before its first sign-in",
    async run(typed) {
      const { ERROR_TEXT, parseContact } = await import("#rules");
      const contact = parseContact(typed);
      if (!contact) throw new UsageError(ERROR_TEXT.bad_contact);
      const { addOperator } = await import("./auth/operators.js");
      await withDatabase((db) => addOperator(db, contact));
      console.log(`${contact} is an operator.`);
    },
  },
  {
    name: "backup",
    argument: "FILE",
    help: "Save all records and receipts, while the server runs; --force replaces FILE",
    async run(file, { force }) {
      const { backup } = await import("./db/backup.js");
      const rows = await withDatabase((db) => backup(db, file, { force }));
      console.log(`Saved ${rows} records to ${file}.`);
    },
  },
  {
    name: "restore",
    argument: "FILE",
    help: "Load a backup into an empty database; --force replaces what it holds",
    async run(file, { force }) {
      const { restore } = await import("./db/backup.js");
      const rows = await withDatabase((db) => restore(db, file, { force }));
      console.log(`Restored ${rows} records from ${file}. Now start or restart the server.`);
    },
  },
];

const usageOf = ({ name, argument }) => (argument ? `${name} ${argument}` : name);
const row = (left, right) => `  ${left.padEnd(23)}${right}`;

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

  const command = COMMANDS.find(({ name }) => name.split(" ")[0] === positionals[0]);
  if (!command) throw new UsageError(`There is no command "${positionals[0]}". See kircha --help.`);
  const words = command.name.split(" ");
  const rest = positionals.slice(words.length);
  const mostWords = command.allowsSpaces ? Infinity : 1;
  const fits = command.argument ? rest[0] && rest.length <= mostWords : rest.length === 0;
  if (!fits || words.some((word, i) => word !== positionals[i])) {
    throw new UsageError(`Usage: kircha ${usageOf(command)}`);
  }
  await command.run(rest.join(" "), values);
}

await main(process.argv.slice(2)).catch((error) => {
  // The file system's refusals explain themselves too. Anything else is a fault.
  const explained = error instanceof UsageError || error.syscall;
  console.error(explained ? error.message : error.stack);
  process.exitCode = 1;
});

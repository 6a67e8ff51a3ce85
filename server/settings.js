import { isIP } from "node:net";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { LIMITS } from "../rules/limits.js";

/** A mistake that the person at the command line can mend. It is shown without a stack trace. */
export class UsageError extends Error {}

const BUILT_WEB_APP = fileURLToPath(new URL("../mobile/dist", import.meta.url));
const LOG_LEVELS = ["silent", "error", "warn", "info"];
const PROXY_RANGES = ["loopback", "linklocal", "uniquelocal"];
const NO_LIMIT = 1_000_000_000;

// Each reader returns the value, or undefined for text that it does not accept.
const wholeNumber = (min, max) => (text) =>
  /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : undefined;
const matching = (test) => (text) => (test(text) ? text : undefined);
const url = (test) => matching((text) => URL.canParse(text) && test(new URL(text)));
const listOf = (read) => (text) => {
  const values = text.split(",").map((item) => read(item.trim()));
  return values.includes(undefined) ? undefined : values;
};

const isHttp = ({ protocol }) => protocol === "http:" || protocol === "https:";

function isProxy(text) {
  const [, address, bits] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const width = { 4: 32, 6: 128 }[isIP(address ?? "")];
  if (!width) return PROXY_RANGES.includes(text);
  return bits === undefined || (Number(bits) > 0 && Number(bits) <= width);
}

function readOrigin(text) {
  const parsed = URL.canParse(text) && new URL(text);
  return parsed && isHttp(parsed) && parsed.pathname === "/" ? parsed.origin : undefined;
}

export const SETTINGS = {
  HOST: {
    key: "host",
    help: "Address to listen on; 0.0.0.0 for every network",
    fallback: "127.0.0.1",
    expects: "an IP address or a host name, with no port",
    read: matching((text) => isIP(text) || /^[a-z\d.-]+$/i.test(text)),
  },
  PORT: {
    key: "port",
    help: "Port to listen on; 0 picks a free one",
    fallback: "3000",
    expects: "a whole number from 0 to 65535",
    read: wholeNumber(0, 65535),
  },
  DATA_DIR: {
    key: "dataDir",
    help: "Folder of the SQLite database",
    fallback: "./data",
    read: (text) => path.resolve(text),
  },
  DATABASE_URL: {
    key: "databaseUrl",
    help: "A postgres:// URL, to use PostgreSQL instead of SQLite",
    expects: "a URL like postgres://user:password@host:5432/kircha",
    // Not URL.canParse, which refuses the empty host of a Unix socket's URL.
    read: matching((text) => /^postgres(ql)?:\/\/\S+$/.test(text)),
  },
  SMTP_URL: {
    key: "smtpUrl",
    help: "Mail server for codes: smtp[s]://user:password@host:port",
    expects: "a URL like smtps://user:password@host:465, with the password percent-encoded",
    read: url(({ protocol, hostname }) => /^smtps?:$/.test(protocol) && hostname),
  },
  MAIL_FROM: {
    key: "mailFrom",
    help: "Sender of those e-mails",
    fallback: "Kircha <kircha@localhost>",
    expects: "an address like kircha@example.org or Kircha <kircha@example.org>",
    read: matching((text) => /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/.test(text)),
  },
  KANNEL_URL: {
    key: "kannelUrl",
    help: "Kannel's sendsms URL for codes, with username and password",
    expects: "a URL like http://host:13013/cgi-bin/sendsms?username=NAME&password=SECRET&from=ID",
    read: url((parsed) => isHttp(parsed) && !parsed.username && !parsed.password),
  },
  CODES_PER_HOUR: {
    key: "codesPerHour",
    help: `Most codes sent by SMS, and most by e-mail (${LIMITS.codesInAllPerHour} once either is set)`,
    expects: "a whole number above 0",
    read: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  },
  NOTICE_SMS_PER_DAY: {
    key: "smsPerDay",
    help: "Most unread notices sent by SMS in a day, apart from codes; unset sends none",
    expects: "a whole number",
    read: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  },
  RATE_LIMIT_PER_MINUTE: {
    key: "rateLimitPerMinute",
    help: "Requests from one user, or from one address before sign-in",
    fallback: String(LIMITS.requestsPerMinute),
    expects: "a whole number above 0",
    read: wholeNumber(1, Number.MAX_SAFE_INTEGER),
  },
  TRUST_PROXY: {
    key: "trustProxy",
    help: "Reverse proxies whose X-Forwarded-* headers are believed, or none",
    fallback: "loopback",
    expects: "the proxies' addresses or ranges, like 127.0.0.1,10.0.0.0/8 or loopback, or none",
    read: (text) => text !== "none" && listOf(matching(isProxy))(text),
  },
  CORS_ORIGINS: {
    key: "corsOrigins",
    help: "Other sites that may call the API from a browser",
    expects: "origins separated by commas, like https://app.example.org",
    read: listOf(readOrigin),
  },
  WEB_DIR: {
    key: "webDir",
    help: "Web build to serve instead of the packaged one",
    read: (text) => path.resolve(text),
  },
  APP_ID: {
    key: "appId",
    help: "The phone app's package name and bundle identifier",
    fallback: "org.kircha.app",
    expects: "a name like org.kircha.app",
    read: matching((text) => /^[a-z][\w-]*(\.[\w-]+)+$/i.test(text)),
  },
  ANDROID_CERTIFICATES: {
    key: "androidCertificates",
    help: "SHA-256 of the Android app's signing keys, so that links open it",
    expects: "fingerprints separated by commas, each 32 hex pairs like 14:6D:E9:…",
    read: listOf((text) =>
      /^[\da-f]{2}(:[\da-f]{2}){31}$/i.test(text) ? text.toUpperCase() : undefined,
    ),
  },
  APPLE_TEAM_ID: {
    key: "appleTeamId",
    help: "The Apple team that signs the iOS app, so that links open it",
    expects: "10 capital letters and digits",
    read: matching((text) => /^[A-Z\d]{10}$/.test(text)),
  },
  LOG_LEVEL: {
    key: "logLevel",
    help: `One of ${LOG_LEVELS.join(", ")}; info logs every request`,
    fallback: "warn",
    expects: `one of ${LOG_LEVELS.join(", ")}`,
    read: matching((text) => LOG_LEVELS.includes(text)),
  },
};

/** Reads every setting, and names all the bad ones at once. It never repeats a value: some are secret. */
export function readSettings(env) {
  const settings = {};
  const problems = [];
  for (const [name, { key, fallback, expects, read }] of Object.entries(SETTINGS)) {
    const text = env[name]?.trim() || fallback;
    if (text === undefined) continue;
    settings[key] = read(text);
    if (settings[key] === undefined) problems.push(`${name} must be ${expects}.`);
  }
  if (problems.length > 0) throw new UsageError(problems.join("\n"));

  // The overall limit guards a bill, and printed codes cost nothing.
  const codesPerHour = settings.smtpUrl || settings.kannelUrl ? LIMITS.codesInAllPerHour : NO_LIMIT;
  return { codesPerHour, corsOrigins: [], webDir: BUILT_WEB_APP, ...settings };
}

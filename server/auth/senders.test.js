import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { text as readText } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";
import { SMTPServer } from "smtp-server";
import { startKannel } from "../../scripts/lib/kannel.js";
import { waitFor } from "../../scripts/lib/wait.js";
import { readSettings } from "../settings.js";
import { codeMessage, createSenders, sendText } from "./senders.js";

const codeTo = (contact, language = "en") =>
  codeMessage({ contact, code: "012345", language, validFor: 600_000 });
const PHONE = codeTo("+251911000001");
const EMAIL = codeTo("abel@example.org");

const sendersFor = (env, options) => createSenders(readSettings(env), options);

/** The send fails for the given reason, and the error holds nothing private. */
async function assertNotSent(sending, reason) {
  await assert.rejects(sending, (error) => {
    assert.match(error.message, reason);
    assert.doesNotMatch(error.message, /911000001|example\.org|012345|password/);
    assert.equal(error.cause, undefined);
    return true;
  });
}

async function listening(t, onConnection) {
  const server = net.createServer(onConnection).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close());
  return server.address().port;
}

test("with no gateway, codes are printed", async () => {
  const lines = [];
  const senders = await sendersFor({}, { print: (line) => lines.push(line) });
  await senders.phone(PHONE);
  await senders.email(EMAIL);
  assert.deepEqual(lines, [
    "Sign-in code for +251911000001: 012345",
    "Sign-in code for abel@example.org: 012345",
  ]);
});

test("with one gateway, the other kind of contact is not offered", async () => {
  assert.deepEqual(Object.keys(await sendersFor({ SMTP_URL: "smtp://127.0.0.1:1" })), ["email"]);
  assert.deepEqual(Object.keys(await sendersFor({ KANNEL_URL: "http://127.0.0.1:1" })), ["phone"]);
});

test("a gateway that never answers is given up on", async (t) => {
  const port = await listening(t, (socket) => socket.resume().unref());
  const senders = await sendersFor(
    { SMTP_URL: `smtp://127.0.0.1:${port}`, KANNEL_URL: `http://127.0.0.1:${port}` },
    { timeoutMs: 100 },
  );
  await assertNotSent(senders.email(EMAIL), /SMTP_URL.*ETIMEDOUT/);
  await assertNotSent(senders.phone(PHONE), /KANNEL_URL.*TimeoutError/);
});

test("a gateway that hangs up is an error", async (t) => {
  const port = await listening(t, (socket) => socket.once("data", () => socket.destroy()));
  const senders = await sendersFor({ KANNEL_URL: `http://127.0.0.1:${port}` });
  await assertNotSent(senders.phone(PHONE), /KANNEL_URL/);
});

describe("through an SMTP server", () => {
  const inbox = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss:w/rd" ? done(null, { user: username }) : done(new Error("Bad password")),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("nobody") ? new Error(`No such user ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const [headers, body] = (await readText(stream)).split("\r\n\r\n");
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ from: envelope.mailFrom.address, to, headers, body });
      done();
    },
  });
  const mailer = (password = "p@ss:w/rd") =>
    sendersFor({
      SMTP_URL: `smtp://kircha:${encodeURIComponent(password)}@127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: "Kircha <codes@example.org>",
    });

  before(() => once(server.listen(0, "127.0.0.1"), "listening"));
  after(() => server.close());

  test("the code reaches its one recipient", async () => {
    await (await mailer()).email(EMAIL);
    const { from, to, headers, body } = inbox.pop();
    assert.equal(from, "codes@example.org");
    assert.deepEqual(to, ["abel@example.org"]);
    assert.match(headers, /^Subject: Your Kircha sign-in code/m);
    assert.match(body, /^012345 is your/);
  });

  test("Amharic arrives intact", async () => {
    await (await mailer()).email(codeTo(EMAIL.contact, "am"));
    const { headers, body } = inbox.pop();
    assert.match(headers, /charset=utf-8/);
    assert.match(Buffer.from(body, "base64").toString(), /ኮድዎ 012345 ነው።/);
  });

  test("a wrong password and a refused recipient are errors", async () => {
    await assertNotSent((await mailer("wrong")).email(EMAIL), /EAUTH.*535/);
    const unknown = { ...EMAIL, contact: "nobody@example.org" };
    await assertNotSent((await mailer()).email(unknown), /EENVELOPE.*550/);
  });
});

describe("through Kannel and its fake SMS centre", () => {
  let kannel;
  before(async () => (kannel = await startKannel()));
  after(() => kannel?.stop());

  async function delivered(message) {
    await sendText(await sendersFor({ KANNEL_URL: kannel.url }), message);
    return waitFor("the SMS", () => kannel.messages().find(({ to }) => to === message.contact));
  }

  test("English goes as one 7-bit message", async () => {
    assert.deepEqual(await delivered(PHONE), {
      from: "Kircha",
      to: "+251911000001",
      coding: "text",
      text: "012345 is your Kircha sign-in code. Do not give it to anyone.",
    });
  });

  test("Amharic goes whole, as one UCS-2 message", async () => {
    assert.deepEqual(await delivered(codeTo("+251711000002", "am")), {
      from: "Kircha",
      to: "+251711000002",
      coding: "ucs-2",
      text: "የቅርጫ መግቢያ ኮድዎ 012345 ነው። ለማንም አይስጡ።",
    });
  });

  test("a wrong password is an error", async () => {
    const { phone } = await sendersFor({ KANNEL_URL: kannel.url.replace("sample", "wrong") });
    await assertNotSent(phone(PHONE), /HTTP 403/);
  });
});

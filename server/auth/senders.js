import { LIMITS, MINUTE, contactKind } from "#rules";

// Each text fits one SMS: 160 Latin characters, or 70 once any is Ethiopic.
const WORDING = {
  en: {
    subject: "Your Kircha sign-in code",
    text: (code) => `${code} is your Kircha sign-in code. Do not give it to anyone.`,
  },
  am: {
    subject: "የቅርጫ መግቢያ ኮድዎ",
    text: (code) => `የቅርጫ መግቢያ ኮድዎ ${code} ነው። ለማንም አይስጡ።`,
  },
};

/** A sign-in code as a message for `sendText`. */
export function codeMessage({ contact, code, language, validFor }) {
  const { subject, text } = WORDING[language];
  return { contact, code, subject, text: text(code), validFor };
}

// A gateway's own words can repeat the recipient or the URL's password, and errors are logged.
// Only its error codes are passed on.
function notSent(setting, ...codes) {
  const code = [setting, ...codes].filter(Boolean).join(" ");
  return Object.assign(new Error(`The gateway took no message: ${code}`), { code });
}

async function mailSender({ smtpUrl, mailFrom, timeoutMs }) {
  const { createTransport } = await import("nodemailer");
  // Given a URL, nodemailer ignores every other option, so the timeouts go in its query.
  const url = new URL(smtpUrl);
  for (const name of ["dnsTimeout", "connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, timeoutMs);
  }
  const transport = createTransport(url.href);

  return async ({ contact, subject, text }) => {
    // As an object the address is one recipient; a string would be parsed as a list.
    const to = { name: "", address: contact };
    await transport.sendMail({ from: mailFrom, to, subject, text }).catch((error) => {
      throw notSent("SMTP_URL", error.code, error.command, error.responseCode);
    });
  };
}

function smsSender({ kannelUrl, timeoutMs }) {
  return async ({ contact, text, validFor }) => {
    const url = new URL(kannelUrl);
    url.searchParams.set("to", contact);
    url.searchParams.set("text", text);
    url.searchParams.set("charset", "UTF-8");
    // Coding 2 is UCS-2. In the default 7-bit coding, Ethiopic letters arrive as question marks.
    url.searchParams.set("coding", /^[ -~]*$/.test(text) ? "0" : "2");
    if (validFor) url.searchParams.set("validity", Math.ceil(validFor / MINUTE));

    const signal = AbortSignal.timeout(timeoutMs);
    const response = await fetch(url, { signal, redirect: "manual" }).catch((error) => {
      throw notSent("KANNEL_URL", error.cause?.code ?? error.name);
    });
    await response.body?.cancel();
    if (!response.ok) throw notSent("KANNEL_URL", "HTTP", response.status);
  };
}

/**
 * A sender for each kind of contact that is offered. Codes are printed only on a server with no
 * gateway at all, so that a real server's output never lets its reader sign in as someone else.
 */
export async function createSenders(
  settings,
  { print = console.log, timeoutMs = LIMITS.gatewayWait } = {},
) {
  const { smtpUrl, mailFrom, kannelUrl } = settings;
  if (!smtpUrl && !kannelUrl) {
    const show = async ({ contact, code, text }) =>
      print(code ? `Sign-in code for ${contact}: ${code}` : `Message for ${contact}: ${text}`);
    return { phone: show, email: show };
  }
  return {
    ...(kannelUrl && { phone: smsSender({ kannelUrl, timeoutMs }) }),
    ...(smtpUrl && { email: await mailSender({ smtpUrl, mailFrom, timeoutMs }) }),
  };
}

/**
 * Sends `{ contact, subject, text, validFor? }` by SMS, which has no subject and is dropped if it
 * is still undelivered after `validFor` milliseconds, or by e-mail. Throws if the gateway did not
 * take it. The contact's kind must have a sender.
 */
export const sendText = (senders, message) => senders[contactKind(message.contact)](message);

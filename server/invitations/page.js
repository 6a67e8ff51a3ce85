import escape from "escape-html";
import Negotiator from "negotiator";
import { describeInvitation, idField, validate } from "#rules";
import { findInvitation } from "./read.js";

const LANGUAGES = ["en", "am"];

function card(invitation, language) {
  const { lead, rows } = describeInvitation(invitation, language);
  const lines = rows.map(({ label, value }) => `<dt>${label}</dt><dd>${escape(value)}</dd>`);
  return `<article data-invitation="${escape(JSON.stringify(invitation))}">
    <p>${lead}</p><h1>${escape(invitation.title)}</h1><dl>${lines.join("")}</dl></article>`;
}

/** Telegram fetches a preview once for a whole chat, so it is in both languages. */
function previewTags(invitation, origin) {
  const summary = (language) => {
    const { lead, rows } = describeInvitation(invitation, language);
    return [lead, ...rows.map(({ label, value }) => `${label}: ${value}`)].join(" · ");
  };
  return Object.entries({
    type: "website",
    site_name: "Kircha · ቅርጫ",
    title: invitation.title,
    description: ["am", "en"].map(summary).join("\n"),
    image: `${origin}/icon-192.png`,
  })
    .map(([name, content]) => `<meta property="og:${name}" content="${escape(content)}">`)
    .join("");
}

/** The app's page with the group of its address written in, to be read before any script runs. */
export async function withInvitation(ctx, request, page) {
  const { value: id } = validate(idField, request.params.id);
  const invitation = id && (await findInvitation(ctx, id));
  if (!invitation) return page;
  const language = new Negotiator(request).language(LANGUAGES) ?? "en";
  const tags = previewTags(invitation, `${request.protocol}://${request.host}`);
  const parts = {
    '<html lang="en">': `<html lang="${language}">`,
    "<title>Kircha</title>": `<title>${escape(invitation.title)} · Kircha</title>${tags}`,
    "<!-- invitation -->": card(invitation, language),
  };
  // In one pass, so that nothing in a title is taken for a marker.
  return page.replace(new RegExp(Object.keys(parts).join("|"), "g"), (marker) => parts[marker]);
}

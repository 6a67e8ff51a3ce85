import { parseContact } from "#rules";
import { createClient } from "./client.js";
import { createScenes } from "./scenes.js";

/** Stands where the test client expects an app, and sends its requests to a server's `url`. */
function overHttp(server) {
  return {
    async inject({ method, url, payload, headers }) {
      const isJson = payload !== undefined && !Buffer.isBuffer(payload);
      const response = await fetch(server.url + url, {
        method: method.toUpperCase(),
        headers: { ...(isJson && { "content-type": "application/json" }), ...headers },
        body: isJson ? JSON.stringify(payload) : payload,
      });
      const rawPayload = Buffer.from(await response.arrayBuffer());
      const body = rawPayload.toString();
      return {
        statusCode: response.status,
        headers: Object.fromEntries(response.headers),
        rawPayload,
        body,
        json: () => JSON.parse(body),
      };
    },
  };
}

/** The scenes, played against a process from `startServerProcess`. */
export function scenesOn(server) {
  const codes = new Map();
  async function inject(request) {
    const reply = await overHttp(server).inject(request);
    if (request.url === "/auth/request-code" && reply.statusCode === 204) {
      const contact = parseContact(request.payload.contact);
      codes.set(contact, await server.takeCode(contact));
    }
    return reply;
  }
  return { codes, ...createScenes({ app: { inject }, codes, now: Date.now }) };
}

/** The same user, talking to another process. With no refresh, the token itself has to hold. */
export const through = (server, { token, user } = {}) =>
  createClient(overHttp(server), { token, user });

import { describeError } from "@kircha/rules";
import { AxiosError, AxiosHeaders } from "axios";

import { http } from "../api/http";

class Reply {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

/** A reply with its own status or headers. Any other value is the body of a 200. */
export const reply = (status, data, headers) => new Reply(status, data, headers);

/** The server's refusal. `fields` maps a field's name to its error code. */
export function refusal(status, code, { params, fields } = {}) {
  const described = Object.entries(fields ?? {}).map(([name, why]) => [name, describeError(why)]);
  return reply(status, {
    ...describeError(code, params),
    ...(fields && { fields: Object.fromEntries(described) }),
  });
}

/** The connection drops. */
export const NO_REPLY = Symbol("no reply");

/**
 * Answers the app's requests at the axios adapter, from `{"GET /path": reply or (request) => reply}`.
 * A key with a query wins over the same path without one. Anything else is a 404.
 */
export function answerRequests(initial = {}) {
  const replies = { "HEAD /health": reply(204), ...initial };
  const requests = [];

  http.defaults.adapter = async (config) => {
    const [path, search] = config.url.split("?");
    const method = config.method.toUpperCase();
    const request = {
      route: `${method} ${path}`,
      query: Object.fromEntries(new URLSearchParams(search)),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
      config,
    };
    requests.push(request);
    const key = [`${method} ${config.url}`, request.route].find((name) => name in replies);
    const planned = key ? replies[key] : refusal(404, "not_found");
    const answer = await (typeof planned === "function" ? planned(request) : planned);
    if (answer === NO_REPLY) throw new AxiosError("Network Error", "ERR_NETWORK", config);

    const { status, data, headers } = answer instanceof Reply ? answer : reply(200, answer);
    const response = { status, data, headers: new AxiosHeaders(headers), config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError("Refused", "ERR_BAD_RESPONSE", config, null, response);
  };

  return {
    requests,
    /** The bodies sent to a route such as "POST /groups", in order. */
    sent: (route) => requests.filter((r) => r.route === route).map(({ body }) => body),
    reply: (changes) => Object.assign(replies, changes),
  };
}

const VERBS = ["get", "post", "put", "patch", "delete"];

/**
 * Calls the API by injection, as one signed-in user or as nobody. `client.post(url, body)` gives
 * the response body and throws on a refusal; `client.try.post(url, body)` gives
 * `{ status, body, headers, raw }` whatever happens. The bearer token is renewed as the app would.
 */
export function createClient(app, session = {}) {
  const client = { ...session, try: {} };

  async function send(method, url, payload, headers) {
    const authorization = client.token ? { authorization: `Bearer ${client.token}` } : {};
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isJson = reply.headers["content-type"]?.includes("json") && reply.body;
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
      headers: reply.headers,
      raw: reply.rawPayload,
    };
  }

  for (const verb of VERBS) {
    client.try[verb] = async (...request) => {
      const reply = await send(verb, ...request);
      if (reply.status !== 401 || !client.refreshToken) return reply;
      client.token = (
        await send("post", "/auth/refresh", { refreshToken: client.refreshToken })
      ).body.token;
      return send(verb, ...request);
    };
    client[verb] = async (...request) => {
      const { status, body } = await client.try[verb](...request);
      if (status >= 400)
        throw new Error(`${verb} ${request[0]}: ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}

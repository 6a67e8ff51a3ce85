import assert from "node:assert/strict";
import { after, before } from "node:test";
import { startTestServer } from "./server.js";

/** One server for a test file's tests. Its fields are there once they start. */
export function useServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close());
  return server;
}

/** Asserts that a `client.try` request was refused with this status and code. Returns the body. */
export async function refused(request, status, code) {
  const { status: actual, body } = await request;
  assert.deepEqual([actual, body.code], [status, code]);
  return body;
}

/** Asserts that `actual` has these fields, whatever else it has. */
export function has(actual, expected) {
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])),
    expected,
  );
}

export const statusesOf = async (requests) =>
  (await Promise.all(requests)).map(({ status }) => status).sort();

export const noticeTypes = async (client) =>
  (await client.get("/notices")).items.map(({ type }) => type);

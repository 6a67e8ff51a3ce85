import { isAxiosError, isCancel } from "axios";

import { setOnline } from "../store/connection";
import { forgetCredential, readCredential, saveCredential } from "../store/credential";
import { currentUserId, expireSession, updateUser } from "../store/session";
import { ApiError, fromAxiosError } from "./ApiError";
import { http } from "./http";
import { checkReachable } from "./reachability";

export { url } from "./address";

const TRANSFER_TIMEOUT_MS = 90_000;

// The bearer token lives here and nowhere else.
let token = null;
let refreshing = null;

export async function keepTokens(reply) {
  await saveCredential(reply.refreshToken);
  token = reply.token;
}

export async function forgetTokens() {
  token = null;
  await forgetCredential();
}

/** A request that needs no sign-in. */
export async function send(config) {
  try {
    const response = await http.request(config);
    setOnline(true);
    return response;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    if (!error.response) checkReachable();
    throw fromAxiosError(error);
  }
}

const leadToSignIn = () => Promise.all([forgetTokens(), expireSession()]);

async function renewToken() {
  const userId = currentUserId();
  const refused = new ApiError({ code: "signed_out", status: 401 });
  if (!userId) throw refused;
  const refreshToken = (await readCredential()) ?? undefined;
  const reply = await send({ method: "post", url: "/auth/refresh", data: { refreshToken } }).then(
    ({ data }) => data,
    (error) => {
      if (error.status !== 401) throw error;
    },
  );
  if (userId !== currentUserId()) throw refused;
  // Another tab of the same browser may have signed in as someone else.
  if (!reply || reply.user.id !== userId) {
    await leadToSignIn();
    throw refused;
  }
  await keepTokens(reply);
  updateUser(reply.user);
}

/** However many requests need a new token at once, one refresh is sent. */
function refresh() {
  refreshing ??= renewToken().finally(() => {
    refreshing = null;
  });
  return refreshing;
}

let addedHeaders;

/** Adds `headers` to the requests that `start` makes before it returns. */
export function withHeaders(headers, start) {
  addedHeaders = headers;
  try {
    return start();
  } finally {
    addedHeaders = undefined;
  }
}

/** A request as the signed-in user. Resolves to the whole response. */
export async function request(config) {
  const headers = { ...config.headers, ...addedHeaders };
  const attempt = () =>
    send({ ...config, headers: { ...headers, Authorization: `Bearer ${token}` } });
  if (!token) await refresh();
  const tried = token;
  try {
    return await attempt();
  } catch (error) {
    if (error.status !== 401) throw error;
    if (!token || token === tried) await refresh();
  }
  try {
    return await attempt();
  } catch (error) {
    if (error.status === 401) await leadToSignIn();
    throw error;
  }
}

const body = async (config) => (await request(config)).data;

export const get = (url, config) => body({ ...config, url });
export const post = (url, data = {}) => body({ method: "post", url, data });
export const put = (url, data) => body({ method: "put", url, data });
export const patch = (url, data) => body({ method: "patch", url, data });
export const remove = (url) => body({ method: "delete", url });

/** Posts a FormData. `onProgress` gets a fraction from 0 to 1. */
export const upload = (url, data, onProgress) =>
  body({
    method: "post",
    url,
    data,
    // Without it, axios on a phone labels the body as URL-encoded. The platform adds the boundary.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });

/** Fetches a file as an ArrayBuffer. */
export const download = (url) =>
  get(url, { responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS });

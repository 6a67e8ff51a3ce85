import { currentUserId } from "../store/session";
import { cache } from "../store/userData";
import { url } from "./address";
import { ApiError } from "./ApiError";
import { get, request } from "./client";

const latestRequest = new Map();

/** Brings the saved copy of a resource up to date. Unchanged data costs a 304 and no redraw. */
export async function loadResource(address) {
  const userId = currentUserId();
  const saved = cache.get(address);
  const pending = request({ url: address, headers: { "If-None-Match": saved?.etag } });
  latestRequest.set(address, pending);
  // Replies can overtake each other, and can outlive the session that asked.
  const wanted = () => latestRequest.get(address) === pending && currentUserId() === userId;
  try {
    const { status, data, headers } = await pending;
    if (!wanted()) return;
    if (status === 304) cache.touch(address);
    else if (data && typeof data === "object") cache.set(address, { data, etag: headers.etag });
    else throw new ApiError({ code: "unexpected", status: 502 });
  } catch (error) {
    if (wanted() && (error.status === 403 || error.status === 404)) cache.remove(address);
    throw error;
  }
}

/** Saves what an action returned as a resource's data, so that the next screen draws at once. */
export const primeResource = (address, data) => cache.set(address, { data });

export const loadPage = (address, cursor) => get(url(address, { cursor }));

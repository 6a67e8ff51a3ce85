import { currentUserId } from "../store/session";
import { cache } from "../store/userData";
import { url } from "./address";
import { ApiError } from "./ApiError";
import { get, request } from "./client";

// Replies can overtake each other, so each address remembers how new its saved copy is.
let serial = 0;
const savedSerials = new Map();
const startingLoads = new Map();

const changeListeners = new Set();

/** Calls `listener` when a screen finds that its saved copy was out of date. */
export function onOutdatedCopy(listener) {
  changeListeners.add(listener);
  return () => changeListeners.delete(listener);
}

async function load(address, stamp) {
  const userId = currentUserId();
  const mine = ++serial;
  const saved = cache.get(address);

  function keep(entry) {
    if (currentUserId() !== userId || savedSerials.get(address) > mine) return;
    savedSerials.set(address, mine);
    if (!entry) cache.remove(address);
    else if (entry === cache.get(address)) cache.touch(address);
    else cache.set(address, entry);
  }

  try {
    const headers = { "If-None-Match": saved?.etag };
    const reply = await request({ url: address, headers });
    if (reply.status === 304) return keep(stamp ? { ...saved, stamp } : saved);
    // A Wi-Fi login page answers 200 to anything.
    if (!reply.data || typeof reply.data !== "object")
      throw new ApiError({ code: "unexpected", status: 502 });
    keep({ data: reply.data, etag: reply.headers.etag, stamp });
    if (saved?.etag && !stamp) changeListeners.forEach((listener) => listener());
  } catch (error) {
    if (error.status === 403 || error.status === 404) keep(null);
    throw error;
  }
}

/**
 * Brings the saved copy of a resource up to date. Unchanged data costs a 304 and no redraw, and
 * parts of a screen that ask at the same moment share one request.
 */
export function loadResource(address) {
  if (!startingLoads.has(address)) {
    const loading = Promise.resolve().then(() => {
      startingLoads.delete(address);
      return load(address);
    });
    startingLoads.set(address, loading);
  }
  return startingLoads.get(address);
}

/** The same, noting on the copy which state of the server it is at least as new as. */
export const loadCopy = load;

/** Saves what an action returned as a resource's data, so that the next screen draws at once. */
export function primeResource(address, data, etag) {
  savedSerials.set(address, ++serial);
  cache.set(address, { data, etag });
}

export const loadPage = (address, cursor) => get(url(address, { cursor }));

import { post, request, url } from "./client";

// The server holds a request for up to 25 s.
const WAIT_TIMEOUT_MS = 40_000;

export const noticesUrl = () => url("/notices");

/** Answers at once if anything happened since `marker`, and otherwise when something does. */
export const waitForNotices = (marker, signal) =>
  request({ url: url("/notices", { after: marker }), signal, timeout: WAIT_TIMEOUT_MS });

export const markNoticesRead = (ids) => post("/notices/read", { ids });

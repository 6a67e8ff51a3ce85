import { create } from "axios";

import { API_URL } from "./address";

/** The one axios instance. Use it through client.js, which adds sign-in and the error shape. */
export const http = create({
  baseURL: API_URL,
  // A phone would keep the web app's session cookie, outside the secure store. A browser still
  // sends it to its own site.
  withCredentials: false,
  timeout: 15_000,
  validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
});

/** The server's address. Empty in the web build, which the server itself serves. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

/** `url("/groups/:id", {id, city})` fills the path and puts the other set values in the query. */
export function url(pattern, params = {}) {
  const rest = { ...params };
  const path = pattern.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(params[name]);
  });
  const query = Object.entries(rest)
    .filter(([, value]) => value != null && value !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  if (!query) return path;
  return `${path}${path.includes("?") ? "&" : "?"}${query}`;
}

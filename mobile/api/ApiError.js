/**
 * The one shape of a failure: the server's `{code, message, params?, fields?}` with its HTTP
 * status, or status 0 and the code `network` or `timeout` when no reply came.
 */
export class ApiError extends Error {
  constructor({ code, message = code, params, fields, status = 0 }) {
    super(message);
    Object.assign(this, { name: "ApiError", code, params, fields, status });
  }

  /** Whether sending the very same request again could succeed. */
  get retryable() {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

const BY_STATUS = { 429: "too_often", 502: "busy", 503: "busy", 504: "busy" };

export function fromAxiosError({ response, code }) {
  if (!response) return new ApiError({ code: code === "ECONNABORTED" ? "timeout" : "network" });
  const { status, data } = response;
  // A proxy or a Wi-Fi login page answers in its own words, with no code of ours.
  const known = typeof data?.code === "string" ? data : { code: BY_STATUS[status] ?? "unexpected" };
  return new ApiError({ ...known, status });
}

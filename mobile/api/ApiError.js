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

export function fromAxiosError({ response, code }) {
  if (!response) return new ApiError({ code: code === "ECONNABORTED" ? "timeout" : "network" });
  const { status, data } = response;
  // A proxy or a Wi-Fi login page answers in its own words, with no code of ours.
  return new ApiError(
    typeof data?.code === "string" ? { ...data, status } : { code: "unexpected", status },
  );
}

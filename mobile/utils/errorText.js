/** The user's words for a failed request or a field's problem, both `{code, params?}`. */
export function errorText(t, { code, params }) {
  return t([`errors.${code}`, "errors.unexpected"], { replace: params });
}

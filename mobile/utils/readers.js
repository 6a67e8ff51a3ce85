import { readKg, toKg } from "@kircha/rules";

/** Typed kg as the API takes it: `{value}` in kg, or `{error}`. */
export function readApiKg(text) {
  const { value, error } = readKg(text);
  return error ? { error } : { value: toKg(value) };
}

/** A reader for a field that may be left empty, and then gives `empty`. */
export const optional = (read, empty) => (text) =>
  String(text ?? "").trim() === "" ? { value: empty } : read(text);

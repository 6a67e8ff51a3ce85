import { readKg, toDecimal, toHundredths, toKg } from "@kircha/rules";

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object ?? {}).map(([id, value]) => [id, change(value)]));

/** Typed weights by cut id: the readable ones in hundredths, and why not for the others. */
export function readTypedWeights(typed) {
  const weights = {};
  const errors = {};
  for (const [id, text] of Object.entries(typed ?? {})) {
    const { value, error } = readKg(text);
    if (!error) weights[id] = value;
    else if (error !== "required") errors[id] = error;
  }
  return { weights, errors };
}

/** Typed weights as the API takes them: `{value}` with the blank ones left out, or `{error}`. */
export function readCutWeights(typed) {
  const { weights, errors } = readTypedWeights(typed);
  const [error] = Object.values(errors);
  return error ? { error } : { value: mapValues(weights, toKg) };
}

/** A group's saved weights as text, to fill a form. */
export const typedCutWeights = (saved) => mapValues(saved, (kg) => toDecimal(toHundredths(kg)));

// Makes values that a JSON Schema from the OpenAPI document forbids. `pick(items)` is the dice.

const OF_TYPE = {
  string: ["text", "12", ""],
  number: [0, 7, -1.5, 1e308],
  boolean: [true, false],
  array: [[], [[[]]], [1, "a"]],
  object: [{ $ne: null }, { toString: 1 }, { length: 1e9 }],
};
const BAD_TEXT = ["a\0b", "\ud800 half", "x".repeat(6000), "\u0007\u001b[2J"];

const typesOf = (schema) =>
  (schema.anyOf ?? schema.oneOf ?? [schema]).map(({ type, enum: choices, const: only }) =>
    type === "integer" ? "number" : (type ?? typeof (only ?? choices[0])),
  );

function wrongValues(schema) {
  const allowed = typesOf(schema);
  const wrong = Object.entries(OF_TYPE).flatMap(([type, values]) =>
    allowed.includes(type) ? [] : values,
  );
  if (!allowed.includes("null")) wrong.push(null);
  if (allowed.includes("string")) wrong.push(...BAD_TEXT);
  if (schema.enum || schema.format === "uuid")
    wrong.push("'; drop table users; --", "<script>", "constructor");
  if (schema.minimum !== undefined) wrong.push(schema.minimum - 1, -1e21);
  if (schema.maximum !== undefined) wrong.push(schema.maximum + 1, 2 ** 53, 1e308);
  if (schema.type === "integer") wrong.push(1.5);
  if (schema.maxItems !== undefined) wrong.push(Array(schema.maxItems + 1).fill("cash"));
  return wrong;
}

/** Of a union's objects, the one whose fixed field the value has. */
function branchFor(schema, value) {
  const fits = ({ properties = {} }) =>
    Object.entries(properties).every(([name, field]) => {
      const only = field.const ?? (field.enum?.length === 1 ? field.enum[0] : undefined);
      return only === undefined || value?.[name] === only;
    });
  return (
    (schema.anyOf ?? schema.oneOf)?.find((branch) => branch.properties && fits(branch)) ?? schema
  );
}

/** `value` with exactly one thing wrong, at any depth. */
export function malform(union, value, pick) {
  const schema = branchFor(union, value);
  if (schema.items && value?.length > 0 && pick([true, false]))
    return [malform(schema.items, value[0], pick)];
  if (!schema.properties || !value) return pick(wrongValues(schema));

  const how = pick(["field", "field", "field", "field", "missing", "extra"]);
  const required = (schema.required ?? []).filter((name) => name in value);
  if (how === "extra")
    return { ...value, [pick(["role", "status", "paidCents", "constructor", "\0"])]: "operator" };
  if (how === "missing" && required.length > 0) return { ...value, [pick(required)]: undefined };
  const name = pick(Object.keys(schema.properties));
  return { ...value, [name]: malform(schema.properties[name], value[name], pick) };
}

export const BAD_IDS = [
  "7",
  "null",
  "%00",
  "%ff",
  "..%2F..",
  "'%20or%201=1",
  "x".repeat(300),
  "00000000-0000-4000-8000-000000000000",
];
export const BAD_QUERY_VALUES = ["a\0b", "x".repeat(600), "\u0007"];
export const BAD_JSON = [
  "{",
  "[]",
  '"text"',
  "{'a':1}",
  '{"__proto__":{"role":"operator"}}',
  `${"[".repeat(20_000)}${"]".repeat(20_000)}`,
];

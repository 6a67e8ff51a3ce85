import swagger from "@fastify/swagger";
import { toJsonSchema } from "@valibot/to-json-schema";

// Checks written as functions have no JSON Schema form; the field's description covers them.
const jsonSchema = (schema) => toJsonSchema(schema, { errorMode: "ignore" });

const ERROR = {
  description: "A refusal",
  type: "object",
  required: ["code", "message"],
  properties: {
    code: { type: "string" },
    message: { type: "string" },
    params: { type: "object" },
    fields: { type: "object" },
  },
};

function describe({ url, route }) {
  const { api } = route.config ?? {};
  if (!api) return { url, schema: { hide: true } };
  const status = api.status ?? 200;
  const type = status === 204 ? "null" : api.produces ? "string" : "object";
  const schema = {
    summary: api.summary,
    security: api.open ? [] : [{ bearer: [] }],
    response: { [status]: { description: api.summary, type }, "4xx": ERROR },
  };
  if (api.produces) schema.produces = [api.produces];
  if (api.query) schema.querystring = jsonSchema(api.query);
  if (api.body) schema.body = jsonSchema(api.body);
  if (api.upload) {
    schema.consumes = ["multipart/form-data"];
    const properties = { [api.upload]: { type: "string", format: "binary" } };
    schema.body = { type: "object", required: [api.upload], properties };
  }
  return { url, schema };
}

/** Collects the routes added after it into `app.swagger()`. */
export const registerOpenApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Kircha API", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: describe,
  });

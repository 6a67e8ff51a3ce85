import { describeError } from "#rules";

/** A request that is turned down on purpose. Thrown inside a command, it rolls the command back. */
export class Refusal extends Error {
  constructor(status, code, { params, fields } = {}) {
    const body = { ...describeError(code, params), fields };
    super(body.message);
    this.statusCode = status;
    this.body = body;
  }
}

export function refuse(status, code, details) {
  throw new Refusal(status, code, details);
}

export const notFound = () => refuse(404, "not_found");
export const forbidden = () => refuse(403, "forbidden");
export const conflict = (code, params) => refuse(409, code, { params });

/** A refusal that the app can show beside one field. */
export const refuseField = (field, code, params, status = 400) =>
  refuse(status, code, { params, fields: { [field]: describeError(code, params) } });

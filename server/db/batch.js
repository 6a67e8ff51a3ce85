import { rememberByList } from "./remember.js";

const DIVISION_BY_ZERO = "22012";

/** One statement that does every write, and fails as a whole if any of them finds no row. */
const merge = rememberByList((statements) => {
  let count = 0;
  const steps = statements
    .map((sql, at) => `w${at} as (${sql}\nreturning 1)`)
    .join(", ")
    .replace(/\$\d+/g, () => `$${(count += 1)}`);
  const checks = statements.map((_, at) => `when not exists (table w${at}) then 0`).join(" ");
  // Plain SQL has no statement that raises an error.
  return `with ${steps} select 1 / (case ${checks} else 1 end)`;
});

/**
 * Takes the place of a PostgreSQL transaction for prepared writes of one row each, and saves them
 * as a single statement. Reads go to `outside`, and see none of the writes.
 */
export class Batch {
  writes = [];

  constructor(outside) {
    this.outside = outside;
  }

  /** Saves all of the writes and gives true, or none of them if one finds no row to write. */
  async save() {
    const { query, queryId } = this.writes[0];
    const parameters = [].concat(...this.writes.map((write) => write.parameters));
    try {
      await this.outside.executeQuery({
        sql: merge(this.writes.map((write) => write.sql)),
        parameters,
        query,
        queryId,
      });
      return true;
    } catch (error) {
      if (error.code === DIVISION_BY_ZERO) return false;
      throw error;
    }
  }
}

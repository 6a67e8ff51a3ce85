import { scratchFolder } from "../../scripts/lib/files.js";
import { createClient } from "./client.js";
import { createClock, createPostgresDatabase, startTestServer } from "./server.js";

/** The `place` of an empty database that outlasts a server: PostgreSQL if the tests run on it. */
export async function newPlace() {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return { place: { dataDir: scratchFolder() }, drop() {} };
  const { url, drop } = await createPostgresDatabase(cluster);
  return { place: { databaseUrl: url }, drop };
}

/**
 * A test server with `restartAt(time)`, which stops it and starts it again at that time, and
 * `as(client)`, which is the same user on the server that runs now.
 */
export async function startRestartable(t) {
  const { place, drop } = await newPlace();
  const options = { clock: createClock(), database: place };
  const server = await startTestServer(options);
  t.after(() => server.close().then(drop));
  return Object.assign(server, {
    as: ({ refreshToken }) => createClient(server.app, { refreshToken }),
    async restartAt(time) {
      await server.close();
      options.clock.set(time);
      Object.assign(server, await startTestServer(options));
    },
  });
}

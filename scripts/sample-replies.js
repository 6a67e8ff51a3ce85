// Prints what the real server replies in one of server/testing/samples, for the app's tests.
import { startTestServer } from "../server/testing/server.js";

const { default: collect } = await import(`../server/testing/samples/${process.argv[2]}.js`);
const server = await startTestServer({ database: {} });
process.stdout.write(JSON.stringify(await collect(server)));
await server.close();

// Saves this release's stored data, with one record of every kind, for later releases to open.
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { backup } from "../server/db/backup.js";
import { furnishGroup, furnishOrder, signInCast } from "../server/testing/everything.js";
import { REQUESTS, send } from "../server/testing/requests.js";
import { startTestServer } from "../server/testing/server.js";
import { ROOT } from "./lib/files.js";

const { version } = JSON.parse(readFileSync(path.join(ROOT, "package.json")));
const target = path.join(ROOT, "server/testing/releases", version);
if (existsSync(`${target}.sqlite.gz`)) throw new Error(`Release ${version} is already kept.`);

const dataDir = mkdtempSync(path.join(os.tmpdir(), "kircha-"));
const server = await startTestServer({ database: { dataDir } });
const cast = await signInCast(server);
const scenes = { none: {}, order: await furnishOrder(server, cast) };
for (const stage of ["open", "funded", "ready"])
  scenes[stage] = await furnishGroup(server, cast, stage);

const { organizer, owner, fellow } = cast;
const { open, ready } = scenes;
const reason = { reason: "Sample reason" };
await owner.post(`/contributions/${open.rejected.id}/retract`);
await organizer.post(`/refunds/${open.refund.id}/void`, reason);
await organizer.post(`/contributions/${open.confirmed.id}/reverse`, reason);
await organizer.patch(`/groups/${open.group.id}`, { agreementText: "የተሻሻለ ስምምነት (sample)" });
await fellow.post(`/memberships/${open.fellowMembership.id}/withdraw`);
await organizer.post(`/groups/${ready.group.id}/portions/marks`, {
  marks: [{ membershipId: ready.membership.id, met: true }],
});
await organizer.post(`/fulfilments/${ready.fulfilment.id}/handover`, {
  code: ready.confirmationCode,
});
await organizer.post(`/memberships/${ready.fellowMembership.id}/missed`);
await organizer.post(`/groups/${scenes.funded.group.id}/cancel`, reason);
await server.anonymous.post("/auth/request-code", { contact: "sample@example.org" });

const reads = [];
for (const { route, scene, allowed, make } of REQUESTS) {
  if (!route.startsWith("GET") || allowed.includes("signedOut")) continue;
  const client = allowed.includes("owner") ? owner : cast[allowed[0]];
  const request = await make(scenes[scene], server);
  const { body, raw } = await send(client, route, request);
  const reply = typeof body === "object" ? body : raw.toString("base64");
  reads.push({ route, request, refreshToken: client.refreshToken, reply });
}
const rows = await server.db
  .selectFrom("kysely_migration")
  .select("name")
  .orderBy("name")
  .execute();
await backup(server.db, `${target}.backup`);
await server.close();

writeFileSync(`${target}.sqlite.gz`, gzipSync(readFileSync(path.join(dataDir, "kircha.sqlite"))));
writeFileSync(
  `${target}.json.gz`,
  gzipSync(JSON.stringify({ migration: rows.at(-1).name, reads })),
);
rmSync(dataDir, { recursive: true });

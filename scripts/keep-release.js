// Saves this release's stored data, with one record of every kind, for later releases to open.
import { randomUUID } from "node:crypto";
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

// A named member, money from a bank's message and moved on, pieces and lots.
const office = await server.groupAt("open", {
  organizer,
  members: [owner, "Sample Elder"],
  shares: [1, 1],
  terms: { listed: false, slaughterAt: "2027-01-12T02:00:00Z", contactPhone: "0900000000" },
});
const [sons, elders] = office.memberships;
const group = `/groups/${office.group.id}`;
await server.pay(organizer, sons, { amountCents: 3_000_000, messageKey: "SAMPLEKEY1" });
await owner.post(`/memberships/${sons.id}/move`, {
  toMembershipId: elders.id,
  amountCents: 1_500_000,
});
await organizer.patch(group, { expectedPriceCents: 3_200_000 });
const income = [{ label: "Hide", amountCents: 50_001 }];
await organizer.post(`${group}/advance`, {
  to: "purchased",
  actualPriceCents: 3_100_000,
  liveWeightKg: 300,
  income,
});
await owner.put(`/memberships/${sons.id}/portions`, { cuts: ["loin", "ribs"] });
await organizer.post(`${group}/advance`, { to: "butchered", meatKg: 135, cutBy: "pieces" });
await organizer.post(`${group}/advance`, { to: "ready" }, { "request-id": randomUUID() });
await organizer.post(`/memberships/${elders.id}/handover`, { collectedBy: "Sample Son" });

const bought = await server.groupAt("purchased", { members: [owner, fellow], shares: [1, 1] });
for (const cuts of [["ribs"], ["leg"]])
  await owner.put(`/memberships/${bought.memberships[0].id}/portions`, { cuts });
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
for (const end of ["", "/payments", "/statement", "/allocations", "/roster"]) {
  const [route, request] = [`GET /groups/:id${end}`, { id: office.group.id }];
  const { body } = await send(organizer, route, request);
  reads.push({ route, request, refreshToken: organizer.refreshToken, reply: body });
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

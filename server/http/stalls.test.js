import assert from "node:assert/strict";
import { test } from "node:test";
import { LIMITS } from "#rules";
import { waitFor } from "../../scripts/lib/wait.js";
import { through } from "../testing/remote.js";
import { stall, stallJson, stallUpload } from "../testing/sockets.js";
import { has, useServer } from "../testing/suite.js";
import { multipart, picture } from "../testing/uploads.js";

const limits = { ...LIMITS, uploadsAtOncePerUser: 2, uploadsAtOnce: 3, bytesInTransit: 250_000 };
const server = useServer({ limits });
let url;
const address = async () => (url ??= await server.app.listen({ host: "127.0.0.1", port: 0 }));

test("stalled uploads are bounded for a user and in all, and give their places back", async () => {
  const { members, memberships } = await server.groupAt("open");
  const payments = await Promise.all(members.map((each, i) => server.pay(each, memberships[i])));
  const photo = await multipart(await picture(400, 400).png({ compressionLevel: 0 }).toBuffer());
  const url = await address();
  const hang = (i) => stallUpload(url, members[i], payments[i], photo);
  const attach = async (i) =>
    (await members[i].try.post(`/contributions/${payments[i].id}/receipt`, ...photo)).body.code;
  // One of them is one too many, and its refusal shows that the rest have their places.
  const firstRefusal = (uploads) => Promise.race(uploads.map(({ status }) => status));

  const own = [await hang(0), await hang(0), await hang(0)];
  assert.equal(await firstRefusal(own), 429);
  assert.deepEqual([await attach(0), await attach(1)], ["too_many_uploads", undefined]);
  const others = [await hang(1), await hang(1)];
  assert.equal(await firstRefusal(others), 503);
  assert.equal(await attach(2), "busy");

  for (const { socket } of [...own, ...others]) socket.destroy();
  await waitFor("free places", async () => {
    const outcomes = await Promise.all([attach(0), attach(0), attach(1)]);
    return outcomes.every((code) => code === undefined);
  });
});

test("half-sent bodies lose their connection, oldest first, and whole ones never do", async () => {
  const member = through({ url: await address() }, await server.signIn());
  const padded = Buffer.from(`{"city":"Adama"${" ".repeat(30_000)}}`);
  const write = () => member.try.patch("/users/me", padded, { "content-type": "application/json" });

  const stalled = [];
  for (let i = 0; i < 3; i += 1) {
    stalled.push(await stallJson(url, Buffer.alloc(100_000, " ")));
    for (let again = 0; again < 4; again += 1) has(await write(), { status: 200 });
  }
  assert.equal(await stalled[0].status, null);
  for (const { socket, status } of stalled.slice(1)) {
    socket.write("{");
    assert.equal(await status, 400);
    socket.destroy();
  }
});

test("a user's waits for notices are bounded", async () => {
  const member = await server.signIn();
  const { marker } = await member.get("/notices");
  const headers = { authorization: `Bearer ${member.token}` };
  const waits = [];
  while (waits.length <= LIMITS.noticeWaitsPerUser)
    waits.push(await stall(await address(), `GET /notices?after=${marker}`, headers));
  assert.equal(await Promise.race(waits.map(({ status }) => status)), 429);
  for (const { socket } of waits) socket.destroy();
});

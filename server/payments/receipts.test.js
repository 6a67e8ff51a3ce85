import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { LIMITS } from "#rules";
import { has, refused, useServer } from "../testing/suite.js";
import { multipart, picture } from "../testing/uploads.js";

const server = useServer();

async function scene() {
  const { organizer, members, memberships } = await server.groupAt("open");
  const payment = await server.pay(members[1], memberships[1]);
  const url = `/contributions/${payment.id}/receipt`;
  const attach = async (bytes, field) =>
    members[1].try.post(url, ...(await multipart(bytes, field)));
  return { organizer, member: members[1], payment, url, attach };
}

test("a 12 MB sideways photo is kept small, upright and without its metadata", async () => {
  const { organizer, attach } = await scene();
  const photo = await picture(3000, 2200, { noise: { type: "gaussian", mean: 128, sigma: 25 } })
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: "Sample" } } })
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4" })
    .toBuffer();
  assert.ok(photo.length > 12e6, `${photo.length} bytes`);
  const { raw, headers } = await organizer.try.get((await attach(photo)).body.receiptUrl);
  assert.equal(headers["content-type"], "image/jpeg");
  has(await sharp(raw).metadata(), {
    width: 1467,
    height: 2000,
    exif: undefined,
    orientation: undefined,
  });
  assert.ok(raw.length < 1e6);
});

test("what is no photo, or is too large, is refused and the payment stands", async () => {
  const { member, payment, url, attach } = await scene();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of [svg, "not an image", "", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"])
    await refused(attach(bytes), 400, "not_an_image");
  await refused(attach("x", "photo"), 400, "required");
  await refused(attach(Buffer.alloc(17 * 1024 * 1024)), 413, "too_large");
  await refused(
    attach(await picture(8100, 8100).jpeg({ quality: 1 }).toBuffer()),
    413,
    "too_large",
  );
  await refused(member.try.post(url, {}), 400, "malformed");
  await refused(
    member.try.post(url, "--x\r\nbroken", { "content-type": "multipart/form-data; boundary=x" }),
    400,
    "required",
  );
  has(await member.get(`/contributions/${payment.id}`), { status: "pending", receiptUrl: null });
  has(await attach(await picture().png().toBuffer()), { status: 200 });
});

test("a photo can arrive after the confirmation, but not replace the one it rests on", async () => {
  const { organizer, payment, attach } = await scene();
  await server.confirm(organizer, payment);
  const photo = await picture().jpeg().toBuffer();
  for (let tries = 0; tries < 2; tries += 1) has(await attach(photo), { status: 200 });
  await refused(attach(await picture(50).jpeg().toBuffer()), 409, "already_decided");
});

test("a small file that would take much memory is refused by its header", async () => {
  const { attach } = await scene();
  // The header of a small picture is made to payment a large one.
  const jpeg = await picture().jpeg({ progressive: true }).toBuffer();
  const huge = Buffer.from(jpeg);
  const size = jpeg.indexOf(Buffer.from([0xff, 0xc2])) + 5;
  for (const at of [size, size + 2]) huge.writeUInt16BE(8000, at);
  const thin = await picture(30_000, 1).png().toBuffer();
  for (const bytes of [huge, thin]) await refused(attach(bytes), 413, "too_large");

  const cameras = await picture(4032, 3024).jpeg({ progressive: true }).toBuffer();
  has(await attach(cameras), { status: 200 });
});

test("a payment that was taken back takes no photo", async () => {
  const { member, payment, attach } = await scene();
  await member.post(`/contributions/${payment.id}/retract`);
  await refused(attach(await picture().jpeg().toBuffer()), 409, "claim_retracted");
});

test("a photo that takes too long is given up on, and the next is taken", async (t) => {
  const { attach } = await scene();
  const photo = await picture(3000, 3000).png().toBuffer();
  const { receiptDecodingTime } = LIMITS;
  t.after(() => Object.assign(LIMITS, { receiptDecodingTime }));
  LIMITS.receiptDecodingTime = 1;
  await refused(attach(photo), 413, "too_large");
  LIMITS.receiptDecodingTime = receiptDecodingTime;
  has(await attach(photo), { status: 200 });
});

import { command } from "../db/command.js";
import { updateRow } from "../db/rows.js";
import { conflict, forbidden, notFound, refuse, refuseField } from "../http/refusal.js";
import { isPayer, lockRecord } from "./bills.js";
import { announcePayment } from "./reports.js";
import { readContribution } from "./read.js";

const MAX_BYTES = 16 * 1024 * 1024;
const MAX_PIXELS = 64_000_000;
const LONGEST_SIDE = 2000;

let loading;

/** Loaded on first use, since it is the server's largest library. */
const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({
      operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`),
    });
    return sharp;
  }));

/** A small upright JPEG. Encoding anew drops all metadata, the photo's location included. */
async function cleanImage(bytes) {
  const sharp = await loadSharp();
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: "error" })
      .rotate()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 70 })
      .toBuffer();
  } catch (error) {
    return /pixel limit/.test(error.message)
      ? refuse(413, "too_large")
      : refuseField("receipt", "not_an_image");
  }
}

async function readUpload(request) {
  let bytes;
  try {
    const file = await request.file({ limits: { fileSize: MAX_BYTES, files: 1, fields: 5 } });
    if (file?.fieldname === "receipt") bytes = await file.toBuffer();
  } catch (error) {
    // The multipart parser's own errors carry no status.
    if (error.statusCode === 413) throw error;
    refuse(400, "malformed");
  }
  return bytes ?? refuseField("receipt", "required");
}

const selectReceipt = (db, id) =>
  db.selectFrom("receipts").select("image").where("contributionId", "=", id).executeTakeFirst();

export async function attachReceipt(ctx, id, request) {
  const known = await readContribution(ctx, id);
  if (!isPayer(ctx, known.bill) && known.payment.createdBy !== ctx.userId) forbidden();
  const image = await cleanImage(await readUpload(request));

  await command(ctx, async (tx) => {
    const [bill, payment] = await lockRecord(tx, "contributions", id);
    if ((await selectReceipt(tx.db, id))?.image.equals(image)) return;
    // A late upload is welcome, but the photo that a confirmation rests on stays.
    if (payment.receiptAt && payment.status === "confirmed") conflict("already_decided");
    await tx.db
      .insertInto("receipts")
      .values({ contributionId: id, image })
      .onConflict((clash) =>
        clash.column("contributionId").doUpdateSet((eb) => ({ image: eb.ref("excluded.image") })),
      )
      .execute();
    await updateRow(tx.db, "contributions", payment, { receiptAt: tx.now });
    await announcePayment(tx, bill, "receipt_attached", payment);
  });
}

export async function readReceipt(ctx, id) {
  await readContribution(ctx, id);
  return ((await selectReceipt(ctx.db, id)) ?? notFound()).image;
}

// Started by photo.js. Answers each file's name with `{ image }`, or with `{ error }` as a code.
import sharp from "sharp";
import { LIMITS } from "../../rules/limits.js";

const STORED_SIDE = 2000;
// About how many rows are held while a picture that is read row by row is shrunk.
const ROWS_HELD = 1600;

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}File`) });

/** The memory that decoding takes, which has little to do with the size of the file. */
function bytesToDecode({ format, width, height, channels, depth, isProgressive }) {
  const rowBytes = width * channels * (depth === "uchar" ? 1 : 2);
  if (!isProgressive && format !== "webp") return rowBytes * ROWS_HELD;
  // A progressive JPEG is held whole as coefficients, and a WebP may be held beside a copy.
  return rowBytes * height * (format === "png" ? 1 : 2);
}

const isTooLarge = (header) =>
  header.width * header.height > LIMITS.receiptPixels ||
  Math.max(header.width, header.height) > LIMITS.receiptSide ||
  bytesToDecode(header) > LIMITS.receiptDecodingBytes;

/** A small upright JPEG. Encoding anew drops all metadata, the photo's location included. */
async function clean(file) {
  const photo = sharp(file, { limitInputPixels: false, failOn: "error" });
  if (isTooLarge(await photo.metadata())) return { error: "too_large" };
  const image = await photo
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { image };
}

process.on("message", async (file) => {
  process.send(await clean(file).catch(() => ({ error: "not_an_image" })));
});

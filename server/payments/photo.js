import { LIMITS } from "#rules";
import { refuse, refuseField } from "../http/refusal.js";

const STORED_SIDE = 2000;
const START_OF_SCAN = Buffer.from([0xff, 0xda]);
// About how many rows are held while a picture that is read row by row is shrunk.
const ROWS_HELD = 1000;

let loading;

/** Loaded on first use, since it is the server's largest library. */
const loadSharp = () =>
  (loading ??= import("sharp").then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.concurrency(1);
    sharp.block({ operation: ["VipsForeignLoad"] });
    sharp.unblock({
      operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`),
    });
    return sharp;
  }));

/** The memory that decoding takes, which has little to do with the size of the file. */
function bytesToDecode({ format, width, height, channels, depth, isProgressive }) {
  const isHeldWhole = isProgressive || format === "webp";
  // A progressive JPEG is held as coefficients, and a WebP beside a copy: two bytes a sample.
  const sampleBytes = depth === "uchar" && format === "png" ? 1 : 2;
  return width * (isHeldWhole ? height : ROWS_HELD) * channels * sampleBytes;
}

/** Each scan of a progressive JPEG is a pass over the whole picture, and may be a few bytes long. */
function hasTooManyScans(bytes) {
  for (let scans = 0, at = -1; scans <= LIMITS.receiptScans; scans += 1) {
    at = bytes.indexOf(START_OF_SCAN, at + 1);
    if (at < 0) return false;
  }
  return true;
}

function isTooLarge(bytes, header) {
  const { format, width, height, isProgressive } = header;
  return (
    width * height > LIMITS.receiptPixels ||
    Math.max(width, height) > LIMITS.receiptSide ||
    bytesToDecode(header) > LIMITS.receiptDecodingBytes ||
    (format === "jpeg" && isProgressive && hasTooManyScans(bytes))
  );
}

const notAnImage = () => refuseField("receipt", "not_an_image");

/** A small upright JPEG. Encoding anew drops all metadata, the photo's location included. */
export async function cleanPhoto(bytes) {
  if (bytes.length === 0) notAnImage();
  const sharp = await loadSharp();
  const photo = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  if (isTooLarge(bytes, await photo.metadata().catch(notAnImage))) refuse(413, "too_large");
  return photo
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 70 })
    .toBuffer()
    .catch(notAnImage);
}

import { File, Paths } from "expo-file-system";

/** A phone's FormData streams a file by its uri, so the photo is a file for as long as `send` runs. */
export async function withReceiptPart(id, base64, send) {
  const file = new File(Paths.cache, `receipt-${id}.jpg`);
  file.create({ overwrite: true });
  try {
    file.write(base64, { encoding: "base64" });
    return await send({ uri: file.uri, name: "receipt.jpg", type: "image/jpeg" });
  } finally {
    if (file.exists) file.delete();
  }
}

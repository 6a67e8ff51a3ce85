import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { discardFile } from "./discardFile";

const TARGET_BYTES = 220_000;
// Small print stays legible at the first size. The second is for grainy photos taken in poor light.
const LONGEST_SIDES = [1600, 1100];
const QUALITIES = [0.7, 0.5, 0.35];
const PICKER = { mediaTypes: ["images"], quality: 1 };

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/**
 * A photo as the base64 of a JPEG of about 200 KB. Every platform's decoder sets it upright, and
 * the phones' decoders read HEIC.
 */
async function shrink({ uri, width, height }) {
  let base64;
  for (const longest of LONGEST_SIDES) {
    const side = width > height ? "width" : "height";
    const image = await render(uri, Math.max(width, height) > longest && { [side]: longest });
    try {
      for (const compress of QUALITIES) {
        const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
        discardFile(saved.uri);
        base64 = saved.base64;
        if (base64.length * 0.75 <= TARGET_BYTES) return base64;
      }
    } finally {
      image.release();
    }
  }
  return base64;
}

async function prepare(result) {
  if (result?.code) return { problem: "unreadable" };
  if (!result?.assets) return {};
  // The picker's file is its own copy of the photo.
  const [copy] = result.assets;
  return shrink(copy)
    .then(
      (photo) => ({ photo }),
      () => ({ problem: "unreadable" }),
    )
    .finally(() => discardFile(copy.uri));
}

/**
 * Gets a photo from the "camera" or the "library": `{ photo }`, `{ problem }`, or `{}` if the user
 * backs out. The system's library picker hands over one photo and needs no permission.
 */
export async function pickPhoto(source) {
  try {
    if (source === "library") return prepare(await ImagePicker.launchImageLibraryAsync(PICKER));
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? prepare(await ImagePicker.launchCameraAsync(PICKER)) : { problem: "denied" };
  } catch (error) {
    // Before Android 10 the camera also asks for storage, and throws if that is refused.
    if (error?.code === "ERR_USER_REJECTED_PERMISSIONS") return { problem: "denied" };
    return { problem: source === "camera" ? "no_camera" : "unreadable" };
  }
}

/** The photo that was taken while Android had shut the app down to make room for the camera. */
export const recoverPhoto = () =>
  ImagePicker.getPendingResultAsync().then(prepare, () => ({ problem: "unreadable" }));

export const photoUri = (base64) => `data:image/jpeg;base64,${base64}`;

import { File } from "expo-file-system";

/** Deletes a file that a library left in the app's cache. */
export function discardFile(uri) {
  try {
    new File(uri).delete();
  } catch {
    // The system clears the cache too, and may have come first.
  }
}

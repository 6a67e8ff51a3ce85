import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands a file to the phone's share sheet. It travels as bytes, so a byte-order mark survives. */
export async function shareFile(buffer, { name, mimeType, uti }) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(buffer));
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

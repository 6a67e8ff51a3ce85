// Long enough for the browser to have started reading the file.
const KEEP_MS = 60_000;

/** In a browser the file is downloaded. */
export async function shareFile(buffer, { name, mimeType }) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([buffer], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}

import sharp from "sharp";

/** A plain picture of this size, to be encoded by the caller. */
export const picture = (width = 40, height = 20, more = {}) =>
  sharp({ create: { width, height, channels: 3, background: "teal", ...more } });

/** `bytes` as the body and headers of a multipart request, for `client.post(url, ...)`. */
export async function multipart(bytes, field = "receipt") {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: "image/jpeg" }), "receipt.jpg");
  const encoded = new Response(form);
  return [
    Buffer.from(await encoded.arrayBuffer()),
    { "content-type": encoded.headers.get("content-type") },
  ];
}

export function withReceiptPart(_id, base64, send) {
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  return send(new File([bytes], "receipt.jpg", { type: "image/jpeg" }));
}

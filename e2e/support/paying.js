import sharp from "sharp";

export const PASTE = "Paste the bank's message";
export const BANK_BALANCE = "11,630.41";
export const MESSAGE = `Dear Sample Selam
You have transferred ETB 4,285.72 to Sample Organizer (2519****0000) on 04/01/2027 08:54:37. Your transaction number is EA47CKG7T3. The service fee is ETB 5.22 and 15% VAT on the service fee is ETB 0.78. Your current E-Money Account balance is ETB ${BANK_BALANCE}.
Thank you for using telebirr`;

/** Selam holds one of seven shares in a 30,000 birr ox, so she owes 4,285.72. */
export async function joined(server) {
  const organizer = await server.signIn("Sample Dawit");
  const member = await server.signIn("Sample Selam");
  const group = await server.createGroup(organizer, { shareCount: 7 });
  const membership = await server.join(member, group);
  return {
    organizer,
    member,
    group,
    membership,
    current: () => member.get(`/memberships/${membership.id}`),
    groupPath: `/app/group/${group.id}`,
    payPath: `/app/pay?membershipId=${membership.id}`,
    minePath: `/app/membership/${membership.id}/payments`,
  };
}

export async function send(app, button = "Submit payment") {
  await app.tap(button);
  await app.tap("Confirm");
}

export const backOnGroup = (app) => app.page.waitForURL(/\/app\/group\/[\w-]+$/);

let photos = 0;
// Each differs, since the server takes the same photo again as no change.
const smallPhoto = () =>
  sharp({ create: { width: 64 + photos++, height: 64, channels: 3, background: "red" } })
    .jpeg()
    .toBuffer();

export async function choosePhoto(app, buffer, mimeType = "image/jpeg") {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("Choose photo");
  await (
    await chooser
  ).setFiles({ name: "photo", mimeType, buffer: buffer ?? (await smallPhoto()) });
}

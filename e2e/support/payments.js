const NAMES = [
  "Abel",
  "Bekele",
  "Chaltu",
  "Dawit",
  "Eden",
  "Fatuma",
  "Girma",
  "Hana",
  "Iman",
  "Jemal",
];

export const paymentsPath = (group) => `/app/group/${group.id}/payments`;

/** An open group of up to ten unpaid members, at 5,000 birr a share. The first is the organizer. */
export async function openGroup(server, size) {
  const members = [];
  for (const name of NAMES.slice(0, size)) members.push(await server.signIn(`Sample ${name}`));
  const terms = { targetPriceCents: size * 500_000 };
  return server.groupAt("open", { members, shares: members.map(() => 1), terms });
}

/** A made-up telebirr message to the organizer. */
export const receivedMessage = (amount, reference) =>
  `Dear Abel \nYou have received ETB ${amount} from Sample Payer(2519****7046) on 04/01/2027 ` +
  `09:14:37. Your transaction number is ${reference}. Your current E-Money Account balance is ` +
  "ETB 23,918.06.\nThank you for using telebirr\nEthio telecom";

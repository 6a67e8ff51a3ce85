// Sample people. Most want the tenderloin, and the last has no phone.
export const TWELVE = [
  ["Almaz Tesfaye", ["tenderloin", "hump"]],
  ["Bekele Girma", null],
  ["ጫልቱ ገመቹ", null],
  ["Dawit Alemu", ["tenderloin", "loin", "ribs"], "Lean meat for kitfo, please"],
  ["Eleni Haile", ["tenderloin"]],
  ["ፍቅሩ ወልደማርያም", ["tenderloin", "ribs"], "ለጥብስ የሚሆን ቢሆንልኝ"],
  ["Genet Abera", ["tenderloin", "leg"]],
  ["Hailemariam Gebremedhin Woldegiorgis", ["hump", "tenderloin", "ribs"]],
  ["Kidist Mulugeta", ["tenderloin", "loin"]],
  ["Lemma Tadesse", ["bones", "offal"], "For soup"],
  ["Meron Assefa", [], "Small pieces, please"],
  ["Nardos Kebede", null],
];

/** A purchased ox with those members and their requests. The first is the organizer. */
export async function twelveAtPurchase(server) {
  const members = [];
  for (const [name] of TWELVE.slice(0, -1)) members.push(await server.signIn(name));
  members.push(TWELVE.at(-1)[0]);
  const scene = await server.groupAt("purchased", { members, shares: TWELVE.map(() => 1) });
  for (const [index, [, cuts, note]] of TWELVE.entries()) {
    const url = `/memberships/${scene.memberships[index].id}/portions`;
    if (cuts) await members[index].put(url, { cuts, note });
  }
  return scene;
}

export const shows = (locator, content) => locator.filter({ hasText: content }).waitFor();

// Frozen from release 0.1.0; see index.js.

const GRADES = ["prime", "standard", "offal", "bone"];

/** Of its equal amount of each cut, a heap always keeps this part, and can ask for this multiple. */
const RESERVED = 0.5;
const CAP = 2;
// Amounts here are fractions of the animal, so this is far below a gram.
const DUST = 1e-13;

/**
 * The sharing rule before rounding. Every heap keeps half of its equal heap; the other half of
 * the meat is taken by all heaps at once, each at a speed proportional to its weight.
 *
 * Returns, for each heap, `amounts` in the order of `cuts` and how each of its wishes ended.
 */
export function fillHeaps(cuts, heaps) {
  const total = cuts.reduce((sum, cut) => sum + cut.weight, 0);
  const stock = cuts.map((cut) => {
    const share = total > 0 ? cut.weight / total : 0;
    return { id: cut.id, grade: cut.grade, share, left: share * (1 - RESERVED) };
  });

  // Heaps with the same wishes are scaled copies of each other, so they move as one party.
  const parties = new Map();
  const partyOfHeap = heaps.map((heap) => {
    const key = heap.wishes.join();
    if (!parties.has(key)) parties.set(key, startParty(heap.wishes, stock));
    parties.get(key).speed += total > 0 ? heap.weight / total : 0;
    return parties.get(key);
  });

  const moving = [...parties.values()].filter((party) => party.speed > 0);
  while (stock.some(isAvailable)) drawUntilNextEvent(moving, stock);

  return heaps.map((heap, index) => ({
    amounts: partyOfHeap[index].held.map((fraction) => fraction * heap.weight),
    outcomes: partyOfHeap[index].wishes.map((wish) => outcomeOf(wish, partyOfHeap[index], stock)),
  }));
}

function startParty(wishes, stock) {
  return {
    speed: 0,
    held: stock.map((cut) => cut.share * RESERVED),
    wishes: wishes.map((id) => ({ at: stock.findIndex((cut) => cut.id === id), drawn: false })),
    turn: 0,
  };
}

const isAvailable = (cut) => cut.left > DUST;
const roomFor = (wish, party, stock) => CAP * stock[wish.at].share - party.held[wish.at];

/** The party's highest wish that is available and under its cap. A passed wish never returns. */
function currentWish(party, stock) {
  for (; party.turn < party.wishes.length; party.turn += 1) {
    const wish = party.wishes[party.turn];
    wish.capped = roomFor(wish, party, stock) <= DUST;
    if (!wish.capped && isAvailable(stock[wish.at])) return wish;
  }
  return null;
}

/** What a heap with no wish left draws: the best grade, in proportion to what is left of it. */
function bestGradeMix(stock) {
  const grade = GRADES.find((name) => stock.some((cut) => cut.grade === name && isAvailable(cut)));
  const left = stock.map((cut) => (cut.grade === grade && isAvailable(cut) ? cut.left : 0));
  const total = left.reduce((sum, amount) => sum + amount, 0);
  return left.map((amount) => amount / total);
}

/** Draws at constant speeds until a cut runs out or a party reaches a cap. */
function drawUntilNextEvent(parties, stock) {
  const mix = bestGradeMix(stock);
  const wishes = parties.map((party) => currentWish(party, stock));
  const drain = stock.map(() => 0);
  let time = Infinity;
  let mixSpeed = 0;

  parties.forEach((party, index) => {
    const wish = wishes[index];
    if (wish) {
      drain[wish.at] += party.speed;
      time = Math.min(time, roomFor(wish, party, stock));
    } else {
      mixSpeed += party.speed;
    }
  });
  stock.forEach((cut, at) => {
    drain[at] += mixSpeed * mix[at];
    if (drain[at] > 0) time = Math.min(time, cut.left / drain[at]);
  });

  stock.forEach((cut, at) => {
    cut.left -= drain[at] * time;
  });
  parties.forEach((party, index) => {
    const wish = wishes[index];
    if (wish) {
      party.held[wish.at] += time;
      wish.drawn = true;
    } else {
      for (let at = 0; at < mix.length; at += 1) party.held[at] += mix[at] * time;
    }
  });
}

function outcomeOf(wish, party, stock) {
  if (stock[wish.at].share === 0) return "absent";
  if (wish.capped) return "capped";
  const passed = party.wishes.indexOf(wish) < party.turn;
  if (passed) return wish.drawn ? "ran_out" : "gone";
  return wish.drawn ? "filled" : "no_room";
}

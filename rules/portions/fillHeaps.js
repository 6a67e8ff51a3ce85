import { sum } from "../money.js";
import { GRADES } from "./cuts.js";

/** Of its equal amount of each cut, a heap always keeps this part, and can ask for this multiple. */
export const RESERVED = 0.5;
export const CAP = 2;
// Amounts here are fractions of the animal, so this is far below a gram.
const DUST = 1e-13;

// The time that a heap with no requests takes to fill, drawing its own weight in one unit of time.
const END = 1 - RESERVED;
// The grades whose head starts are paid for together, in the order of the pauses.
const PAID_TOGETHER = [["prime"], ["standard", "offal"], ["bone"]];

/**
 * The sharing rule before rounding. Every heap starts with the equal amount of each cut that it
 * asked for, and half of the others. The rest is taken by all heaps at once, each at a speed
 * proportional to its weight, and a heap pays for its head start by pausing.
 *
 * Returns, for each heap, `amounts` in the order of `cuts` and how each of its wishes ended.
 */
export function fillHeaps(cuts, heaps) {
  const total = sum(cuts, (cut) => cut.weight);
  const stock = cuts.map((cut) => {
    const share = total > 0 ? cut.weight / total : 0;
    return { id: cut.id, grade: cut.grade, share, left: share };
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
  stock.forEach((cut, at) => {
    cut.left -= sum(moving, (party) => party.speed * party.held[at]);
  });
  for (let clock = 0; clock < END - DUST && stock.some(isAvailable);) {
    clock += drawUntilNextEvent(moving, stock, clock);
  }

  return heaps.map((heap, index) => ({
    amounts: partyOfHeap[index].held.map((fraction) => fraction * heap.weight),
    outcomes: partyOfHeap[index].wishes.map((wish) => outcomeOf(wish, partyOfHeap[index], stock)),
  }));
}

function startParty(wishes, stock) {
  return {
    speed: 0,
    held: stock.map((cut) => cut.share * (wishes.includes(cut.id) ? 1 : RESERVED)),
    wishes: wishes.map((id) => ({ at: stock.findIndex((cut) => cut.id === id), drawn: false })),
    turn: 0,
    pauses: pausesFor(wishes, stock),
  };
}

/**
 * When a heap pays for its head start: as late as it can without costing anyone else. Each pause
 * ends as a heap with no requests reaches its equal amount of those grades, so until then no more
 * of them is drawn than if nobody had asked.
 */
function pausesFor(wishes, stock) {
  const pauses = [];
  let until = 0;
  for (const grades of PAID_TOGETHER) {
    let headStart = 0;
    for (const cut of stock) {
      if (!grades.includes(cut.grade)) continue;
      until += cut.share * END;
      if (wishes.includes(cut.id)) headStart += cut.share * END;
    }
    if (headStart > 0) pauses.push({ from: until - headStart, until });
  }
  return pauses;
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

/**
 * Draws at constant speeds until a cut runs out, or a party reaches a cap, pauses or goes on.
 * Returns how long that took.
 */
function drawUntilNextEvent(parties, stock, clock) {
  const mix = bestGradeMix(stock);
  const drain = stock.map(() => 0);
  const drawing = [];
  let time = END - clock;
  let mixSpeed = 0;

  for (const party of parties) {
    const pause = party.pauses.find(({ until }) => until > clock + DUST);
    const paused = pause !== undefined && pause.from <= clock + DUST;
    if (pause) time = Math.min(time, (paused ? pause.until : pause.from) - clock);
    if (paused) continue;

    drawing.push(party);
    party.wish = currentWish(party, stock);
    if (party.wish) {
      drain[party.wish.at] += party.speed;
      time = Math.min(time, roomFor(party.wish, party, stock));
    } else {
      mixSpeed += party.speed;
    }
  }
  stock.forEach((cut, at) => {
    drain[at] += mixSpeed * mix[at];
    if (drain[at] > 0) time = Math.min(time, cut.left / drain[at]);
  });

  stock.forEach((cut, at) => {
    cut.left -= drain[at] * time;
  });
  for (const { wish, held } of drawing) {
    if (wish) {
      held[wish.at] += time;
      wish.drawn = true;
    } else {
      for (let at = 0; at < mix.length; at += 1) held[at] += mix[at] * time;
    }
  }
  return time;
}

function outcomeOf(wish, party, stock) {
  if (stock[wish.at].share === 0) return "absent";
  if (wish.capped) return "capped";
  const rank = party.wishes.indexOf(wish);
  const hadItsTurn = wish.drawn || rank === 0;
  if (rank < party.turn) return hadItsTurn ? "ran_out" : "gone";
  return hadItsTurn ? "filled" : "no_room";
}

// The phone and the server must reach the same sheet from the same `chance`, a random id. So
// nothing here is left to an engine: neither its random numbers nor how its sort treats ties.

/** `items` in rising order of each of `keys` in turn, and otherwise as they were. */
export function sortedBy(items, ...keys) {
  const compare = (a, b) => {
    for (const key of keys) {
      const [first, second] = [key(items[a]), key(items[b])];
      if (first !== second) return first < second ? -1 : 1;
    }
    return a - b;
  };
  return items
    .map((_, at) => at)
    .sort(compare)
    .map((at) => items[at]);
}

/** A Map from each key to its items, both in the order in which they come. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** A well-mixed 32-bit number for a text. */
function ticketOf(text) {
  let ticket = 0;
  for (let at = 0; at < text.length; at += 1) {
    ticket = Math.imul(ticket ^ text.charCodeAt(at), 0x9e3779b1);
    ticket ^= ticket >>> 15;
  }
  return ticket >>> 0;
}

/** `items` in an order that depends only on `chance` and their ids, and not on their own order. */
export function byChance(items, chance) {
  const drawn = items.map((item) => ({ item, ticket: ticketOf(`${item.id}:${chance}:lot`) }));
  return sortedBy(
    drawn,
    ({ ticket }) => ticket,
    ({ item }) => item.id,
  ).map(({ item }) => item);
}

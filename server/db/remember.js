const MAX_REMEMBERED = 200;

/** Remembers what `make` gives for each list of strings, without the cost of joining them. */
export function rememberByList(make) {
  const root = { next: new Map() };
  let count = 0;
  return (list) => {
    let node = root;
    for (const item of list) {
      if (!node.next.has(item)) {
        if (count >= MAX_REMEMBERED) return make(list);
        node.next.set(item, { next: new Map() });
      }
      node = node.next.get(item);
    }
    if (!node.value) count += 1;
    return (node.value ??= make(list));
  };
}

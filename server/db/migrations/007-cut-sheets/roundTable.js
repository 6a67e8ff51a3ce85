// Frozen from release 0.1.0; see index.js.

// A value this close to a whole number is that number, blurred by floating point.
const BLUR = 1e-6;

/**
 * Controlled rounding. Every cell goes to the whole number just below or above it, and every row
 * and column keeps its total. So that no row collects all the round-ups of the good columns, each
 * row's subtotal over a band of columns also goes just below or above its exact value.
 *
 * Everything is first rounded down; the missing units then flow from rows through bands to
 * columns, one unit at most along each fractional value. The exact table is a fractional flow
 * of that network, so a whole one always exists.
 */
export function roundTable(table, { rowTotals, columnTotals, columnBands }) {
  const columns = columnTotals.map((total) => node(-total));
  const bands = [...new Set(columnBands)].map((band) =>
    columnBands.flatMap((name, at) => (name === band ? [at] : [])),
  );
  const sources = [];

  const cells = table.map((values, index) => {
    const row = node(rowTotals[index]);
    const arcs = [];
    for (const members of bands) {
      const band = node(0);
      const subtotal = members.reduce((sum, at) => sum + values[at], 0);
      connect(row, band, subtotal);
      for (const at of members) arcs[at] = connect(band, columns[at], values[at]);
      sources.push(band);
    }
    sources.push(row);
    return arcs;
  });

  // Trying large fractions first sends most cells to their nearest whole number.
  for (const source of sources) source.arcs.sort((a, b) => b.fraction - a.fraction);
  for (const source of sources) {
    while (source.spare > 0) sendUnit(source);
  }
  return cells.map((arcs) => arcs.map((arc) => arc.floor + (arc.raised ? 1 : 0)));
}

function node(spare) {
  return { spare, arcs: [] };
}

function connect(from, to, value) {
  const floor = Math.floor(value + BLUR);
  const arc = { from, to, floor, fraction: value - floor, raised: false };
  from.spare -= floor;
  to.spare += floor;
  if (arc.fraction > BLUR) {
    from.arcs.push(arc);
    to.arcs.push(arc);
  }
  return arc;
}

/** Moves one unit by the shortest path to a column that lacks one, undoing raises on the way. */
function sendUnit(source) {
  const reachedBy = new Map([[source, null]]);
  for (const here of reachedBy.keys()) {
    for (const arc of here.arcs) {
      const [tail, head] = arc.raised ? [arc.to, arc.from] : [arc.from, arc.to];
      if (tail !== here || reachedBy.has(head)) continue;
      reachedBy.set(head, arc);
      if (head.spare < 0) {
        source.spare -= 1;
        head.spare += 1;
        flipPath(head, reachedBy);
        return;
      }
    }
  }
  throw new RangeError("The table does not add up to its row and column totals.");
}

function flipPath(end, reachedBy) {
  for (let arc = reachedBy.get(end); arc; arc = reachedBy.get(arc.raised ? arc.from : arc.to)) {
    arc.raised = !arc.raised;
  }
}

import { confirmContributions } from "./payments";

const MOST_PER_REQUEST = 100;

/** Confirms any number of claims in full. Gives `{id, confirmed, error?}` for each. */
export async function confirmClaims(claims) {
  const results = [];
  for (let start = 0; start < claims.length; start += MOST_PER_REQUEST) {
    const batch = claims.slice(start, start + MOST_PER_REQUEST);
    const { items } = await confirmContributions(batch.map(({ id, version }) => ({ id, version })));
    results.push(...items);
  }
  return results;
}

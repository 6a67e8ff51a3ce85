import { post, url } from "./client";

const MOST_PER_REQUEST = 100;

export const countedElsewhereUrl = (id) => url("/groups/:id/counted-elsewhere", { id });

/** Sends any number of items, and gives `{id, confirmed, error?}` for each. */
const inBatches = (address) => async (items) => {
  const results = [];
  for (let start = 0; start < items.length; start += MOST_PER_REQUEST) {
    const reply = await post(address, { items: items.slice(start, start + MOST_PER_REQUEST) });
    results.push(...reply.items);
  }
  return results;
};

export const confirmPayments = inBatches("/contributions/confirm");
export const recordPayments = inBatches("/contributions/record");

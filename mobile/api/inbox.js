import { LIMITS } from "@kircha/rules";

import { post } from "./client";

/** Sends any number of items, and gives `{id, confirmed, error?}` for each. */
const inBatches = (address) => async (items) => {
  const results = [];
  for (let start = 0; start < items.length; start += LIMITS.paymentsPerRequest) {
    const reply = await post(address, {
      items: items.slice(start, start + LIMITS.paymentsPerRequest),
    });
    results.push(...reply.items);
  }
  return results;
};

export const confirmPayments = inBatches("/contributions/confirm");
export const recordPayments = inBatches("/contributions/record");

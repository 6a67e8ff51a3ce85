import { post, remove, url } from "./client";

export const fulfilmentUrl = (id) => url("/memberships/:id/fulfilment", { id });
export const rosterUrl = (id) => url("/groups/:id/roster", { id });

export const addSlot = (input) => post("/slots", input);
export const removeSlot = (id) => remove(url("/slots/:id", { id }));

export const bookFulfilment = (input) => post("/fulfilments", input);

/** Takes a line of the roster. A member who never booked has no fulfilment to name. */
export const handOver = ({ id, fulfilment }, input) =>
  fulfilment
    ? post(url("/fulfilments/:id/handover", { id: fulfilment.id }), input)
    : post(url("/memberships/:id/handover", { id }), input);

export const markMissed = (id) => post(url("/memberships/:id/missed", { id }));

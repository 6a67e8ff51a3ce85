import { patch, post, remove, url } from "./client";

export const fulfilmentUrl = (id) => url("/memberships/:id/fulfilment", { id });
export const rosterUrl = (id) => url("/groups/:id/roster", { id });

export const addSlot = (input) => post("/slots", input);
export const editSlot = (id, input) => patch(url("/slots/:id", { id }), input);
export const removeSlot = (id) => remove(url("/slots/:id", { id }));

export const bookFulfilment = (input) => post("/fulfilments", input);

export const handOver = (id, input) => post(url("/memberships/:id/handover", { id }), input);
export const recordPickup = (id) => post(url("/memberships/:id/pickup", { id }));
export const markMissed = (id, input) => post(url("/memberships/:id/missed", { id }), input);
export const undoMissed = (id) => remove(url("/memberships/:id/missed", { id }));

import { patch, post, url } from "./client";
import { primeResource } from "./resources";

export const groupUrl = (id) => url("/groups/:id", { id });
export const cancellationUrl = (id) => url("/groups/:id/cancel", { id });
export const myGroupsUrl = () => url("/groups", { mine: "true" });
export const discoverUrl = (city, animal) => url("/groups", { city, animal, sort: "closesAt" });

// Each of these answers with the whole group, so Group detail is right before it reloads.
function keep(group) {
  primeResource(groupUrl(group.id), group);
  return group;
}

export const createGroup = (input) => post("/groups", input).then(keep);
export const editGroup = (id, input) => patch(groupUrl(id), input).then(keep);
export const advanceGroup = (id, input) =>
  post(url("/groups/:id/advance", { id }), input).then(keep);
export const cancelGroup = (id, input) => post(cancellationUrl(id), input).then(keep);

import { post, put, url } from "./client";

export const portionRequestUrl = (id) => url("/memberships/:id/portions", { id });

export const groupPortionsUrl = (id) => url("/groups/:id/portions", { id });

export const allocationsUrl = (id) => url("/groups/:id/allocations", { id });

export const savePortionRequest = (membershipId, request) =>
  put(portionRequestUrl(membershipId), request);

export const markPortionRequests = (id, marks) =>
  post(url("/groups/:id/portions/marks", { id }), { marks });

export const drawGroupLots = (id, chance) => post(url("/groups/:id/lots", { id }), { chance });

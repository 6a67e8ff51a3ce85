import { patch, post, url } from "./client";
import { primeResource } from "./resources";

const membershipUrl = (id) => url("/memberships/:id", { id });

// Each of these answers with the whole membership, so Pay opens on the new balance.
function keep(membership) {
  primeResource(membershipUrl(membership.id), membership);
  return membership;
}

export const joinGroup = (groupId, input) =>
  post(url("/groups/:groupId/join", { groupId }), input).then(keep);
export const editMembership = (id, input) => patch(membershipUrl(id), input).then(keep);
export const acceptAgreement = (id, input) =>
  post(url("/memberships/:id/accept", { id }), input).then(keep);
export const withdraw = (id) => post(url("/memberships/:id/withdraw", { id })).then(keep);
export const releaseMember = (id, input) => post(url("/memberships/:id/release", { id }), input);

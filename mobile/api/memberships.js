import { patch, post, put, remove, url } from "./client";
import { primeResource } from "./resources";

export const membershipUrl = (id) => url("/memberships/:id", { id });

// Each of these answers with the whole membership, so Pay opens on the new balance.
function keep(membership) {
  primeResource(membershipUrl(membership.id), membership);
  return membership;
}

export const joinGroup = (groupId, input) =>
  post(url("/groups/:groupId/join", { groupId }), input).then(keep);
export const editMembership = (id, input) => patch(membershipUrl(id), input).then(keep);
export const addMembers = (groupId, input) =>
  post(url("/groups/:groupId/members/many", { groupId }), input);

const address = (id, verb) => url(`/memberships/:id/${verb}`, { id });
const act = (verb) => (id, input) => post(address(id, verb), input).then(keep);

export const acceptAgreement = act("accept");
export const withdraw = act("withdraw");
export const releaseMember = act("release");
export const readmit = act("readmit");
export const appointCoOrganizer = (id) => put(address(id, "co-organizer"), {}).then(keep);
export const dismissCoOrganizer = (id) => remove(address(id, "co-organizer")).then(keep);

export const offerShare = (id) => post(address(id, "offer"));
export const withdrawOffer = (id) => remove(address(id, "offer"));
export const previewShare = (id, token) => post(address(id, "preview"), { token });
export const takeShare = act("take");

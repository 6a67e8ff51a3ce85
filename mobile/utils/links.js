import { API_URL } from "../api/address";

/** An address that anyone can open in a browser, for a route's path such as `group/ID`. */
const publicLink = (path) => `${API_URL || (globalThis.location?.origin ?? "")}/app/${path}`;

export const groupLink = (groupId) => publicLink(`group/${groupId}`);

export const shareLink = (membershipId, token) => publicLink(`share/${membershipId}/${token}`);

import { updateUser } from "../store/session";
import { patch, url } from "./client";
import { primeResource } from "./resources";

export const meUrl = () => url("/users/me");

export const pastGroupsUrl = () => url("/groups", { mine: true, past: true });

export async function updateMe(changes) {
  const user = await patch(meUrl(), changes);
  updateUser(user);
  primeResource(meUrl(), user);
  return user;
}

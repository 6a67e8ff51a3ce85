import { currentUserId } from "../store/session";
import { get, url, withHeaders } from "./client";

/** Gives an id to the request that `send` starts, so that `wasSaved` can ask about it later. */
export const sendAs = (id, send) => withHeaders({ "Request-Id": id }, send);

/** Whether the request with this id, in its header or its body, is known to be carried out. */
export async function wasSaved(id) {
  // Sign-in's own requests belong to nobody.
  if (!currentUserId()) return false;
  return get(url("/requests/:id", { id })).then(
    ({ saved }) => saved === true,
    (error) => (error.retryable || error.status === 401 ? Promise.reject(error) : false),
  );
}

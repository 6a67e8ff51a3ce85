import { readCredential } from "../store/credential";
import { endSession, startSession } from "../store/session";
import { awaitCode, useSettings } from "../store/settings";
import { forgetTokens, keepTokens, request, send, url } from "./client";

const post = async (path, data, config) =>
  (await send({ ...config, method: "post", url: path, data })).data;

/** Which kinds of contact this server can send a code to: `{phone, email}`. */
export const getSignInOptions = async () => (await send({ url: "/auth/options" })).data;

export const getInvitation = async (id) =>
  (await send({ url: url("/groups/:id/invitation", { id }) })).data;

export async function requestCode({ contact, language }) {
  await post("/auth/request-code", { contact, language });
  awaitCode(contact);
}

export async function verifyCode({ contact, code }) {
  const id = useSettings.getState().codeSent?.id;
  const reply = await post("/auth/verify", { contact, code, id });
  awaitCode(null);
  await keepTokens(reply);
  await startSession(reply.user);
}

export const leaveThisPhone = () => Promise.all([endSession(), forgetTokens()]);

/** Signs out on this phone even when the server cannot be told. */
export async function signOut() {
  await readCredential()
    .then((held) => post("/auth/sign-out", { refreshToken: held ?? undefined }, { timeout: 4000 }))
    .catch(() => {});
  await leaveThisPhone();
}

/** Ends the user's sessions on every phone. It fails unless the server says that it did. */
export const endAllSessions = () =>
  request({ method: "post", url: "/auth/sign-out", data: { everywhere: true } });

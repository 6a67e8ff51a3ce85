import { readCredential } from "../store/credential";
import { endSession, startSession } from "../store/session";
import { awaitCode } from "../store/settings";
import { forgetTokens, keepTokens, send } from "./client";

const post = async (url, data, config) =>
  (await send({ ...config, method: "post", url, data })).data;

/** Which kinds of contact this server can send a code to: `{phone, email}`. */
export const getSignInOptions = async () => (await send({ url: "/auth/options" })).data;

export async function requestCode({ contact, language }) {
  await post("/auth/request-code", { contact, language });
  awaitCode(contact);
}

export async function verifyCode({ contact, code }) {
  const reply = await post("/auth/verify", { contact, code });
  awaitCode(null);
  await keepTokens(reply);
  await startSession(reply.user);
}

/** Signs out on this phone even when the server cannot be told. */
export async function signOut() {
  const refreshToken = (await readCredential()) ?? undefined;
  await post("/auth/sign-out", { refreshToken }, { timeout: 4000 }).catch(() => {});
  await Promise.all([endSession(), forgetTokens()]);
}

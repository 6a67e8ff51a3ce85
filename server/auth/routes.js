import {
  profileSchema,
  refreshSchema,
  requestCodeSchema,
  signOutSchema,
  verifySchema,
} from "#rules";
import { findRow, updateRow } from "../db/rows.js";
import { addressOf } from "../http/callers.js";
import { sendCode } from "./codes.js";
import { endSession, endSessionsOf, renewSession, requireSession, signIn } from "./sessions.js";
import { userView } from "./users.js";

const COOKIE = "kircha_session";
const COOKIE_OPTIONS = { path: "/auth", httpOnly: true, sameSite: "strict", secure: "auto" };

const credentialOf = ({ body, request }) => body.refreshToken ?? request.cookies[COOKIE] ?? "";

// Counters and codes keep an address only as its digest.
const storedAddress = ({ tokens }, request) => tokens.digest(addressOf(request));

const readMe = async (ctx) => userView(ctx, await findRow(ctx.db, "users", ctx.userId));

function signedIn(ctx, reply, user, credential) {
  const { limits, tokens } = ctx;
  reply.setCookie(COOKIE, credential, { ...COOKIE_OPTIONS, maxAge: limits.sessionLifetime / 1000 });
  return { token: tokens.issue(user.id, tokens.digest(credential)), user: userView(ctx, user) };
}

async function signOut(ctx, input) {
  const credential = credentialOf(input);
  const id = credential ? ctx.tokens.digest(credential) : (input.request.sessionId ?? "");
  if (input.body.everywhere) await endSessionsOf(ctx, (await requireSession(ctx, id)).userId);
  else await endSession(ctx, id);
  input.reply.clearCookie(COOKIE, COOKIE_OPTIONS);
}

export const authRoutes = {
  "GET /auth/options": {
    summary: "Which kinds of contact can receive a code",
    open: true,
    run: ({ senders }) => ({ phone: Boolean(senders.phone), email: Boolean(senders.email) }),
  },
  "POST /auth/request-code": {
    summary: "Send a one-time code",
    open: true,
    body: requestCodeSchema,
    status: 204,
    run: (ctx, { body, request }) =>
      sendCode(ctx, body, { address: storedAddress(ctx, request), log: request.log }),
  },
  "POST /auth/verify": {
    summary: "Sign in with a one-time code",
    open: true,
    body: verifySchema,
    async run(ctx, { body, request, reply }) {
      const { user, refreshToken } = await signIn(ctx, body, storedAddress(ctx, request));
      return { ...signedIn(ctx, reply, user, refreshToken), refreshToken };
    },
  },
  "POST /auth/refresh": {
    summary: "Get a new bearer token",
    open: true,
    body: refreshSchema,
    async run(ctx, input) {
      const credential = credentialOf(input);
      const user = await renewSession(ctx, ctx.tokens.digest(credential), input.request.log);
      // A credential that came in the cookie stays out of the page's reach.
      return { ...signedIn(ctx, input.reply, user, credential), ...input.body };
    },
  },
  "POST /auth/sign-out": {
    summary: "End this session, or with `everywhere` all of the user's",
    open: true,
    body: signOutSchema,
    status: 204,
    run: signOut,
  },
  "GET /users/me": {
    summary: "The signed-in user",
    run: readMe,
  },
  "PATCH /users/me": {
    summary: "Edit the profile",
    body: profileSchema,
    async run(ctx, { body }) {
      if (Object.keys(body).length > 0) await updateRow(ctx.db, "users", { id: ctx.userId }, body);
      return readMe(ctx);
    },
  },
};

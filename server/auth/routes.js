import { profileSchema, refreshSchema, requestCodeSchema, verifySchema } from "#rules";
import { findRow, updateRow } from "../db/rows.js";
import { redeemCode, sendCode } from "./codes.js";
import { SESSION_LIFE, endSession, renewSession, startSession } from "./sessions.js";
import { ensureUser, userView } from "./users.js";

const COOKIE = "kircha_session";
const COOKIE_OPTIONS = { path: "/auth", httpOnly: true, sameSite: "strict", secure: "auto" };

const credentialOf = ({ body, request }) => body.refreshToken ?? request.cookies[COOKIE] ?? "";

function signedIn(ctx, reply, user, credential) {
  reply.setCookie(COOKIE, credential, { ...COOKIE_OPTIONS, maxAge: SESSION_LIFE / 1000 });
  return { token: ctx.tokens.issue(user.id), user: userView(user) };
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
    run: (ctx, { body, request }) => sendCode(ctx, body, request.log),
  },
  "POST /auth/verify": {
    summary: "Sign in with a one-time code",
    open: true,
    body: verifySchema,
    async run(ctx, { body, reply }) {
      await redeemCode(ctx, body);
      const user = await ensureUser(ctx, body.contact);
      const refreshToken = await startSession(ctx, user.id);
      return { ...signedIn(ctx, reply, user, refreshToken), refreshToken };
    },
  },
  "POST /auth/refresh": {
    summary: "Get a new bearer token",
    open: true,
    body: refreshSchema,
    async run(ctx, input) {
      const credential = credentialOf(input);
      const user = await renewSession(ctx, credential);
      // A credential that came in the cookie stays out of the page's reach.
      return { ...signedIn(ctx, input.reply, user, credential), ...input.body };
    },
  },
  "POST /auth/sign-out": {
    summary: "Revoke the refresh credential",
    open: true,
    body: refreshSchema,
    status: 204,
    async run(ctx, input) {
      await endSession(ctx, credentialOf(input));
      input.reply.clearCookie(COOKIE, COOKIE_OPTIONS);
    },
  },
  "GET /users/me": {
    summary: "The signed-in user",
    run: async ({ db, userId }) => userView(await findRow(db, "users", userId)),
  },
  "PATCH /users/me": {
    summary: "Edit the profile",
    body: profileSchema,
    async run({ db, userId }, { body }) {
      if (Object.keys(body).length > 0) await updateRow(db, "users", { id: userId }, body);
      return userView(await findRow(db, "users", userId));
    },
  },
};

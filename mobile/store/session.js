import { create } from "zustand";
import { persist } from "zustand/middleware";

import { persistedStorage } from "./disk";
import { cache, choices, drafts, outbox } from "./userData";

const USER_DATA = [cache, drafts, outbox, choices];

/** Who is signed in. It is saved, without any token, so that a start with no network works. */
export const useSession = create(
  persist(() => ({ user: null, expired: false }), {
    name: "kircha:session",
    version: 1,
    storage: persistedStorage,
    partialize: ({ user }) => ({ user }),
    skipHydration: true,
  }),
);

export const currentUserId = () => useSession.getState().user?.id;

const openUserData = (userId) => Promise.all(USER_DATA.map((store) => store.open(userId)));

export async function restoreSession() {
  await useSession.persist.rehydrate();
  if (currentUserId()) await openUserData(currentUserId());
}

export async function startSession(user) {
  await openUserData(user.id);
  useSession.setState({ user, expired: false });
}

/** Takes a newer copy of the signed-in user. One that arrives after sign-out is ignored. */
export function updateUser(user) {
  if (user.id === currentUserId()) useSession.setState({ user });
}

/** The server no longer knows us. What is unsent stays on disk for the same user's next sign-in. */
export async function expireSession() {
  useSession.setState({ user: null, expired: true });
  drafts.close();
  outbox.close();
  choices.close();
  await cache.erase();
}

export async function endSession() {
  useSession.setState({ user: null, expired: false });
  await Promise.all(USER_DATA.map((store) => store.erase()));
}

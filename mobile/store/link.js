import { create } from "zustand";

/** The link that the app is yet to open. It waits here through sign-in, and is used once. */
export const useLink = create(() => ({ waiting: null }));

export const waitingLink = () => useLink.getState().waiting;

export const holdLink = (waiting) => useLink.setState({ waiting });

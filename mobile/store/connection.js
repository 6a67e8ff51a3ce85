import { create } from "zustand";

export const useConnection = create(() => ({ online: true }));

export const setOnline = (online) => useConnection.setState({ online });

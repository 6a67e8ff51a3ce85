import { useSession } from "../store/session";

export const useUser = () => useSession((state) => state.user);

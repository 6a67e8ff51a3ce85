import { useConnection } from "../store/connection";

export const useOnline = () => useConnection((state) => state.online);

import { url } from "./client";

export const allGroupsUrl = () => url("/groups", { all: "true" });

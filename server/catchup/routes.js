import { wasSaved } from "./requests.js";
import { listVersions } from "./versions.js";

/** What a phone asks after it has been without a signal. */
export const catchupRoutes = {
  "GET /versions": {
    summary: "The versions of the caller's groups and orders, which every change raises",
    run: listVersions,
  },
  "GET /requests/:id": {
    summary: "Whether the write with this id, in its body or its Request-Id header, was saved",
    run: async (ctx, { id }) => ({ saved: await wasSaved(ctx, id) }),
  },
};

export * from "./cuts.js";
export * from "./cutSheet.js";
export * from "./demand.js";
export * from "./explain.js";
export * from "./preview.js";
export * from "./schemas.js";

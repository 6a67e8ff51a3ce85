export * from "./cuts.js";

import { checkEveryScreen } from "./support/access.js";

checkEveryScreen({ language: "en", width: 360, textScale: 1 });

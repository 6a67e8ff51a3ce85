import { checkEveryScreen } from "./support/access.js";

checkEveryScreen({ language: "am", width: 320, textScale: 1.3 });

import { matchesSearch } from "./names.js";
import { respell, romanize } from "./spelling.js";
import { cleanLine } from "./text.js";

const city = (name, am, ...spellings) => ({ name, am, spellings: [name, am, ...spellings] });

export const CITIES = [
  city("Addis Ababa", "አዲስ አበባ", "Addis Abeba", "Adis Abeba", "Addis", "Finfinne", "ፊንፊኔ"),
  city("Adama", "አዳማ", "Nazret", "Nazreth", "Nazareth", "ናዝሬት"),
  city("Bahir Dar", "ባሕር ዳር", "Bahar Dar", "Baher Dar"),
  city("Gondar", "ጎንደር", "Gonder"),
  city("Mekelle", "መቐለ", "Meqele", "መቀሌ", "መቀለ"),
  city("Hawassa", "ሀዋሳ", "Awassa", "አዋሳ"),
  city("Dire Dawa", "ድሬዳዋ"),
  city("Jimma", "ጅማ", "ጂማ"),
  city("Dessie", "ደሴ", "Dese"),
  city("Bishoftu", "ቢሾፍቱ", "Debre Zeit", "Debre Zeyit", "ደብረ ዘይት"),
  city("Harar", "ሐረር", "Harer"),
  city("Jijiga", "ጅጅጋ", "Jigjiga", "ጂጂጋ", "ጅግጅጋ"),
  city("Shashemene", "ሻሸመኔ", "Shashamane"),
  city("Arba Minch", "አርባ ምንጭ"),
  city("Debre Birhan", "ደብረ ብርሃን", "Debre Berhan"),
];

// Ethiopic often leaves an inner "e" or "i" unwritten, and Latin spellings swap the two.
const fold = (text) =>
  respell(romanize(text).replace(/[\s.,\-፡።]/g, ""))
    .replace(/wo/g, "we")
    .replace(/(?!^)[ei](?!$)/g, "");

const KNOWN = new Map(
  CITIES.flatMap(({ name, spellings }) => spellings.map((spelling) => [fold(spelling), name])),
);

/** A known city's English name, however it was spelt; any other town as it was typed. */
export const canonicalCity = (text) => KNOWN.get(fold(text)) ?? cleanLine(text);

/** Equal for two spellings of one place. Groups are found by it, so it is stored. */
export const cityKey = (text) => fold(canonicalCity(text));

/** The known cities that a search finds by any of their spellings. */
export const searchCities = (search) =>
  CITIES.filter(
    ({ name, spellings }) =>
      name === canonicalCity(search) || spellings.some((each) => matchesSearch(each, search)),
  );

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

// Amharic has several rows of letters for one sound (ሐ and ኀ for ሀ, ሠ for ሰ, ዐ for አ, ፀ for ጸ).
const SAME_SOUND = {
  0x1210: 0x1200,
  0x1280: 0x1200,
  0x1220: 0x1230,
  0x12d0: 0x12a0,
  0x1340: 0x1338,
};

function foldLetter(letter) {
  const code = letter.charCodeAt(0);
  const order = code % 8;
  return String.fromCharCode((SAME_SOUND[code - order] ?? code - order) + order);
}

const fold = (text) =>
  cleanLine(text)
    .toLowerCase()
    .replace(/[\s.,'’\-፡።]/g, "")
    .replace(/([a-z])\1+/g, "$1")
    .replace(/[\u1200-\u1357]/g, foldLetter)
    .replace(/ሃ/g, "ሀ")
    .replace(/ኣ/g, "አ");

const KNOWN = new Map(
  CITIES.flatMap(({ name, spellings }) => spellings.map((spelling) => [fold(spelling), name])),
);

/** A known city's English name, however it was spelt; any other town as it was typed. */
export const canonicalCity = (text) => KNOWN.get(fold(text)) ?? cleanLine(text);

/** Equal for two spellings of one place. Groups are found by it, so it is stored. */
export const cityKey = (text) => fold(canonicalCity(text));

// A message says only what happened and where. The details, which are private, stay in the app.
const WORDS = {
  en: {
    app: "Kircha",
    shop: "Shop",
    rejected: "Your payment was rejected. Open the app to see why.",
    top_up: "A top-up is due. Open the app to see how much.",
    accounts: "The account to pay into has changed. Check the app before you pay.",
    day: "The day or time has changed. Open the app to see it.",
    place: "The place has changed. Open the app to see it.",
    cancelled: "It was cancelled. Open the app about your money.",
    ready: "Your meat is ready. Open the app for where and when.",
  },
  am: {
    app: "ቅርጫ",
    shop: "ሱቅ",
    rejected: "ክፍያዎ ውድቅ ተደርጓል። መተግበሪያውን ይክፈቱ።",
    top_up: "ተጨማሪ ክፍያ አለብዎት። መተግበሪያውን ይክፈቱ።",
    accounts: "የመክፈያ ሂሳቡ ተቀይሯል። ሳይከፍሉ መተግበሪያውን ይዩ።",
    day: "ቀኑ ወይም ሰዓቱ ተቀይሯል። መተግበሪያውን ይክፈቱ።",
    place: "ቦታው ተቀይሯል። መተግበሪያውን ይክፈቱ።",
    cancelled: "ተሰርዟል። ስለ ገንዘብዎ መተግበሪያውን ይክፈቱ።",
    ready: "ሥጋዎ ዝግጁ ነው። መተግበሪያውን ይክፈቱ።",
  },
};

// One SMS holds 160 Latin characters, or 70 once any is Ethiopic.
const roomFor = (text) => (/^[ -~]*$/.test(text) ? 160 : 70);

// The organizer wrote the title, and must not be able to send an account or a link in our name.
const plainTitle = (title) =>
  title
    .replace(/\p{N}(?:\P{L}*\p{N}){4,}/gu, " ")
    .replace(/[^\p{L}\p{M}\p{N}']+/gu, " ")
    .trim();

/** `{ subject, text }` for a topic in rules/notices.js. With no `title` it is about the Shop. */
export function messageText(topic, title, language) {
  const words = WORDS[language];
  const name = title ? plainTitle(title) : words.shop;
  const write = (where) => `${words.app}${where && ` (${where})`}: ${words[topic]}`;
  const letters = [...name];
  const text = () => write(letters.join("").trim());
  while (letters.length > 0 && text().length > roomFor(text())) letters.pop();
  return { subject: `${words.app}: ${name}`, text: text() };
}

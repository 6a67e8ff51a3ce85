import { formatFor } from "./format.js";

// Here and not with the app's words, because the server writes them into the page.
const WORDS = {
  en: {
    invited: {
      ox: "You are invited to share an ox",
      goat: "You are invited to share a goat",
      sheep: "You are invited to share a sheep",
    },
    closed: "This group is not taking new members",
    sharePrice: "One share",
    city: "City",
    closesAt: "Join by",
    slaughterAt: "Slaughter day",
  },
  am: {
    invited: { ox: "ለበሬ ቅርጫ ተጋብዘዋል", goat: "ለፍየል ቅርጫ ተጋብዘዋል", sheep: "ለበግ ቅርጫ ተጋብዘዋል" },
    closed: "ይህ ቡድን አዲስ አባል አይቀበልም",
    sharePrice: "አንድ ድርሻ",
    city: "ከተማ",
    closesAt: "የመጨረሻ ቀን",
    slaughterAt: "የእርድ ቀን",
  },
};

/** An invitation in words: the `lead` above its title, and `rows` of label and value. */
export function describeInvitation(invitation, language) {
  const { animal, sharePriceCents, city, closesAt, slaughterAt, joinable } = invitation;
  const words = WORDS[language];
  const format = formatFor(language);
  return {
    lead: joinable ? words.invited[animal] : words.closed,
    rows: [
      { label: words.sharePrice, value: format.birr(sharePriceCents) },
      { label: words.city, value: format.city(city) },
      joinable && { label: words.closesAt, value: format.dayDate(closesAt) },
      slaughterAt && { label: words.slaughterAt, value: format.dayDate(slaughterAt) },
    ].filter(Boolean),
  };
}

// The words of dates, times and units. They are lists and patterns, not sentences, so
// format.js reads them directly.
const list = (words) => words.split(" ");

export default {
  en: {
    calendars: ["gregorian", "ethiopian"],
    months: {
      gregorian: list("Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec"),
      ethiopian: list(
        "Meskerem Tikimt Hidar Tahsas Tir Yekatit Megabit Miyazya Ginbot Sene Hamle Nehase Pagume",
      ),
    },
    dayFirst: { gregorian: true, ethiopian: false },
    weekdays: list("Mon Tue Wed Thu Fri Sat Sun"),
    dayParts: ["at night", "in the morning", "in the afternoon", "in the evening"],
    dayPartTitles: list("Night Morning Afternoon Evening"),
    firstHour: 0,
    withDayPart: (time, part) => `${time} ${part}`,
    comma: ", ",
    currency: "ETB",
    kg: "kg",
  },
  am: {
    calendars: ["ethiopian", "gregorian"],
    months: {
      gregorian: list("ጃንዋሪ ፌብሩዋሪ ማርች ኤፕሪል ሜይ ጁን ጁላይ ኦገስት ሴፕቴምበር ኦክቶበር ኖቬምበር ዲሴምበር"),
      ethiopian: list("መስከረም ጥቅምት ኅዳር ታኅሣሥ ጥር የካቲት መጋቢት ሚያዝያ ግንቦት ሰኔ ሐምሌ ነሐሴ ጳጉሜን"),
    },
    dayFirst: { gregorian: false, ethiopian: false },
    weekdays: list("ሰኞ ማክሰኞ ረቡዕ ሐሙስ ዓርብ ቅዳሜ እሑድ"),
    dayParts: list("ሌሊት ጠዋት ከሰዓት ማታ"),
    dayPartTitles: list("ሌሊት ጠዋት ከሰዓት ማታ"),
    // The local clock counts from dawn: 07:00 is one o'clock.
    firstHour: 6,
    withDayPart: (time, part) => `${part} ${time}`,
    comma: "፣ ",
    currency: "ብር",
    kg: "ኪ.ግ",
  },
};

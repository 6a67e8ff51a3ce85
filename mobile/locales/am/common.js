export default {
  appName: "ቅርጫ",
  tabs: { home: "መነሻ", shop: "ሱቅ", orders: "ትዕዛዞች", profile: "መገለጫ" },
  offline: "ከመስመር ውጭ — የተቀመጠ መረጃ እየታየ ነው",
  needsConnection: "ግንኙነት ሲመለስ ይህን ማድረግ ይችላሉ።",
  notSaved: "ይህ ገና በስልክዎ ላይ አልተቀመጠም። ግንኙነት ሲመለስ ይጫናል።",
  stale: "ማደስ አልተቻለም። የተቀመጠ መረጃ እየታየ ነው።",
  loadMore: "ተጨማሪ አሳይ",
  reason: "ምክንያት",
  commonReasons: "የተለመዱ ምክንያቶች",
  language: "ቋንቋ",
  copiedToShare: "ተቀድቷል። ማጋራት በሚፈልጉበት ቦታ ይለጥፉት።",
  shareFailed: "ይህን ማጋራት አልተቻለም።",
};

// What the words of a bank's message mean, in English, Amharic, Afaan Oromo, Tigrinya and Somali.
// The lists are model-written. Every repetition is bounded, so no pattern can backtrack far.

/** Whole Latin words, or Ethiopic stems anywhere, since Ethiopic attaches its prepositions. */
const words = (latin, ethiopic = []) =>
  new RegExp([`\\b(?:${latin.join("|")})(?![a-z])`, ...ethiopic].join("|"), "i");

export const CURRENCY = "(?:etb|birr|br|qarshii|qar|ብር|ቅርሺ)";

export const GREETING = new RegExp(
  [
    "Ref: ?[A-Z0-9]{6,30} ?: ?Dear ",
    "Dear[ ,\\n]",
    "\\b(?:dear|DEAR|Hello|Hi|Kabajam[aotu]{2,4}|Gacaliye|Macmiil[a-z]{0,3})[ ,\\n]",
    "(?<![ሀ-ፚ])(?:ውድ|[ዝየ]ተ?[ኸከ]በር[ሀ-ፚ]{1,3})[ \\n]",
    // These are also titles before a name in mid-sentence.
    "(?<=^|[.።!] )(?:Mudane|ክቡር|ክብርት) ",
    "\\b[A-Z0-9]{10} Confirmed",
    "(?:Transfer|Transaction|Payment) [Ss]uccessful!?\\n(?=Amount)",
  ].join("|"),
);

export const BALANCE = words(
  ["balance", "bal", "haftee[a-z]{0,3}", "hafe", "ha(?:dh|r)aa[a-z]{0,6}", "baaqi[a-z]{0,6}"],
  ["ቀሪ", "ተረፍ", "ዝተረፈ", "ባላንስ", "ዘለ[ኩካኪ]ም? [ሒሕሂ]ሳብ", "ያለዎት [ሂሒ]ሳብ"],
);

export const FEE = words(
  [
    "fees?|charges?|charged(?= a)|commission|vat|tax|levy|duty|cost|e?drrf",
    "disaster(?: recovery| risk| response| fund){0,3}",
    "tajaajil[a-z]{0,4}|gibira|khidmad[a-z]{0,4}|adeeg[a-z]{0,4}|ca[n]?shuur[a-z]{0,3}",
  ],
  ["[አኣ]ገልግሎት", "ግልጋሎት", "ታክስ", "ቫት", "ተ\\.እ\\.ታ", "ኮሚሽን", "የአደጋ"],
);

export const TOTAL = words(
  ["total(?:l?ing)?(?: (?:amount|debit|debited|paid|deducted)){0,2}", "walumaa", "wadar[a-z]{0,3}"],
  ["ጠቅላላ", "ድምር", "አጠቃላይ"],
);

export const INCLUDING = words(["(?<!not )incl(?:uding|udes|usive)?|of which"], ["ጨምሮ"]);
export const FEES_INCLUDED = words(["(?<!(?:not|vat|tax) )included"]);

export const RECEIVED = words(
  [
    "(?:you|you've|have|has been|was|successfully|payment|money) rec(?:ei|ie)ved",
    "rec(?:ei|ie)ved(?= (?:etb|birr|from|\\d))",
    "(?:is|was|been|account|a/c \\S{1,20}) credited(?! to (?!your))",
    "credited(?= (?:with|by|to your|etb|birr))",
    "credit (?:transaction|of|alert|advice)|deposit of",
    "(?:incoming|inward) (?:[a-z]{2,10} ){0,2}(?:transfer|payment|remittance|credit)",
    "(?:sent|paid|transferr?ed) you|(?:you|you've|have) got(?=.{1,24} from)",
    "(?:deposited|added)(?=.{0,30} (?:in)?to your)|deposited in your",
    "(?:fudhat|argat)t?an[a-z]{0,7}|isinii?f? (?:ergam|gal)[a-z]{1,7}|galii ta'[a-z]{1,6}",
    "heshay|heshey|hesheen|(?:laguu|lagaaga|kuu) soo [a-z]{3,12}",
  ],
  ["ተቀብለዋል", "ተቀብለው", "ገቢ (?:ተደር|ሆ|ኮይ|ተገይ)", "ደርሶዎ", "ተልኮል", "ተ[ቐቀ]ቢል", "[ኣአ]ትዩ"],
);

export const SENT = words(
  [
    "(?:you|you've|have|(?<!(?:has|been|was) )successfully) (?:sent|transferr?ed|made a transfer)",
    "(?:outgoing|outward) (?:[a-z]{2,10} ){0,2}(?:transfer|payment|remittance)",
    "debited(?=.{1,60}transfer of)|has received(?=.{1,24} from you\\b)",
    "erg(?:i|at)tan[a-z]{0,7}|ergitan[a-z]{0,7}|da[bd]{1,2}a?[bd]?arsitan[a-z]{0,7}",
    "dirtay|dirtey|dirteen|wareejis[a-z]{2,4}|xawishay",
  ],
  ["ልከዋል", "ልከው", "አስተላልፈ", "አዛውረዋል", "ል[ኢእ][ኹኩኽኻኺ]", "ሰዲድ", "መሓላሊፍ"],
);

/** Money left the account, but the figure may be the transfer or the transfer with its fees. */
export const DEBITED = words(
  ["debited|deducted|debit (?:transaction|of|alert|advice)|hir'ifam[a-z]{1,6}"],
  ["ወጪ (?:ተደር|ሆ)", "ተቀንሷል", "ተቀናሽ", "ወ[ፃጻ]ኢ"],
);

/** Money moved, and only the prepositions tell which way. */
export const MOVED = words(
  ["transferr?ed|sent|deposited(?= by)|ergam[a-z]{1,6}|darbe[a-z]{0,4}|galeera"],
  ["ተላልፏል", "ተላልፎ", "ተልኳል", "ተመሓላሊፉ", "ተላኢኹ"],
);

/** Also the word of an offer or an instruction, so it needs a reference or a balance beside it. */
export const TRANSFER = words(["transfer"], ["ዝውውር"]);

export const PAID = words(["paid|payment of|kaffaltan[a-z]{0,7}|bixisay"], ["ከፍለዋል", "ከፊል[ኩካኪ]"]);

/** Amharic's "has been transferred", which is how telebirr tells of money from a bank. */
export const PASSED_ON = /ተላልፏል|ተላልፎ/;

export const TO_READER = words(
  ["(?:in)?to your?|been made to a/c", "gara (?:[^ ]{1,20} ){1,3}keessan[a-z]{0,4}"],
  ["(?:ወደ|ናብ) ?(?:[^ ከ]{1,20} ){0,3}(?:[ሂሒ]ሳብ|[አኣ]ካውንት|ቁጥር|ሕሳብ)(?:ዎ|ኩም|ካ)"],
);
export const FROM_READER = words(
  ["from your?|been made from a/c"],
  ["(?:ከ|ካብ) ?(?:[^ ወ]{1,20} ){0,2}(?:[ሂሒ]ሳብ|[አኣ]ካውንት|ቁጥር|ሕሳብ)(?:ዎ|ኩም|ካ)"],
);
export const TO = words(["to|gara|for(?= \\+?\\d{9})"], ["ወደ", "ናብ "]);
export const FROM = words(["from|irraa"], ["(?<![ሀ-ፚ])ከ", "ካብ "]);

/** The money has not moved, or has come back. */
export const NOT_DONE = words(
  [
    "fail(?:ed|s|ure)?|unsuccessful(?:ly)?|declined|rejected|cancell?ed|insufficient|unable",
    "(?:is|was|were|has|have|did|will)(?: not|n't)|not (?:successful|completed?|sent)",
    "cannot|can't|couldn't|could not|timed out|expire[sd]?|on hold|sorry",
    "pending|a?waiting|under review|in progress|being processed|processing|initiated|scheduled|about to",
    "will be (?:sent|transferr?ed|credited|debited|deducted|processed)",
    "revers(?:ed|al)|refund(?:ed)?|returned|credited back|beware",
    "otp|one[- ]time|(?:secret|verification|confirmation) code|voucher|to (?:confirm|approve|complete|authori[sz]e)",
    "hin (?:milkoof|milkaa|ergam|darb|raawwat|xumuram)[a-z']{1,8}|deebi'[a-z]{1,6}",
    "guuldarr?[a-z]{2,8}|fashil[a-z]{0,5}|celiyay|ma guul[a-z]{2,10}",
  ],
  [
    "[አኣ][ልይ]ተ(?:ሳ|ላ|ጠና|ፈ|ዓወ)",
    "ተመላሽ|ተመልሷል|ተመሊሱ|ተሰርዟል|ተሰሪዙ",
    "በቂ (?:ቀሪ|አይደለም|ስላ)|በመጠባበቅ|በሂደት ላይ",
    "ማረጋገጫ ኮድ|[ሚም]ስጥር (?:ቁጥር|ኮድ)",
  ],
);

export const REVERSED = words(
  ["revers(?:ed|al)|(?:returned|refunded|sent back) to (?:the )?(?:sender|payer)|recalled"],
  ["ተመላሽ|ተመልሷል|ተመሊሱ|ተሰርዟል|ተሰሪዙ"],
);
export const NOT_REVERSED = words(
  [
    "(?:not|cannot|can't|never|may|can) (?:be |been )?reversed|(?:no|for|request a) reversal",
    "reversal.{1,80}(?:failed|unsuccessful|declined|rejected)",
  ],
  ["[አኣ][ልይ](?:ተሳ|ደረግ|ሆን)"],
);

/** Said of a transfer whatever became of it, so it counts only with a word of success. */
export const UNDER_WAY = words(["request(?:s|ed|ing)?|(?<!for )your transfer"], ["ጥያቄ", "ጠይቀዋል"]);
export const SUCCESS = words(["success(?:ful|fully)?|completed?|processed"], ["በተሳካ", "ተሳክቷል"]);

/** The other side is a shop, a biller, a cash point or the provider itself. */
export const NOT_A_PERSON = words(
  [
    "air ?time|packages?|bundles?|recharged?|top[- ]?up|bought|purchased?|goods|merchant",
    "bill (?:payment|reference|number|for)|(?:water|electric|electricity|utility|your) bill",
    "subscription|ticket|fuel|school fees?|payment (?:reference )?number",
    "withdraw[a-z]{0,3}|cash[- ]?(?:out|in)|atm|pos|agent|you have (?:successfully )?deposited",
    "loan|repaid|repay(?:ment)?|telebirr mela|overdraft|disburse(?:d|ment)|credit (?:amount|limit|int)|outstanding|endekise",
    "(?:to|from|by) (?:ethio ?telecom|safaricom)(?! ?(?:m-?pesa|account|number))|p(?:ost|re)paid",
    "interest|profit|dividend|sanduq|promo(?:tion|tional)?|bonus|cash ?back|reward|prize|lottery|win|up to(?= etb| birr| \\d)|salary|payroll|rec[ei]{2}ved your",
    "(?:for|as|being) (?:[a-z]{2,12} ){0,3}(?:fee|charges?)(?! (?:of|is))",
    "(?:maintenance|monthly|annual|alert|card|ledger) (?:service )?(?:fee|charges?)",
    "debited (?:with|by) [^ ]{1,16} (?:[^ ]{1,16} )?for (?!.{0,20}(?:transfer|account|\\d))[a-z]{1,15}",
    "paakeejii|qilleensaa|bittan[a-z]{0,7}|liqii|liqaa|dhala|xirmo[a-z]{0,4}|iibsatay|deyn",
  ],
  [
    "ጥቅል|ፓኬጅ|[አኣ]የር [ሰሠ][ዓአ]ት|ገዝተዋል|ገዚ[እአ]|ለገዙ|ግዢ|ሞልተዋል",
    "ብድር|ልቓሕ|ወለድ|ጉርሻ|ቦነስ|ሽልማት|ደመወዝ|ወኪል|ኤቲኤም|አውጥተዋል|ጥሬ ገንዘብ|ቁጠባ",
  ],
);

/** Thanks, warnings and offers, whose words say nothing about the payment. */
export const FOOTER = words(
  [
    "thanks?|beware|if you|if this|never|do not share|don't share|for any|for help|for feedback",
    "to download|contact cent(?:er|re)|galatoom[a-z]{1,4}|mahadsan[a-z]{2,5}",
  ],
  ["እናመሰግናለን", "ስለተገለገሉ", "ስለተጠቀሙ", "ለማውረድ", "ነመስግን", "የቐንየልና", "https?://"],
);

/** The payer's own words, which can be anything. */
export const NOTE =
  /\b(?:reason|remarks?|narration|description|memo) ?[:-] ?(?:(?!\b(?:ref|txn|transaction|your)\b)[^.,;\n]){0,60}/gi;

const NUMBER_WORD = "(?:number|no|id|code)";
export const REFERENCE_LABEL = new RegExp(
  `(?:${[
    `\\b(?:transaction|txn|trx|trans|tx|receipt|transfer)\\.? ?${NUMBER_WORD}`,
    `\\bref(?:erence)?\\.?(?: ?${NUMBER_WORD})?`,
    "(?:እንቅስቃሴ|ዝውውር|ግብይት|ማጣቀሻ|ማመሳከሪያ|ደረሰኝ)[ሀ-ፚ]{0,2}(?: መለያ)?(?: ቁ[ጥጠ]ር[ሀ-ፚ]{0,2})?",
    "ዝተንቀሳቀሰ",
    "sochii(?: maallaqaa)?(?: keessani{0,2})?",
    "(?:hawu?lgal|macaamil|dhaqdhaqaaq)[a-z]{0,10}",
  ].join("|")})(?: is| waa)?[ .:#'"፡፦-]{0,4}$`,
  "i",
);

/** What comes just before the sender's name, from the surest sign to the weakest. */
export const SENDER_AHEAD = [
  /\b(?:sender|payer|remitter|depositor)(?:'s)?(?: name)?(?: ?: ?| is | )/gi,
  /\bfrom ?:? ?(?<![a-z])|(?<![ሀ-ፚ])(?:ከ|ካብ) |\b(?:ka heshay|soo diray) /gi,
  /\bby ?:? ?(?<![a-z])/gi,
  /\bfrom (?:[a-z]{2,15} ){1,3}bank ?[(-] ?/gi,
  /(?<![ሀ-ፚ])ከ/g,
];

/** What comes just after the sender's name. */
export const SENDER_BEHIND =
  /\b(?:(?:has |have )?(?:just |successfully )?(?:sent|paid|transferr?ed|deposited|credited)(?= you\b| your|.{1,40} (?:in)?to you)|irraa)\b/i;

/** A word that shows the sender to be a bank or one of its systems, and no person. */
export const ORGANIZATION = new RegExp(
  `^(?:${[
    "banks?|baankii|bangiga|(?:tele|cbe)-?birr|m-?pesa|cbe|boa|ethswit?ch|ips|rtgs|a/r|branch",
    "settlement|wallet|mobile|internet|online|teller|system|plc|s/c|cash|cheque|check",
    "ባንክ|ቴሌ?ብር|ንግድ",
  ].join("|")})(?:$|-)`,
  "i",
);

/** A word that ends a name. */
export const NO_NAME = new RegExp(
  `^(?:${[
    "on|at|to|in|into|by|via|with|from|for|of|and|or|through|using|is|was|has|have|been|as|the",
    "your?|ref|reference|txn|trx|transaction|transfer|receipt|date|dated|time|reason|remark|info",
    "account|acct?|a/c|number|no|phone|tel|amount|etb|birr|br|available|avail|current|new|balance",
    "bal|thanks?|successfully|today|other|another|customer|someone|received|credited|sent|just",
    "በ(?:ቴሌ?ብር|ሞባይል|ባንክ|ኩል).{0,3}|qarshii|irraa|gaafa|taariikhda|lambarka|ayaa[a-z]?",
    "ብር|በ|ብ|ወደ.{0,12}|ናብ|ላይ|በ?ቀን|ገቢ|ተቀብ.{1,5}|ተልኮ.{0,6}|ተላል.{1,4}|የተላከ.{0,5}|ተ[ቐቀ]ቢል.{0,3}",
    "[በየ]?(?:[ሂሒ]ሳብ|አካውንት|ቁጥር|ግብይት|ደረሰኝ).{0,2}",
  ].join("|")})$`,
  "i",
);

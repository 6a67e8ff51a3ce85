import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { compareNames, matchesSearch, readName } from "./names.js";

// Sample names, model-written.
const compare = (a, b) => compareNames(readName(a), readName(b));

const SPELLINGS = `ትዕግሥት ትግስት Tigist Tigest|ታደሰ Tadesse Tadese|ዮሴፍ Yosef Yoseph|ሰለሞን Solomon Selemon
ብርሃኑ Birhanu Berhanu Brhanu|መሐመድ Mohammed Mohamed Mehamed|ሙሐመድ Muhammed Mohammad|ኃይሌ ሀይሌ Haile Hayle
ፀሐይ ጸሀይ Tsehay Tsehai Sehay|ሕይወት ህይወት Hiwot Heywot Hiwet|ሚካኤል Michael Mikael|ዳንኤል Daniel
ቤተልሔም Bethlehem Betelhem|ኤልያስ Elias Eliyas|ኢዮብ Eyob Iyob|እሸቱ Eshetu Ishetu|ጫልቱ Chaltu Caaltuu
ገመቹ Gemechu Gammachuu|ወርቁ Worku Werku Worqu|ዘውዴ Zewde Zewdie|ሣራ Sara Sarah|ተስፋዬ Tesfaye
አብርሃም Abraham Abrham Abreham|ቢንያም Biniam Binyam Biniyam|መኮንን Mekonnen Mekonen Mekonin|ዑመር Umer Oumer Omar
ሰይድ Seid Seyid Said|ዮሐንስ Yohannes Yohanis|ሙሉጌታ Mulugeta Mulgeta|አገኘሁ Agegnehu|ሩት Ruth Rut|ፍጹም Fitsum
ዓለማየሁ Alemayehu|ውብሸት Wubshet Wubishet|ይልማ Yilma|ሳሙኤል Samuel|ቴዎድሮስ Tewodros|ኢየሩሳሌም Eyerusalem
ኤፍሬም Ephrem Efrem|ጌታቸው Getachew|ሃይማኖት Haymanot Haimanot|ፋጡማ Fatuma|ብሩክ Biruk Bruk Brook|ሊያ Liya Lia
ገ/ማርያም ገብረማርያም G/Mariam G.Mariam Gebremariam Gebre-Mariam|ወ/ሚካኤል W/Michael Woldemichael Weldemikael
ኃ/ሥላሴ H/Selassie Haileselassie Hailesilase|ተ/ሃይማኖት T/Haimanot Teklehaymanot
ገ/እግዚአብሔር G/Egziabher Gebregziabher Gebreegziabher`
  .split(/[|\n]/)
  .map((line) => line.split(" "));

test("a name is the same in either script and any usual spelling, and unlike every other", () => {
  const apart = SPELLINGS.filter(([first]) => first !== "ሙሐመድ");
  for (const spellings of SPELLINGS)
    for (const a of spellings)
      for (const b of spellings)
        assert.equal(compare(`Abel ${a}`, `ABEL ${b.toUpperCase()} TOLA`), "same", `${a} ${b}`);
  for (const [a] of apart)
    for (const [b] of apart)
      if (a !== b) assert.equal(compare(`${a} Tola`, `${b} Tola`), null, `${a} ${b}`);
});

test("names that differ by a vowel or an ending are other names", () => {
  const pairs = `Haile Hailu|Abebe Abeba|Alem Alemu|Hassen Hussen|Selam Selim|Mohammed Mahmud
Yosef Yusuf|Ahmed Hamid|Tadesse Tadele|Tesfa Tesfaye|Gebre Gebremariam|G/Mariam W/Mariam|Mulu Mola`;
  for (const [a, b] of pairs.split(/[|\n]/).map((pair) => pair.split(" "))) {
    assert.equal(compare(`${a} Tola`, `${b} Tola`), null, a);
    assert.equal(compare(`Abel ${a}`, `Abel ${b}`), null, a);
  }
});

test("titles and remarks are no part of a name", () => {
  const titles = "Ato|W/ro|Wro.|W/t|W/rt|Dr.|Mrs|Ato Dr|Haji|አቶ|ወ/ሮ|ወ/ሪት|ወይዘሮ|ዶ/ር|ኢ/ር|ቄስ";
  for (const title of titles.split("|"))
    assert.equal(compare(`${title} Abel Tola (HR) 🐂`, "ABEL TOLA ROBA"), "same", title);
  assert.equal(compare("W/Tsadik Tola", "WOLDETSADIK TOLA"), "same");
  assert.equal(compare("Haji Tola", "HAJI TOLA"), "same");
});

test("order matters, and every name that both sides give must agree", () => {
  assert.equal(compare("Dawit Haile", "HAILE DESTA WOLDE"), null);
  assert.equal(compare("Dawit Haile", "ABEL DAWIT HAILE"), null);
  assert.equal(compare("Dawit Haile", "HAILE DAWIT"), null);
  assert.equal(compare("Dawit Haile Desta", "DAWIT HAILE ROBA"), null);
  assert.equal(compare("Dawit Haile Gebremariam", "DAWIT HAILE GEBREM"), "same");
  assert.equal(compare("Yonas Gebre Mariam", "YONAS G/MARIAM TEKA"), "same");
  assert.equal(compare("Dawit", "DAWIT HAILE DESTA"), "partial");
  assert.equal(compare("Dawit H.", "DAWIT HAILE DESTA"), "partial");
  assert.equal(compare("Dawit T.", "DAWIT HAILE DESTA"), null);
  assert.equal(compare("🐂", ""), null);
});

test("a search finds a name by the start of any of its words, in either script", () => {
  for (const search of ["", "tig", "Tigest", "ትግ", "bek", "በቀ", "tigist b", "BEKELE"]) {
    for (const name of ["ወ/ሮ ትዕግሥት በቀለ", "Tigist Bekele"])
      assert.ok(matchesSearch(name, search), `${name} ${search}`);
    assert.equal(matchesSearch("Almaz Worku", search), search === "", search);
  }
});

test("any two texts compare the same both ways, and a text finds itself", () => {
  const word = fc.oneof(fc.constantFrom(...SPELLINGS.flat()), fc.string({ unit: "binary" }));
  const name = fc.array(word, { maxLength: 3 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(name, name, (a, b) => {
      assert.equal(compare(a, b), compare(b, a));
      assert.ok(matchesSearch(a, a));
    }),
    { seed: 2019, numRuns: 500 },
  );
});

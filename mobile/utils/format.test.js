import { formatFor } from "./format";

const en = formatFor("en");
const am = formatFor("am");

test("money and weight carry their unit and sign", () => {
  expect(en.birr(428572)).toBe("4,285.72 ETB");
  expect(am.birr(428572)).toBe("4,285.72 ብር");
  expect([1, 0, -1].map(en.signedBirr)).toEqual(["+0.01 ETB", "0.00 ETB", "−0.01 ETB"]);
  expect(en.apiKg(16.1)).toBe("16.10 kg");
});

test("a date shows both calendars, the language's own first", () => {
  expect(en.date("2027-01-07")).toBe("7 Jan 2027 (Tahsas 29, 2019)");
  expect(am.date("2027-01-07")).toBe("ታኅሣሥ 29, 2019 (ጃንዋሪ 7, 2027)");
});

test("the day turns at midnight in Addis Ababa", () => {
  expect(en.dateTime("2027-01-07T20:59:59.999Z")).toBe("7 Jan, 11:59 in the evening");
  expect(en.dateTime(Date.parse("2027-01-07T21:00:00Z"))).toBe("8 Jan, 12:00 at night");
});

test.each([
  [6, "6:00 in the morning", "ጠዋት 12:00"],
  [7, "7:00 in the morning", "ጠዋት 1:00"],
  [12, "12:00 in the afternoon", "ከሰዓት 6:00"],
  [19, "7:00 in the evening", "ማታ 1:00"],
  [3, "3:00 at night", "ሌሊት 9:00"],
])("hour %i is %s and %s", (hour, english, amharic) => {
  expect([en.clock(hour, 0), am.clock(hour, 0)]).toEqual([english, amharic]);
});

test.each([
  ["2027-01-07T06:00:00Z", "7:00–9:00 in the morning"],
  ["2027-01-07T10:00:00Z", "7:00 in the morning – 1:00 in the afternoon"],
  ["2027-01-08T06:00:00Z", "7:00 in the morning – 8 Jan, 9:00 in the morning"],
])("a window that ends at %s", (end, hours) => {
  expect(en.window("2027-01-07T04:00:00Z", end)).toBe(`Thu 7 Jan (Tahsas 29), ${hours}`);
});

test("a known city is named in the language, and any other as it was typed", () => {
  expect([en.city("ናዝሬት"), am.city("Adama"), am.city("Wolkite")]).toEqual([
    "Adama",
    "አዳማ",
    "Wolkite",
  ]);
});

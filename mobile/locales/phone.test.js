/** Loads the app's words afresh, on a phone with these languages and an engine like Hermes. */
function startOn(...languages) {
  jest.resetModules();
  delete Intl.PluralRules;
  require("expo-localization").getLocales.mockReturnValue(
    languages.map((languageCode) => ({ languageCode })),
  );
  return require(".").i18n;
}

const { PluralRules } = Intl;
afterAll(() => Object.assign(Intl, { PluralRules }));

test.each([
  [["am", "en"], "am"],
  [["om", "am", "en"], "am"],
  [["en", "am"], "en"],
  [["fr"], "en"],
])("a phone that speaks %s starts in %s", (languages, first) => {
  expect(startOn(...languages).language).toBe(first);
});

test("zero is singular in Amharic and plural in English, with no Intl.PluralRules", () => {
  const i18n = startOn("am");
  for (const language of ["am", "en"])
    i18n.addResources(language, "translation", { sample_one: "one", sample_other: "other" });
  const forms = (lng) => [0, 1, 2].map((count) => i18n.t("sample", { count, lng }));
  expect(forms("am")).toEqual(["one", "one", "other"]);
  expect(forms("en")).toEqual(["other", "one", "other"]);
});

import { LANGUAGES, loadWords } from "../locales";

// The build names here the code that screens share. In development there is none.
const sharedAddress = document.querySelector('meta[name="shared-code"]')?.content;
let shared = null;

function fetchShared() {
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement("script"), { src: sharedAddress });
    script.onload = resolve;
    script.onerror = () => {
      shared = null;
      script.remove();
      reject(Object.assign(new Error("No shared code"), { name: "AsyncRequireError" }));
    };
    document.head.append(script);
  });
}

/**
 * Runs `load`, which is an `import()`, once the browser has what the first screen did without: the
 * code that screens share, and the other language.
 */
export async function loadCode(load) {
  await Promise.all([
    sharedAddress && (shared ??= fetchShared()),
    ...LANGUAGES.map(({ value }) => loadWords(value)),
  ]);
  return load();
}

/** Waits until the phone has saved the reply whose address ends so, with `text` in it. */
export const saved = (app, ending, text = "") =>
  app.page.waitForFunction(
    ([end, part]) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith(end) && value.includes(part),
      ),
    [ending, text],
  );

/** Waits until the outbox is empty. */
export const allSent = (app) =>
  app.page.waitForFunction(() => !Object.keys(localStorage).join().includes("outbox"));

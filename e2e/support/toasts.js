// A toast is brief, and the next one replaces it, so on a busy machine a test can look too late.

/** Runs in the page, and keeps the words of each toast since the last tap. */
export function recordToasts() {
  const shown = (window.toastsShown = new Set());
  addEventListener("pointerdown", () => shown.clear(), true);
  new MutationObserver((changes) => {
    for (const { target } of changes) {
      const toast = (target.closest ? target : target.parentElement)?.closest(
        '[role="alert"][aria-live]:not([aria-hidden="true"])',
      );
      if (toast) shown.add(toast.textContent);
    }
  }).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["aria-hidden"],
  });
}

/** Whether `content`, a substring or a pattern, was in one of them. */
export async function wasToasted(page, content) {
  const shown = await page.evaluate(() => [...(window.toastsShown ?? [])]);
  return shown.some((text) => (content.test ? content.test(text) : text.includes(content)));
}

/** Runs in the page. Once the next toast has left, `toastReach` is the most that it ever covered. */
export function followToast() {
  let reach;
  requestAnimationFrame(function measure() {
    const toast = document.querySelector(
      '[role="alert"]:not([aria-hidden="true"]) [role="button"]',
    );
    if (toast) {
      const { left, bottom } = toast.getBoundingClientRect();
      reach = { left, bottom: Math.max(bottom, reach?.bottom ?? 0) };
    }
    if (reach && !toast) window.toastReach = reach;
    else requestAnimationFrame(measure);
  });
}

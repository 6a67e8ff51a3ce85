// These run in the page.

/** Enlarges text as a phone's setting does: icons and drawings stay, and big figures grow less. */
export function enlargeText(scale) {
  const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span")]
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [element, parseFloat(fontSize), parseFloat(lineHeight)];
    });
  for (const [element, size, line] of texts) {
    const factor = size > 22 ? 1.2 : scale;
    element.style.fontSize = `${size * factor}px`;
    if (line) element.style.lineHeight = `${line * factor}px`;
  }
}

/** Text that runs off the screen or is a bare text key, and controls too small for a thumb. */
export function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    );
  const scrollsSideways = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const faults = [];
  for (const text of shown("div[dir=auto], h1, h2")) {
    const { left, right } = text.getBoundingClientRect();
    if ((left < 0 || right > innerWidth) && !scrollsSideways(text))
      faults.push(`off screen: ${text.innerText}`);
    if (/^[a-z]+(\.\w+)+$|{{|undefined|NaN/.test(text.innerText))
      faults.push(`no words: ${text.innerText}`);
  }
  for (const control of shown("[role=button], [role=tab], [role=radio], [role=checkbox]")) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`small: ${control.ariaLabel ?? control.innerText}`);
  }
  return faults;
}

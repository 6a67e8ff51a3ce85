import { createContext } from "react";

/**
 * Where a screen is drawn: `{title}` on the stack, `{nested: true}` inside another screen's
 * frame, and neither at the root of a tab.
 */
export const PlaceContext = createContext({});

/** `{contentRef, scrollTo(y)}` of the scrolling page around a form's fields, if there is one. */
export const ScrollContext = createContext(null);

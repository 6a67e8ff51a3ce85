import { createContext } from "react";

/**
 * Where a screen is drawn: `{title}` on the stack, `{nested: true}` inside another screen's
 * frame, `{overTabs: true}` at the root of a tab, and none of these before sign-in.
 */
export const PlaceContext = createContext({});

/** `{contentRef, scrollTo(y)}` of the scrolling page around a form's fields, if there is one. */
export const ScrollContext = createContext(null);

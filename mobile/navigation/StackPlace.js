import { useMemo } from "react";

import { PlaceContext } from "../components/pages/screenContexts";
import ScreenBoundary from "./ScreenBoundary";

/** Tells a stack screen's frame to draw a back button and this title. */
export default function StackPlace({ title = "", children }) {
  const place = useMemo(() => ({ title }), [title]);
  return (
    <PlaceContext value={place}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </PlaceContext>
  );
}

import { MINUTE } from "@kircha/rules";
import { useEffect, useState } from "react";

/** The time, kept fresh so that a deadline passes on a screen left open. The server still judges. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}

import { useContext, useEffect, useRef } from "react";
import { View } from "react-native";

import { space } from "../../theme";
import { ScrollContext } from "../pages/screenContexts";

/**
 * Marks where a form's field is, so that it can be brought into view when it is wrong. Its
 * children show `form.errorFor(name)`. In a sheet, which has no page to scroll, `onReveal` runs.
 */
export default function FormControl({ form: { controls }, name, onReveal, style, children }) {
  const ref = useRef(null);
  const scroller = useContext(ScrollContext);

  useEffect(() => {
    const top = () =>
      new Promise((resolve) => {
        if (!scroller || !ref.current) return resolve(0);
        ref.current.measureLayout(
          scroller.contentRef.current,
          (_x, y) => resolve(y),
          () => resolve(0),
        );
      });
    const reveal = async () =>
      scroller ? scroller.scrollTo((await top()) - space.xs) : onReveal?.();
    controls.set(name, { top, reveal });
    return () => controls.delete(name);
  }, [controls, name, scroller, onReveal]);

  return (
    <View ref={ref} collapsable={false} style={style}>
      {children}
    </View>
  );
}

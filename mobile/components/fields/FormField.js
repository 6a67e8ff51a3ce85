import { useCallback, useRef } from "react";
import useLatestCallback from "use-latest-callback";

import Field from "./Field";
import FormControl from "./FormControl";

/** A typed value of a form, in a Field or another component that takes `onChangeText`. */
export default function FormField({ form, name, as: Input = Field, style, ...props }) {
  const ref = useRef(null);
  const focus = useCallback(() => ref.current?.focus(), []);
  // A steady handler, so that typing in one field does not redraw the others.
  const change = useLatestCallback((text) => form.set(name, text));
  return (
    <FormControl form={form} name={name} onReveal={focus} style={style}>
      <Input
        ref={ref}
        value={form.values[name] ?? ""}
        onChangeText={change}
        error={form.errorFor(name)}
        {...props}
      />
    </FormControl>
  );
}

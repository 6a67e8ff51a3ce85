import useLatestCallback from "use-latest-callback";

import FormControl from "./FormControl";

/** A chosen value of a form, in a component that takes `value` (or `checked`) and `onChange`. */
export default function FormChoice({ form, name, as: Input, style, ...props }) {
  const value = form.values[name];
  const change = useLatestCallback((chosen) => form.set(name, chosen));
  return (
    <FormControl form={form} name={name} style={style}>
      <Input
        value={value}
        {...(typeof value === "boolean" && { checked: value })}
        onChange={change}
        error={form.errorFor(name)}
        {...props}
      />
    </FormControl>
  );
}

import { validate } from "@kircha/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { errorText } from "../utils/errorText";
import { useAction } from "./useAction";
import { useDraft } from "./useDraft";

const within = (path, name) => path === name || path.startsWith(`${name}.`);

/** Typed values → `{input}` for the server, or `{fields}` with every problem at once. */
function examine(values, { read = {}, toInput = (typed) => typed, schema, check }) {
  const typed = { ...values };
  const unreadable = {};
  for (const [name, reader] of Object.entries(read)) {
    const { value, error } = reader(String(values[name] ?? ""));
    typed[name] = value;
    if (error) unreadable[name] = { code: error };
  }
  const draft = toInput(typed);
  const { value: input, fields: invalid } = schema ? validate(schema, draft) : { value: draft };
  const checked = Object.entries(check?.(typed) ?? {}).filter(([, problem]) => problem);
  const fields = { ...invalid, ...Object.fromEntries(checked), ...unreadable };
  return Object.keys(fields).length > 0 ? { fields } : { input };
}

/**
 * A form from typing to the server's answer.
 *
 * - `draft`: the key under which typing is saved. `initial`: the values before any typing.
 * - `read`: field → reader of typed text. `toInput`: read values → request body.
 * - `schema` checks the body; `check` adds `{field: {code, params}}` or `{field: "text"}`.
 * - `creates`: adds the draft's own `id` to the body.
 * - `submit(input)` sends it. `onSuccess`, `onError` and `success` are as in useAction.
 */
export function useForm(options) {
  const { t } = useTranslation();
  const draft = useDraft(options.draft, options.initial);
  const [problems, setProblems] = useState({});
  // The fields on screen, by name. FormControl registers them.
  const [controls] = useState(() => new Map());

  async function showProblems(fields) {
    setProblems(fields);
    const wrong = [...controls]
      .filter(([name]) => Object.keys(fields).some((path) => within(path, name)))
      .map(([, control]) => control);
    const tops = await Promise.all(wrong.map((control) => control.top()));
    wrong[tops.indexOf(Math.min(...tops))]?.reveal();
  }

  const action = useAction(
    (input) => options.submit(options.creates ? { ...input, id: draft.takeId() } : input),
    {
      success: options.success,
      onSuccess(result, input) {
        draft.discard();
        return options.onSuccess?.(result, input);
      },
      onError(error) {
        // The first attempt was saved, so sending again is knowingly a new record.
        if (error.code === "id_reused") draft.renewId();
        if (error.fields) showProblems(error.fields);
        options.onError?.(error);
      },
    },
  );

  /** Shows any problems. Returns the request body, or null. */
  function check() {
    const { input, fields } = examine(draft.latestValues(), options);
    action.clearError();
    showProblems(fields ?? {});
    if (fields) return null;
    Keyboard.dismiss();
    return input;
  }

  async function submit() {
    const input = check();
    return input !== null && action.run(input);
  }

  function update(changes) {
    draft.update(changes);
    const changed = Object.keys(changes);
    setProblems((old) => {
      const kept = Object.entries(old).filter(([path]) => !changed.some((n) => within(path, n)));
      return kept.length === Object.keys(old).length ? old : Object.fromEntries(kept);
    });
    // What was changed is a new request, to be reviewed and not just retried.
    action.clearError();
  }

  const say = (problem) => (typeof problem === "string" ? problem : errorText(t, problem));
  const find = (matches) => {
    const found = Object.entries(problems).find(([path]) => matches(path));
    return found && say(found[1]);
  };
  // A problem with no field on screen must still be seen.
  const homeless = find((path) => ![...controls.keys()].some((name) => within(path, name)));

  return {
    values: draft.values,
    dirty: draft.dirty,
    set: (name, value) => update({ [name]: value }),
    update,
    errorFor: (name) => find((path) => within(path, name)),
    error: homeless ?? (action.failure?.fields ? null : action.error),
    retry: action.retry && submit,
    busy: action.busy,
    check,
    submit,
    reset() {
      draft.discard();
      setProblems({});
      action.clearError();
    },
    controls,
  };
}

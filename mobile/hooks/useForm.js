import { validate } from "@kircha/rules";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { errorText } from "../utils/errorText";
import { useDraft } from "./useDraft";
import { useSending } from "./useSending";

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
 * - `resume: "ask"`: opens with `initial`, and only offers what was typed on an earlier visit.
 * - `read`: field → reader of typed text. `toInput`: read values → request body.
 * - `schema` checks the body; `check` adds `{field: {code, params}}` or `{field: "text"}`.
 * - `creates`: adds the draft's own `id` to the body. `openSaved(id)` leads to that record.
 * - `submit(input)` sends it. `onSuccess`, `onError` and `success` are as in useAction.
 * - `offline`: `submit` takes a step of the outbox, and so needs no connection.
 * - `onArrived()`: a request whose reply was lost turns out to have been saved. The user is then
 *   told `arrivedText(input)`, or else `success`.
 */
export function useForm(options) {
  const { t } = useTranslation();
  const draft = useDraft(options.draft, options.initial, options);
  // The request that the user last looked over, as `{input, values}`.
  const checked = useRef(null);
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

  const sending = useSending(draft, {
    ...options,
    onError(error) {
      if (error.fields) showProblems(error.fields);
      options.onError?.(error);
    },
  });

  /** Shows any problems. Returns the request body, or null. */
  function check() {
    const values = draft.latestValues();
    const { input, fields } = examine(values, options);
    sending.clear();
    showProblems(fields ?? {});
    if (fields) return null;
    Keyboard.dismiss();
    checked.current = { input, values };
    return input;
  }

  /** Sends what `check` last passed, whatever has changed on the server since. */
  const confirm = async () => checked.current !== null && sending.send(checked.current);

  async function submit() {
    const isRetry = sending.retryable && checked.current !== null;
    return (isRetry || check() !== null) && confirm();
  }

  function update(changes) {
    draft.update(changes);
    checked.current = null;
    const changed = Object.keys(changes);
    setProblems((old) => {
      const kept = Object.entries(old).filter(([path]) => !changed.some((n) => within(path, n)));
      return kept.length === Object.keys(old).length ? old : Object.fromEntries(kept);
    });
    // What was changed is a new request, to be reviewed and not just retried.
    sending.clear();
  }

  const say = (problem) => (typeof problem === "string" ? problem : errorText(t, problem));
  const find = (matches) => {
    const found = Object.entries(problems).find(([path]) => matches(path));
    return found && say(found[1]);
  };
  // A problem with no field on screen must still be seen.
  const homeless = find((path) => ![...controls.keys()].some((name) => within(path, name)));

  return {
    values: sending.frozen ?? draft.values,
    dirty: draft.dirty,
    edited: draft.edited,
    unsaved: draft.unsaved,
    resume: draft.resume,
    earlier: sending.earlier,
    openSaved: sending.openSaved,
    sendAsNew: sending.forgetEarlier,
    offline: Boolean(options.offline),
    set: (name, value) => update({ [name]: value }),
    update,
    errorFor: (name) => find((path) => within(path, name)),
    error: homeless ?? sending.error,
    failure: sending.failure,
    retry: sending.retryable ? submit : undefined,
    busy: sending.busy,
    check,
    confirm,
    submit,
    reset() {
      draft.discard();
      setProblems({});
      sending.clear();
    },
    controls,
  };
}

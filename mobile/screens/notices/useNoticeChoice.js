import { choices } from "../../store/userData";

/** Notices are on until the user turns them off. `answered` is false until they have been asked. */
export function useNoticeChoice() {
  const choice = choices.useValue("notices");
  return {
    on: choice !== false,
    answered: choice !== undefined,
    choose: (on) => choices.set("notices", on),
  };
}

import ToastHost from "../components/feedback/ToastHost";

/** The `layout` of a stack navigator. */
export const withToasts = ({ children, state }) => (
  <>
    {children}
    <ToastHost besideBack={state.index > 0} />
  </>
);

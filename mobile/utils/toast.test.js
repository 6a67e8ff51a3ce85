import { act, render, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { toastConfig } from "../components/feedback/toastConfig";
import { showToast } from "./toast";

const RealToast = jest.requireActual("react-native-toast-message").default;

afterEach(() => jest.useRealTimers());

test("a toast that comes just as the last one's time ends has its own full time", () => {
  jest.useFakeTimers();
  Toast.show.mockImplementation(RealToast.show);
  Toast.hide.mockImplementation(RealToast.hide);
  render(<RealToast config={toastConfig({})} />);
  act(() => showToast("First", { duration: 1000 }));
  act(() => jest.advanceTimersByTime(999));

  // The first one's timer runs out before the second is drawn.
  act(() => {
    showToast("Second", { duration: 1000 });
    jest.advanceTimersByTime(1);
  });
  act(() => jest.advanceTimersByTime(999));
  expect(screen.getByText("Second")).toBeTruthy();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText("Second")).toBeNull();
});

// The shared parts against what a browser does not have: a keyboard, safe areas and native motion.
import "../locales";

import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { useState } from "react";
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { showToast } from "../utils/toast";
import Text from "./display/Text";
import ToastHost from "./feedback/ToastHost";
import CodeField from "./fields/CodeField";
import Screen from "./pages/Screen";
import { PlaceContext } from "./pages/screenContexts";
import BottomSheet from "./sheets/BottomSheet";

const INSETS = { top: 24, bottom: 48, left: 0, right: 0 };
const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
);
const sheet = (visible = true) => (
  <BottomSheet visible={visible} title="Sample" testID="sheet">
    <Text>In a sheet</Text>
  </BottomSheet>
);

function keyboard(event) {
  const name = `keyboard${Platform.OS === "ios" ? "Will" : "Did"}${event}`;
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 360, height: 280 } }));
}

test("pages and sheets can be read if their animation never runs, or stops at its start", () => {
  render(
    <Screen>
      <Text>On a page</Text>
      {sheet()}
    </Screen>,
  );
  for (const id of ["page-content", "sheet"]) {
    const { opacity = 1, animationName } = StyleSheet.flatten(screen.getByTestId(id).props.style);
    expect(opacity).toBe(1);
    expect(animationName.from.opacity).toBeGreaterThan(0.5);
  }
  expect(screen.getByText("On a page")).toBeVisible();
});

test("a sheet gives its margins to its fields while the keyboard is up", () => {
  render(sheet(), { wrapper });
  const top = () => StyleSheet.flatten(screen.UNSAFE_getByType(KeyboardAvoidingView).props.style);
  expect(screen.getByTestId("sheet")).toHaveStyle({ paddingBottom: 48 });
  keyboard("Show");
  expect(screen.getByTestId("sheet")).toHaveStyle({ paddingBottom: 0 });
  expect(top().paddingTop).toBe(24);
  keyboard("Hide");
  expect(screen.getByTestId("sheet")).toHaveStyle({ paddingBottom: 48 });
});

test("a screen with no tab bar under it, as Sign in is, keeps clear of the home bar", () => {
  render(<Screen footer={<Text>Send code</Text>} />, { wrapper });
  expect(screen.getByTestId("home-bar")).toHaveStyle({ height: 48 });
  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(-48);

  screen.rerender(
    <PlaceContext value={{ overTabs: true }}>
      <Screen />
    </PlaceContext>,
  );
  expect(screen.queryByTestId("home-bar")).toBeNull();
});

test("a toast shows over an open sheet, and stays when the sheet closes", () => {
  jest.useFakeTimers();
  const library = jest.requireActual("react-native-toast-message").default;
  Toast.mockImplementation(library);
  Toast.show.mockImplementation(library.show);
  const page = (open) => (
    <>
      <ToastHost />
      {sheet(open)}
    </>
  );
  render(page(false));
  screen.rerender(page(true));
  act(() => showToast("Saved"));
  const options = { includeHiddenElements: true };
  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Saved", options)).toBeOnTheScreen();
  screen.rerender(page(false));
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText("Saved")).toBeNull();
  screen.unmount();
  jest.useRealTimers();
});

test.each([
  ["111111", "111111654321"],
  ["111111", "111111Your Kircha code is 654 321. It lasts 10 minutes."],
  ["111111", "654321111111"],
  ["11", "11654321"],
  ["65432", "654321"],
])("over %s, the text %s gives the code that was put in", (before, text) => {
  const onComplete = jest.fn();
  function Code() {
    const [value, setValue] = useState(before);
    return <CodeField label="Code" value={value} onChangeText={setValue} onComplete={onComplete} />;
  }
  render(<Code />);
  fireEvent.changeText(screen.getByLabelText("Code"), text);
  expect(onComplete.mock.calls).toEqual([["654321"]]);
});

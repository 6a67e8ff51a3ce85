import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { Modal } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { i18n } from "../../locales";
import CityField from "./CityField";
import CodeField from "./CodeField";
import ConfirmSheet from "../sheets/ConfirmSheet";
import CopyRow from "../buttons/CopyRow";
import DateField from "./DateField";
import Field from "./Field";
import Stepper from "./Stepper";
import TimeField from "./TimeField";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const INSETS = { top: 24, bottom: 16, left: 0, right: 0 };
const show = (ui) => render(<SafeAreaInsetsContext value={INSETS}>{ui}</SafeAreaInsetsContext>);
const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const onChange = jest.fn();

beforeEach(async () => {
  onChange.mockClear();
  await i18n.changeLanguage("en");
});

test("an Amharic name typed in the English app gets the Ethiopic font", () => {
  show(<Field label="Name" value="አበበ" counter={2} />);
  expect(screen.getByLabelText("Name")).toHaveStyle({ fontFamily: "Ethiopic-Regular" });
  expect(screen.getByText("Name")).toHaveStyle({ fontFamily: "Inter-SemiBold" });
  expect(screen.getByText("3/2")).toBeTruthy();
});

test.each(["012345", "012 345", "\u200e012-345\n", "Valid for 10 minutes: 012345."])(
  "the code pasted as %j is 012345",
  (text) => {
    const onComplete = jest.fn();
    show(<CodeField label="Code" value="" onChangeText={onChange} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText("Code"), text);
    expect(onChange).toHaveBeenCalledWith("012345");
    expect(onComplete).toHaveBeenCalledWith("012345");
  },
);

test("a stepper's buttons keep to its limits, and typing does not", () => {
  show(<Stepper label="Shares" value="5" max={5} onChange={onChange} />);
  press("Increase");
  press("Decrease");
  fireEvent.changeText(screen.getByLabelText("Shares"), "6");
  expect(onChange.mock.calls).toEqual([["4"], ["6"]]);
});

test("a stepper moves an odd weight to the nearest steps", () => {
  show(<Stepper label="Weight" value="1,1" min={0.5} step={0.25} onChange={onChange} />);
  press("Increase");
  press("Decrease");
  expect(onChange.mock.calls).toEqual([["1.25"], ["1"]]);
});

test("a spaced account number is copied without its spaces, and a failure is said", async () => {
  Clipboard.setStringAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("refused"));
  show(<CopyRow label="Account" value="1000123456789" spaced />);
  expect(screen.getByText("1000 1234 56789")).toBeTruthy();
  await act(async () => press("Copy Account"));
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("1000123456789");
  await act(async () => press("Copied"));
  expect(screen.getByText("Not copied")).toBeTruthy();
});

test.each([
  [false, 2],
  [true, 0],
])("with busy %s, Confirm and Android's back button act %i times", (busy, times) => {
  show(<ConfirmSheet visible title="Pay" busy={busy} onConfirm={onChange} onClose={onChange} />);
  press("Confirm");
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onChange).toHaveBeenCalledTimes(times);
});

test("the calendar offers only days within its limits", () => {
  show(<DateField label="Closes" min="2020-01-06" max="2020-02-03" onChange={onChange} />);
  press(/Closes/);
  expect(screen.getByTestId("day-2020-01-05")).toBeDisabled();
  press("Next month");
  expect(screen.getByTestId("day-2020-02-04")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
  press("3 Feb 2020 (Tir 25, 2012)");
  expect(onChange).toHaveBeenCalledWith("2020-02-03");
});

test("in Amharic the calendar shows Ethiopian months, with six days in a leap Pagume", async () => {
  await i18n.changeLanguage("am");
  show(<DateField label="ቀን" value="2027-09-08" onChange={onChange} />);
  press(/^ቀን/);
  expect(screen.getByText("ጳጉሜን 2019")).toBeTruthy();
  expect(screen.getAllByTestId(/^day-/)).toHaveLength(6);
});

test("one in the morning on the local clock is 07:00", async () => {
  await i18n.changeLanguage("am");
  show(<TimeField label="ከ" onChange={onChange} />);
  press(/^ከ/);
  fireEvent.press(screen.getByLabelText("ጠዋት 1:00"));
  expect(onChange).toHaveBeenCalledWith("07:00");
});

test.each([
  ["ናዝሬት", "Adama", "Adama"],
  ["bahir", "Bahir Dar", "Bahir Dar"],
  [" Wolkite ", "Use “Wolkite”", "Wolkite"],
])("searching the cities for %j offers %s", (typed, offered, city) => {
  show(<CityField label="City" value="" onChange={onChange} />);
  press(/^City/);
  fireEvent.changeText(screen.getByLabelText("Search or type a town"), typed);
  fireEvent.press(screen.getByText(offered));
  expect(onChange).toHaveBeenCalledWith(city);
});

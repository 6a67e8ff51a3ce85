import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import RowList from "./RowList";

function open(count) {
  render(
    <RowList
      testID="list"
      items={Array.from({ length: count }, (_, index) => index)}
      keyOf={(item) => item}
      renderItem={(item) => <Text>{`Row ${item}`}</Text>}
      footer={<Text>The end</Text>}
      rowsInView={4}
      onlyInView
    />,
  );
  const list = screen.getByTestId("list");
  fireEvent(list, "layout", { nativeEvent: { layout: { width: 360, height: 600 } } });
  return list;
}

const drawnRows = () => screen.getAllByText(/^Row/).length;

test("a long list draws rows until they fill the screen, and no more", async () => {
  const list = open(40);
  const measure = (height) => {
    fireEvent(list, "contentSizeChange", 360, height);
    return act(() => new Promise((resolve) => setTimeout(resolve)));
  };
  expect(drawnRows()).toBe(4);
  await measure(500);
  expect(drawnRows()).toBe(6);
  await measure(750);
  expect(drawnRows()).toBe(6);
  expect(screen.queryByText("The end")).toBeNull();

  fireEvent(list, "layout", { nativeEvent: { layout: { width: 0, height: 0 } } });
  await measure(0);
  expect(drawnRows()).toBe(6);
});

test("a list that fits has its footer at once", () => {
  open(4);
  expect(screen.getByText("The end")).toBeTruthy();
});

test("the first scroll gives the list its other rows and its footer", () => {
  const list = open(40);
  const size = (height) => ({ width: 360, height });
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { y: 10 }, contentSize: size(750), layoutMeasurement: size(600) },
  });
  expect(list.props.data).toHaveLength(40);
  expect(screen.getByText("The end")).toBeTruthy();
});

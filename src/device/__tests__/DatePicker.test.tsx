import { fireEvent, render, screen } from "@testing-library/react-native";

import { DatePicker } from "../DatePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const PROPS = {
  value: new Date(2027, 0, 4),
  language: "en",
  label: "Start date",
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

it("passes the chosen date without the native event", () => {
  render(<DatePicker {...PROPS} />);

  fireEvent(
    screen.getByLabelText("Start date"),
    "valueChange",
    { nativeEvent: {} },
    new Date(2027, 0, 9)
  );

  expect(PROPS.onChange).toHaveBeenCalledWith(new Date(2027, 0, 9));
});

it("keeps its callbacks across renders, so that Android does not reset the dialog", () => {
  render(<DatePicker {...PROPS} />);
  const { onValueChange, onDismiss } =
    screen.getByLabelText("Start date").props;

  screen.rerender(
    <DatePicker {...PROPS} onChange={jest.fn()} onDismiss={jest.fn()} />
  );

  expect(screen.getByLabelText("Start date")).toHaveProp(
    "onValueChange",
    onValueChange
  );
  expect(screen.getByLabelText("Start date")).toHaveProp(
    "onDismiss",
    onDismiss
  );
});

it("uses the Gregorian calendar and Western digits in Arabic", () => {
  render(<DatePicker {...PROPS} language="ar" />);

  expect(screen.getByLabelText("Start date")).toHaveProp(
    "locale",
    "ar@calendar=gregorian;numbers=latn"
  );
});

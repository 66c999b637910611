import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { pickerOf } from "../support/picker";

test("the wheels open on Kuwait's today, which counts as chosen, and report each turn", async () => {
  jest.setSystemTime(Date.parse("2026-10-05T22:00Z"));
  const onChange = jest.fn();
  const wheels = () => screen.container.queryAll(({ type }) => type === "RNDateTimePicker");
  await render(pickerOf("date", "", onChange));
  await fireEvent.press(screen.getByRole("button"));
  wheels()[0].props.onChange({ nativeEvent: { timestamp: Date.parse("2026-10-09T01:00Z") } });
  expect(onChange.mock.calls).toEqual([["2026-10-06"], ["2026-10-09"]]);

  await fireEvent.press(screen.getByRole("button"));
  expect(wheels()).toEqual([]);
});

import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { system } from "../fakes/system";
import { pickerOf } from "../support/picker";

test.each([
  ["date", "2026-10-05", "2026-10-05T00:00Z", "2026-12-31T23:59Z", "2026-12-31"],
  ["time", "08:30", "2000-01-01T08:30Z", "2000-01-01T00:05Z", "00:05"],
])(
  "the %s dialog opens once, on the value, and gives what was chosen",
  async (mode, value, opensOn, answer, chosen) => {
    const onChange = jest.fn();
    await render(pickerOf(mode, value, onChange));
    await fireEvent.press(screen.getByRole("button"));
    await screen.rerender(pickerOf(mode, value, onChange));
    expect(system.dialogs).toMatchObject([{ value: Date.parse(opensOn), timeZoneName: "UTC" }]);

    await act(async () =>
      system.dialogs[0].answer({ action: `${mode}SetAction`, timestamp: Date.parse(answer) }),
    );
    expect(onChange.mock.calls).toEqual([[chosen]]);
  },
);

test("a dismissed dialog chooses nothing", async () => {
  const onChange = jest.fn();
  await render(pickerOf("date", "", onChange));
  await fireEvent.press(screen.getByRole("button"));
  await act(async () => system.dialogs[0].answer({ action: "dismissedAction" }));
  expect(onChange).not.toHaveBeenCalled();
});

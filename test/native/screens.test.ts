import { afterEach, expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { Appearance, StyleSheet } from "react-native";
import * as balanceCard from "@/components/custody/balance-card";
import { TRANSLATIONS } from "@/i18n/translations";
import { PALETTES } from "@/theme/palettes";
import { changeNetwork } from "./fakes/network";
import { system } from "./fakes/system";
import {
  activate,
  endApp,
  field,
  openApp,
  sees,
  shiftsOnServer,
  submitStart,
  tap,
} from "./support/app";

// The real sheet waits for Reanimated's native thread, so its makers' stand-in draws the content.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
// Jest cannot run import().
jest.mock("@/components/ui/sheet", () => ({
  loadSheet() {},
  Sheet: jest.requireActual("@/components/ui/sheet-panel").SheetPanel,
}));

afterEach(() => void jest.restoreAllMocks());

/** The value of the nearest style around an element that sets it. */
function inherited(element, property: string) {
  return (
    element &&
    (StyleSheet.flatten(element.props.style)?.[property] ?? inherited(element.parent, property))
  );
}

test("a first launch speaks the first of the phone's languages that the app has", async () => {
  system.languages = ["ml", "bn", "en"];
  await openApp();
  await sees(TRANSLATIONS.bn().signIn.activateTitle);
});

test("Urdu and dark mode reach the native styles at once, and after a restart", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await activate();
  expect(screen.getByText("Home")).toHaveStyle({
    color: PALETTES.light.good,
    fontFamily: "en-bold",
  });
  await tap("Profile", "tab");
  await tap("Dark");
  await tap("اردو", "radio");

  const { custody } = TRANSLATIONS.ur().tabs;
  for (let launch = 0; launch < 2; launch += 1) {
    await sees(custody);
    const label = screen.getByText(custody);
    expect(StyleSheet.flatten(label.props.style)).toMatchObject({
      color: PALETTES.dark.muted,
      fontFamily: "ur-bold",
      fontSize: 12,
      lineHeight: expect.closeTo(12 * 2.3),
    });
    expect(inherited(label, "direction")).toBe("rtl");
    expect(inherited(screen.getAllByRole("heading")[0], "backgroundColor")).toBe(
      PALETTES.dark.canvas,
    );
    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
    await endApp();
    await openApp();
  }
});

test("the header and the tabs stay clear of the system's bars", async () => {
  await activate();
  const insets = { top: 24, bottom: 48, left: 0, right: 0 };
  await fireEvent(screen.root, "insetsChange", { nativeEvent: { insets } });
  expect(screen.container.queryAll(({ props }) => props.role === "main")[0]).toHaveStyle({
    paddingTop: 24,
  });
  expect(inherited(screen.getByText("Home"), "marginBottom")).toBe(48);
});

test("every tab and list draws the sample company, with no class left unapplied", async () => {
  await activate({ sample: true });
  const unapplied = () =>
    screen.container
      .queryAll(({ props }) => props.className && !props.style)
      .map(({ props }) => props.className);
  for (const [tab, text] of [
    ["Custody", "Cash balance"],
    ["Vehicle", "Maintenance"],
    ["Pay and documents", "Tap for the PDF"],
    ["Profile", "Settings"],
  ]) {
    await tap(tab, "tab");
    await sees(text);
  }
  for (const [link, text] of [
    ["My ratings", / of 5$/],
    ["My certificates", "Share as PDF"],
    ["Job offers", "Receive job offers"],
  ]) {
    await tap(link);
    await sees(text);
    expect(unapplied()).toEqual([]);
    await tap("Back");
  }
});

test("a screen that throws shows a way back, and the outbox is kept", async () => {
  await activate();
  changeNetwork({ connected: false });
  await submitStart();
  await sees("1 record waiting to send");

  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(balanceCard, "BalanceCard").mockImplementation(() => {
    throw new Error("A fault in one screen");
  });
  await tap("Custody", "tab");
  await sees("Something went wrong", "Your saved records are safe.");
  await tap("Go to Home");
  await sees(/^Active since/, "1 record waiting to send");
  changeNetwork({ connected: true });
  await shiftsOnServer([{ status: "active" }]);
});

test("an expense is added in its sheet", async () => {
  await activate();
  await tap("Custody", "tab");
  await tap("Add expense");
  await fireEvent.changeText(await field("Amount"), "2.5");
  await tap("Fuel", "radio");
  await tap("Save");
  await sees("KWD 2.500", "Sent");
});

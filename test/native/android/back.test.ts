import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { router } from "expo-router";
import { activate, endApp, sees, tap } from "../support/app";
import { eventually } from "../support/eventually";

async function backLeadsHome() {
  await eventually(() => expect(router.canGoBack()).toBe(true));
  router.back();
  await sees("Recent shifts");
  expect(screen.queryByText("Cash balance")).toBeNull();
  expect(router.canGoBack()).toBe(false);
}

test("Back leads from a tab to Home, also when the app opened on that tab", async () => {
  await activate();
  await tap("Custody", "tab");
  await sees("Cash balance");
  await backLeadsHome();

  await endApp();
  await renderRouter("./app", { initialUrl: "/custody" });
  await sees("Cash balance");
  await backLeadsHome();
});

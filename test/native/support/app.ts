// The whole app, in a driver's hands.
import { afterEach, beforeEach, expect } from "@jest/globals";
import { cleanup, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { useNotificationPermission } from "@/hooks/use-reminders";
import { session, useAwaitedCode } from "@/store/session";
import { odometerPicture, slipPicture } from "../../support/camera-pictures";
import { camera } from "../fakes/camera";
import { asSeen } from "./as-seen";
import { eventually } from "./eventually";
import { server } from "./server";

/** The last match, which is the one on top. */
function find(wanted: string | RegExp, query: () => object[]) {
  return eventually(() => query().at(-1) ?? Promise.reject()).catch(() => {
    const shown = screen.queryAllByText(/./).map(({ children }) => children[0]);
    throw new Error(`"${wanted}" is not among: ${shown.join(" | ")}`);
  });
}

export async function sees(...texts: (string | RegExp)[]) {
  for (const text of texts)
    await find(text, () => screen.queryAllByText(text, { normalizer: asSeen }));
}

export async function tap(name: string | RegExp, role = "button") {
  await fireEvent.press(
    await find(name, () => screen.queryAllByRole(role, { name, disabled: false })),
  );
}

export const field = (label: string) => find(label, () => screen.queryAllByLabelText(label));

async function type(entries: Record<string, string>) {
  for (const [label, text] of Object.entries(entries))
    await fireEvent.changeText(await field(label), text);
}

export const openApp = () => renderRouter("./app");

/** Ends the process: what is in memory goes, and what is on the phone stays. */
export async function endApp() {
  await cleanup();
  session.workspace?.close();
  for (const store of [session.state, useAwaitedCode, useNotificationPermission])
    store.setState(store.getInitialState());
}

// Replies arrive from a real server at their own time, outside any act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(endApp);

export async function activate(company: object = {}) {
  const [invitation] = (await server.reset(company)).invitations;
  await openApp();
  await type({ "Invitation code": invitation.code, "Phone number": invitation.phone });
  await tap("Send code");
  await field("One-time code");
  await type({ "One-time code": await server.otp(invitation.phone) });
  await sees("Recent shifts");
  await session.workspace.sync();
  return invitation;
}

async function photograph(picture: Buffer) {
  camera.sees = picture;
  await tap("Take photo");
}

export async function typeStart() {
  await tap("Start shift");
  await type({ Odometer: "12000", "Cash on hand": "5.250" });
  await photograph(await odometerPicture(12000));
}

export async function submitStart() {
  await typeStart();
  await sees("Retake");
  await tap("Start shift");
}

export async function submitEnd() {
  await tap("End shift");
  await type({ Orders: "14", "Closing cash": "31.005", "Closing odometer": "12140" });
  await photograph(await slipPicture());
  await sees("Retake");
  await tap("End shift");
}

export const shiftsOnServer = (shifts: object[]) =>
  eventually(async () => expect(await server.admin("GET", "/shifts")).toMatchObject(shifts));

export async function signOut() {
  await tap("Profile", "tab");
  await tap("Sign out");
  await sees("Sign out?");
  await tap("Sign out");
  await sees("Sign in");
}

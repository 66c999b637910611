import { LANGUAGE_NAMES } from "@driver-shifts/domain/locale-format";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { expect, type Page } from "@playwright/test";
import { TRANSLATIONS } from "../../src/i18n/translations";
import { odometerPicture, slipPicture } from "../../test/support/camera-pictures";
import type { Invitation, StandIn } from "../../test/support/stand-in";

const UNSEEN_MARKS = "[\\u200e\\u200f\\u2066-\\u2069]*";

/** Matches text as it is seen, whatever direction marks and kinds of space lie inside it. */
function asSeen(text: string): RegExp {
  const letters = [...text].map((letter) =>
    /\s/.test(letter) ? "\\s+" : letter.replace(/[$()*+.?[\\\]^{|}]/, "\\$&"),
  );
  return new RegExp(["^", ...letters, "$"].join(UNSEEN_MARKS));
}

/** The app in a driver's hands. */
export class Phone {
  words = TRANSLATIONS.en();

  constructor(
    readonly page: Page,
    private readonly server: Pick<StandIn, "url" | "otp">,
  ) {}

  text(text: string | RegExp) {
    return this.page
      .getByText(typeof text === "string" ? asSeen(text) : text)
      .filter({ visible: true });
  }

  async sees(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).filter({ visible: true });
  }

  async tap(name: string | RegExp) {
    await this.button(name).last().click();
  }

  async confirm(name: string) {
    await this.page
      .getByRole("dialog")
      .filter({ hasNot: this.button(this.words.action.close) })
      .getByRole("button", { name, exact: true })
      .click();
  }

  async tab(name: string) {
    await this.page.getByRole("tab", { name }).click();
    await this.page.getByRole("tab", { name, selected: true }).waitFor();
  }

  async choose(name: string) {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  field(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  async open(path = "/") {
    await this.page.goto(this.server.url + path);
  }

  async speak(language: Language) {
    await this.choose(LANGUAGE_NAMES[language]);
    await expect(this.page.locator("html")).toHaveAttribute("lang", language);
    this.words = TRANSLATIONS[language]();
  }

  async requestCode({ code, phone }: { code?: string; phone: string }) {
    const { signIn } = this.words;
    if (code) await this.field(signIn.invitationCode).fill(code);
    await this.field(signIn.phone).fill(phone);
    await this.tap(signIn.sendCode);
  }

  async enterCode(phone: string) {
    await this.field(this.words.signIn.code).waitFor();
    await this.field(this.words.signIn.code).fill(await this.server.otp(phone));
  }

  async signIn(who: { code?: string; phone: string }) {
    await this.requestCode(who);
    await this.enterCode(who.phone);
    await this.sees(this.words.home.recentShifts);
  }

  async activate(invitation: Invitation, language?: Language) {
    await this.open("/activate");
    if (language) await this.speak(language);
    await this.signIn(invitation);
  }

  async photograph(buffer: Buffer, button = this.button(this.words.photo.take)) {
    const [camera] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await camera.setFiles({ name: "camera.jpg", mimeType: "image/jpeg", buffer });
    await expect(this.page.getByRole("progressbar")).toHaveCount(0);
  }

  async fillStart(km = "12000", cash = "5.250") {
    const { shift } = this.words;
    await this.tap(shift.start);
    await this.field(shift.odometer).fill(km);
    await this.field(shift.cash).fill(cash);
    await this.photograph(await odometerPicture(km));
  }

  async startShift(km?: string, cash?: string) {
    await this.fillStart(km, cash);
    await this.tap(this.words.shift.start);
    await this.button(this.words.shift.end).waitFor();
  }

  async fillEnd(km = "12140", cash = "31.005", orders = "14") {
    const { shift } = this.words;
    await this.tap(shift.end);
    await this.field(shift.orders).fill(orders);
    await this.field(shift.closingCash).fill(cash);
    await this.field(shift.closingOdometer).fill(km);
    await this.photograph(await slipPicture());
  }

  async endShift(km?: string, cash?: string, orders?: string) {
    await this.fillEnd(km, cash, orders);
    await this.tap(this.words.shift.end);
    await this.sees(this.words.shift.distance);
  }

  async addExpense(amount: string, { receipt = false } = {}) {
    const { custody, category, action } = this.words;
    await this.tap(custody.addExpense);
    await this.field(custody.amount).fill(amount);
    await this.choose(category.fuel);
    if (receipt) await this.photograph(await slipPicture());
    await this.tap(action.save);
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  /** Wipes all that the app stored, and opens it at signing in. */
  async reinstall() {
    await this.page.goto("about:blank");
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send("Storage.clearDataForOrigin", {
      origin: this.server.url,
      storageTypes: "all",
    });
    this.words = TRANSLATIONS.en();
    await this.open("/sign-in");
  }

  async setOffline(offline: boolean) {
    await this.page.context().setOffline(offline);
  }
}

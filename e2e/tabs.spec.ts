import { expect, test } from "./support/fixtures";

test("the address follows a tapped tab, and the tab follows a link and Back", async ({
  phone,
  hire,
  page,
}) => {
  await hire({ sample: true });
  const title = page.getByRole("heading", { level: 1 });
  await phone.tab("Custody");
  await expect(page).toHaveURL(/\/custody$/);
  await expect(title).toHaveText("Custody");
  await page.goBack();
  await expect(title).toHaveText(/^Hello/);

  await phone.tap(/Oil change/);
  await expect(title).toHaveText("Vehicle");
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Vehicle");
});

test("of taps in quick succession the last wins", async ({ hire, page }) => {
  await hire();
  for (const [places, path, title] of [
    [[1, 2, 4, 3], "/pay", "Pay and documents"],
    [[1, 3], "/pay", "Pay and documents"],
    [[2, 1, 2, 1], "/custody", "Custody"],
  ]) {
    await page.getByRole("tab").evaluateAll(async (tabs, tapped) => {
      for (const place of tapped) {
        tabs[place].click();
        await new Promise(requestAnimationFrame);
      }
    }, places);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
    await expect(page).toHaveURL(new RegExp(`${path}$`));
  }
});

test("the keyboard reaches nothing on a hidden tab", async ({ phone, hire, page }) => {
  await hire();
  await phone.tab("Custody");
  await phone.sees("Cash balance");
  const reached = [];
  for (let press = 0; press < 30; press += 1) {
    await page.keyboard.press("Tab");
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain("Add expense");
  expect(reached).not.toContain("Start shift");
});

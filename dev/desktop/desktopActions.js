// What a person does in the desktop area, for the browser tests and the screenshots.

export const DESKTOP_VIEWPORT = { width: 1440, height: 860 };

export async function signIn(page, email, password) {
  await page.getByLabel("E-mail").fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.keyboard.press("Enter");
}

export async function waitUntilLoaded(page) {
  await page.getByRole("navigation").waitFor();
  await page.getByRole("status", { name: "Loading" }).first().waitFor({ state: "detached" });
}

export async function goToReport(page, title) {
  await page.getByRole("navigation").getByRole("link", { name: title }).click();
  await page.getByRole("heading", { level: 1, name: title }).waitFor();
}

export async function openReport(page, title) {
  await goToReport(page, title);
  await waitUntilLoaded(page);
}

export async function chooseOption(page, label, optionName) {
  await page
    .locator(".field", { has: page.getByText(label, { exact: true }) })
    .locator(".p-dropdown")
    .click();
  await page.getByRole("option", { name: optionName, exact: true }).click();
  await page.getByRole("listbox").waitFor({ state: "detached" });
}

export function clickButton(scope, name) {
  return scope.getByRole("button", { name, exact: true }).click();
}

/** Resolves with the Playwright download that pressing the buttons in turn starts. */
export async function startDownload(page, ...buttonNames) {
  const download = page.waitForEvent("download");
  for (const name of buttonNames) await clickButton(page, name);
  return download;
}

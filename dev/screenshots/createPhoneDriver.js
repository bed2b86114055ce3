import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from "../testLogins.js";
import { scrollToCenter } from "./variants.js";

const CONTROL_ROLES = ["button", "link", "tab", "radio", "checkbox", "switch", "menuitem"];
const DEFAULT_COMPANY_NAME = "Northgate Fire Services";

function combineLocators(locators) {
  return locators.reduce((left, right) => left.or(right)).filter({ visible: true });
}

/** The actions of a scene. `page` is Playwright's, for whatever these do not cover. */
export function createPhoneDriver(page, capture) {
  /** Prefers a whole name to part of one, and the last whole match, since dialogs come last. */
  async function findByName(name) {
    const getControls = (exact) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact }));
    const candidates = [
      combineLocators(getControls(true)).last(),
      combineLocators([
        page.getByText(name, { exact: true }),
        page.getByLabel(name, { exact: true }),
      ]).last(),
      combineLocators([...getControls(false), page.getByText(name)]).first(),
    ];
    await combineLocators(candidates).first().waitFor();
    for (const candidate of candidates) {
      if (await candidate.count()) return candidate;
    }
    return candidates.at(-1);
  }

  const phone = {
    page,
    capture,

    /** Captures with `targetName` in the middle, since each variant lays it out at another offset. */
    captureAround: async (targetName, name) =>
      capture(name, { scrollTarget: await findByName(targetName) }),

    /** `name` is a control's accessible name or a visible text: a string or a regular expression. */
    tap: async (name) => (await findByName(name)).click(),

    async tapEach(...names) {
      for (const name of names) await phone.tap(name);
    },

    type: (label, text) =>
      page
        .getByLabel(label)
        .and(page.locator("input, textarea"))
        .filter({ visible: true })
        .last()
        .fill(text),

    waitFor: findByName,

    scrollTo: async (name) => scrollToCenter(await findByName(name)),

    goOffline: () => page.context().setOffline(true),

    goOnline: () => page.context().setOffline(false),

    /** `loginKey` is a key of `TEST_LOGINS`. Ends on Home, or where sign-in leads when `companyName` is null. */
    async signIn(loginKey, companyName = DEFAULT_COMPANY_NAME) {
      await phone.type("E-mail", TEST_LOGINS[loginKey].email);
      await phone.type("Password", TEST_LOGIN_PASSWORD);
      await phone.tap("Sign in");
      if (companyName === null) return;
      await phone.tap(companyName);
      await phone.waitFor("Change company");
    },
  };
  return phone;
}

import { screen } from "@testing-library/react-native";
import { getApiSettings } from "@threadmark/dev/getApiSettings.js";
import { DAY_MS, SERVER_FORMAT_VERSION } from "@threadmark/domain";
import { SESSION_KEY } from "@threadmark/mobile/src/database/storageKeys.js";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { buildMembership } from "../../support/documentBuilders.js";
import { writeDocument } from "../../support/emulatorClient.js";
import { createCompany, createMember, createScenario } from "../../support/fixtures.js";
import { renderApp, renderAppAs, signIn } from "../../support/renderApp.jsx";
import { pressButton, typeInto } from "../../support/screenActions.js";

async function createOperative(companyOverrides) {
  return createMember(await createCompany(companyOverrides));
}

async function relaunchWithExpiredToken(member, networkMode) {
  const phone = await renderAppAs(member);
  await screen.findByText("0 sites");
  await phone.terminate();
  const { secureStore } = phone.device;
  const key = `firebase:authUser:${getApiSettings(phone.proxy.ports).apiKey}:[DEFAULT]`;
  const user = JSON.parse(await secureStore.getItem(key));
  user.stsTokenManager.expirationTime = Date.now() - DAY_MS;
  await secureStore.setItem(key, JSON.stringify(user));
  phone.proxy.setMode(networkMode);
  phone.launch();
  return phone;
}

describe("signing in", () => {
  test("leads through the company picker to Home", async () => {
    await renderAppAs(await createOperative());

    expect(screen.getByText("Northgate Fire Services")).toBeOnTheScreen();
  });

  test("a wrong password says so", async () => {
    const member = await createOperative();
    await renderApp();

    await signIn(member, "not-the-password");

    expect(await screen.findByText("Wrong e-mail or password")).toBeOnTheScreen();
  });

  test("an unreachable server says so and stays on Sign in", async () => {
    const member = await createOperative();
    const phone = await renderApp();
    phone.goOffline();

    await signIn(member);

    expect(await screen.findByText(/Can't reach Threadmark/)).toBeOnTheScreen();
  });

  test("a stalled server shows a spinner and then asks to try again", async () => {
    const member = await createOperative();
    const phone = await renderApp();
    phone.proxy.setMode("stalled");

    await signIn(member);

    expect(await screen.findByRole("button", { name: "Sign in", busy: true })).toBeOnTheScreen();
    expect(await screen.findByText(/taking too long to answer. Try again/)).toBeOnTheScreen();
  });

  test("a password reset confirms without revealing whether the account exists", async () => {
    await renderApp();
    await pressButton("Forgot your password?");

    await typeInto("E-mail", "nobody@threadmark.example");
    await pressButton("Send reset link");

    expect(await screen.findByText("Check your inbox")).toBeOnTheScreen();
  });
});

describe("a lapsed company", () => {
  test("allows only Logout", async () => {
    const member = await createOperative({ subscription_status: "lapsed" });
    await renderApp();

    await signIn(member);

    await screen.findByText("Subscription required");
    expect(screen.getByRole("button")).toHaveAccessibleName("Logout");
  });

  test("offers Change company when another is active", async () => {
    const member = await createOperative({ name: "Lapsed Ltd", subscription_status: "lapsed" });
    await writeDocument(
      "memberships",
      buildMembership(await createCompany(), { user_id: member.user_id }),
    );
    await renderApp();
    await signIn(member);

    await pressButton(/Lapsed Ltd/);
    await pressButton("Change company");

    expect(await screen.findByText("Choose a company")).toBeOnTheScreen();
  });
});

describe("a company in a newer format", () => {
  const newerFormat = { format_version: SERVER_FORMAT_VERSION + 1 };

  test("asks for an update instead of opening", async () => {
    const member = await createOperative(newerFormat);
    await renderApp();

    await signIn(member);

    expect(await screen.findByText("Update Threadmark")).toBeOnTheScreen();
  });

  test("closes when it is migrated, and keeps unsent work", async () => {
    const { admin, company, site } = await createScenario();
    const phone = await renderAppAs(admin);
    phone.navigate(ROUTES.Thread, { site_id: site.id });
    await typeInto("Message", "Half a thought");

    await writeDocument("companies", { id: company.id, ...newerFormat });

    await screen.findByText("Update Threadmark");
    expect([...phone.controls.storedValues.values()].join()).toContain("Half a thought");
  });
});

describe("a stored session", () => {
  test("keeps its token out of AsyncStorage", async () => {
    const phone = await renderAppAs(await createOperative());
    const token = await phone.services.api.getIdToken();

    expect([...phone.controls.storedValues.values()].join()).not.toContain(token);
  });

  test.each(["cut", "stalled"])(
    "with an expired token opens on Home with the network %s",
    async (mode) => {
      await relaunchWithExpiredToken(await createOperative(), mode);

      expect(await screen.findByText("0 sites")).toBeOnTheScreen();
    },
  );

  test("with an expired token carries on when the network returns", async () => {
    const member = await createOperative();
    const phone = await relaunchWithExpiredToken(member, "cut");
    await screen.findByText(/Offline\./);
    await writeDocument("companies", { id: member.company_id, name: "Renamed Ltd" });

    phone.goOnline();

    expect(await screen.findByText("Renamed Ltd")).toBeOnTheScreen();
  });

  test("ends with Logout", async () => {
    const phone = await renderAppAs(await createOperative());
    await pressButton("Logout");
    await screen.findByText("Forgot your password?");

    await phone.restart();

    expect(await screen.findByText("Forgot your password?")).toBeOnTheScreen();
  });

  test("survives a failed storage read", async () => {
    const phone = await renderAppAs(await createOperative());
    // The first launch's background reads fail too, and are logged.
    const warning = jest.spyOn(console, "warn").mockImplementation(() => {});
    phone.controls.failStorageReads(true);
    await phone.restart();
    await screen.findByText(/Nothing was deleted/);

    phone.controls.failStorageReads(false);
    warning.mockRestore();
    await pressButton("Retry");

    expect(await screen.findByText("Northgate Fire Services")).toBeOnTheScreen();
  });

  test("that is corrupt gives way to a new sign-in", async () => {
    const phone = await renderApp();
    await phone.device.storage.setItem(SESSION_KEY, "{");
    await phone.restart();
    await screen.findByText("Threadmark could not start");

    await pressButton("Logout");
    await signIn(await createOperative());

    expect(await screen.findByText("Choose a company")).toBeOnTheScreen();
  });
});

import { act, cleanupAsync, configure, render, screen } from "@testing-library/react-native";
import { getApiSettings } from "@threadmark/dev/getApiSettings.js";
import App from "@threadmark/mobile/src/App.jsx";
import { createPhoneApi } from "@threadmark/mobile/src/services/createPhoneApi.js";
import { createSignedUrlMediaStore } from "@threadmark/mobile/src/services/createSignedUrlMediaStore.js";
import { createTestDevice } from "./createTestDevice.js";
import { readDocument, TEST_PASSWORD } from "./emulatorClient.js";
import { pressButton, typeInto } from "./screenActions.js";
import { startNetworkProxy } from "./startNetworkProxy.js";

configure({ asyncUtilTimeout: 30_000 });

let runningPhone = null;

// Real responses arrive between a test's steps, so React cannot expect every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await runningPhone?.close();
  runningPhone = null;
});

/** The `navigation` prop of the screen that is showing. */
function getNavigation() {
  const nodes = screen.UNSAFE_root.findAll((node) => node.props.route && node.props.navigation);
  return nodes.at(-1).props.navigation;
}

/**
 * Launches the real app on a test device, connected to the emulators through a proxy. One phone runs
 * at a time. `getServices(services)` may return replacements, such as another `mediaStore`.
 */
export async function renderApp({ device = createTestDevice(), getServices } = {}) {
  const proxy = await startNetworkProxy();

  const phone = {
    proxy,
    device,
    controls: device.controls,
    services: null,

    launch() {
      const api = createPhoneApi({ ...device, settings: getApiSettings(proxy.ports) });
      const services = {
        ...device,
        api,
        mediaStore: createSignedUrlMediaStore({ ...device, api }),
      };
      phone.services = { ...services, ...getServices?.(services) };
      render(<App services={phone.services} />);
    },

    async terminate() {
      await cleanupAsync();
      await phone.services?.api.close();
      phone.services = null;
    },

    /** Call this before rendering a second phone in one test. */
    async close() {
      await phone.terminate();
      proxy.close();
    },

    /** Ends the app and launches it again on the same storage. */
    async restart() {
      await phone.terminate();
      phone.launch();
    },

    goOffline() {
      proxy.setMode("cut");
      act(() => device.controls.setConnected(false));
    },

    goOnline() {
      proxy.setMode("open");
      act(() => device.controls.setConnected(true));
    },

    /** A short cut to a screen, for tests of that screen alone. */
    navigate: (routeName, params) => act(() => getNavigation().navigate(routeName, params)),

    /** Android's back button. */
    goBack: () => act(() => getNavigation().goBack()),
  };

  runningPhone = phone;
  phone.launch();
  return phone;
}

export async function signIn(member, password = TEST_PASSWORD) {
  await typeInto("E-mail", member.email);
  await typeInto("Password", password);
  await pressButton("Sign in");
}

/** From Sign in to Home in the member's company. */
export async function openCompany(member) {
  const company = await readDocument("companies", member.company_id);
  await signIn(member);
  await pressButton(new RegExp(company.name));
  await screen.findByText("Reports and exports are in the desktop area.");
}

/** Launches the app and signs in as `member`, ending on Home. */
export async function renderAppAs(member, options) {
  const phone = await renderApp(options);
  await openCompany(member);
  return phone;
}

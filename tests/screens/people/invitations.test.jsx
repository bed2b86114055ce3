import { screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { listDocuments, TEST_PASSWORD } from "../../support/emulatorClient.js";
import { createScenario, createSite } from "../../support/fixtures.js";
import { renderApp, signIn } from "../../support/renderApp.jsx";
import { scanQrCode } from "../../support/scanActions.js";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import {
  buildOperativeAccess,
  openScreen,
  pressInDialog,
  pressRole,
  runAsAdmin,
} from "./peopleActions.js";

const HOME_TEXT = "Reports and exports are in the desktop area.";

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function createInvitation(email = `${randomUUID()}@threadmark.example`) {
  return runAsAdmin(scenario, "createInvitation", { ...buildOperativeAccess(scenario), email });
}

async function enterCode(code) {
  await pressButton("Join with an invitation");
  await typeInto("Invitation code", code);
  await pressButton("Continue");
}

describe("inviting", () => {
  test("stores the chosen access and shares the code that it shows", async () => {
    await createSite(scenario.company, { name: "Depot" });
    const phone = await openScreen(scenario.admin, "People");
    await pressButton("Invite");
    await typeInto("E-mail", " Helen@Client.example ");
    await pressRole("radio", "Guest");
    await pressButton("Sites");
    await pressRole("checkbox", "Riverside Estate");
    await pressButton("Done");

    await pressButton("Create invitation");
    const code = (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
    await pressButton("Share");

    expect(phone.controls.sharedTexts).toEqual([expect.stringContaining(code)]);
    expect(await listDocuments("invitations", { company_id: scenario.company.id })).toMatchObject([
      {
        email: "helen@client.example",
        role: "guest",
        permissions: { site_ids: [scenario.site.id] },
      },
    ]);
  });

  test("starts with the company's only site chosen", async () => {
    await openScreen(scenario.admin, "Invite");
    await typeInto("E-mail", "helen@client.example");

    expect(await screen.findByText("Riverside Estate")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("helen@client.example");
  });

  test("points out that no site is chosen", async () => {
    await createSite(scenario.company, { name: "Depot" });
    await openScreen(scenario.admin, "Invite");

    await typeInto("E-mail", "helen@client.example");

    expect(await screen.findByText(/^No sites are chosen yet/)).toBeOnTheScreen();
  });

  test("asks before a half-filled form closes", async () => {
    const phone = await openScreen(scenario.admin, "Invite");
    await typeInto("E-mail", "helen@client.example");

    phone.goBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a revoked invitation leaves the list", async () => {
    const { email } = await createInvitation();
    await openScreen(scenario.admin, "People");

    await pressText(email);
    await pressInDialog("Revoke");

    await screen.findByText("Invitation revoked");
    await waitFor(() => expect(screen.queryByText(email)).not.toBeOnTheScreen());
  });
});

describe("joining", () => {
  test("a scanned code creates an account and opens the company", async () => {
    const { code } = await createInvitation();
    const phone = await renderApp();
    await pressButton("Join with an invitation");
    await pressButton("Scan the QR code");
    await scanQrCode(phone, code, 3);

    await typeInto("Your name", "Ada Byrne");
    await typeInto("New password", "a-long-password");
    await pressButton("Create account and join");

    await screen.findByText(HOME_TEXT);
    expect(screen.getByText("Operative")).toBeOnTheScreen();
  });

  test("a wrong code says so", async () => {
    await renderApp();

    await enterCode("0000-0000-0000");

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  test("an existing account joins with its password", async () => {
    const { admin: user } = await createScenario({ company: { name: "Another Ltd" } });
    const { code } = await createInvitation(user.email);
    await renderApp();
    await enterCode(code);

    await typeInto("Your password", TEST_PASSWORD);
    await pressButton("Join");

    await screen.findByText(HOME_TEXT);
    expect(screen.getByText("Northgate Fire Services")).toBeOnTheScreen();
  });

  test("a signed-in user joins from the company picker with the code alone", async () => {
    const { admin: user } = await createScenario({ company: { name: "Another Ltd" } });
    const { code } = await createInvitation(user.email);
    await renderApp();
    await signIn(user);
    await screen.findByText("Choose a company");

    await enterCode(code.toLowerCase());
    await pressButton("Join");

    await screen.findByText(HOME_TEXT);
    expect(screen.getByText("Northgate Fire Services")).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { buildDrawing, getInstantInDays } from "../../support/documentBuilders.js";
import {
  listDocuments,
  readDocument,
  TEST_PASSWORD,
  writeDocument,
} from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";
import { renderApp, renderAppAs, signIn } from "../../support/renderApp.jsx";
import { scanQrCode } from "../../support/scanActions.js";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";

const HOME_TEXT = "Reports and exports are in the desktop area.";

let scenario;

beforeEach(async () => {
  scenario = await createScenario({ company: { credits: 2 } });
});

async function openScreen(member, routeName, params) {
  const phone = await renderAppAs(member);
  phone.navigate(routeName, params);
  return phone;
}

async function runAsAdmin(name, input) {
  const api = await openApi(scenario.admin);
  return api.runCommand(name, input, { companyId: scenario.company.id, requestId: randomUUID() });
}

function buildAccess(role) {
  const flags = { can_view_docs: true, can_edit_pins: true };
  return { role, site_ids: [scenario.site.id], ...flags, last_access_date: null };
}

function invite(email = `${randomUUID()}@threadmark.example`) {
  return runAsAdmin("createInvitation", { ...buildAccess("operative"), email });
}

async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function pressInDialog(name) {
  await pressButton(name, within(await screen.findByTestId("dialog")));
}

async function enterCode(code) {
  await pressButton("Join with an invitation");
  await typeInto("Invitation code", code);
  await pressButton("Continue");
}

describe("inviting", () => {
  test("stores the chosen access and shares the code that it shows", async () => {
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

  test("asks before a half-filled form closes", async () => {
    const phone = await openScreen(scenario.admin, "Invite");
    await typeInto("E-mail", "helen@client.example");

    phone.goBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a revoked invitation leaves the list", async () => {
    const { email } = await invite();
    await openScreen(scenario.admin, "People");

    await pressText(email);
    await pressInDialog("Revoke");

    await screen.findByText("Invitation revoked");
    await waitFor(() => expect(screen.queryByText(email)).not.toBeOnTheScreen());
  });
});

describe("joining", () => {
  test("a scanned code creates an account and opens the company", async () => {
    const { code } = await invite();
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
    const { code } = await invite(user.email);
    await renderApp();
    await enterCode(code);

    await typeInto("Your password", TEST_PASSWORD);
    await pressButton("Join");

    await screen.findByText(HOME_TEXT);
    expect(screen.getByText("Northgate Fire Services")).toBeOnTheScreen();
  });

  test("a signed-in user joins from the company picker with the code alone", async () => {
    const { admin: user } = await createScenario({ company: { name: "Another Ltd" } });
    const { code } = await invite(user.email);
    await renderApp();
    await signIn(user);
    await screen.findByText("Choose a company");

    await enterCode(code.toLowerCase());
    await pressButton("Join");

    await screen.findByText(HOME_TEXT);
    expect(screen.getByText("Northgate Fire Services")).toBeOnTheScreen();
  });
});

describe("People", () => {
  test("shows a changed role after the save", async () => {
    await scenario.addMember("operative");
    await openScreen(scenario.admin, "People");

    await pressText("Sam Okafor");
    await pressRole("radio", "Site admin");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Site admins" })).toBeOnTheScreen();
  });

  test("says why the last company admin cannot be removed", async () => {
    await openScreen(scenario.admin, "Member", { user_id: scenario.admin.user_id });

    await pressButton("Remove from company");
    await pressInDialog("Remove");

    expect(await screen.findByText(/needs a company admin/)).toBeOnTheScreen();
  });

  test("gives a site admin a searchable list with no controls", async () => {
    await openScreen(await scenario.addMember("site_admin"), "People");
    await screen.findByText("Sam Okafor (you)");

    await typeInto("Search people", "priya");

    await waitFor(() => expect(screen.queryByText("Sam Okafor (you)")).not.toBeOnTheScreen());
    expect(screen.getByText("Priya Shah")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Invite|Priya/ })).not.toBeOnTheScreen();
  });
});

describe("drawing access and credits", () => {
  test("one drawing is revoked after a whole floor was granted", async () => {
    const { site, floor, admin, addMember } = scenario;
    await writeDocument("drawings", buildDrawing(floor, { name: "Risers" }));
    await addMember("operative", { drawing_ids: [] });
    await openScreen(admin, "DrawingAccess", { site_id: site.id, floor_id: floor.id });
    await pressButton("Grant all: Sam Okafor");

    await screen.findByText("All 2 drawings");
    await pressButton("Drawings: Sam Okafor");
    await pressRole("checkbox", /Risers/);
    await pressButton("Close");

    expect(await screen.findByText("1 of 2 drawings")).toBeOnTheScreen();
  });

  test("extending again after a lost response spends one credit", async () => {
    const { company, drawing, admin } = scenario;
    await writeDocument("drawings", { id: drawing.id, expires_at: getInstantInDays(3) });
    const phone = await openScreen(admin, "Credits");
    await pressButton(/^Extend General arrangement \(.+, .+\)$/);
    await screen.findByText("New expiry");
    phone.proxy.setMode("responses_lost");
    await pressInDialog("Extend");
    await screen.findByText(/Can't reach Threadmark/);

    phone.proxy.setMode("open");
    await pressInDialog("Extend");

    await screen.findByText(/^Extended to/);
    expect(await readDocument("companyCredits", company.id)).toMatchObject({ credits: 1 });
  });
});

describe("an open app", () => {
  test("closes an admin's page when their role is taken away", async () => {
    const { user_id, ...member } = await scenario.addMember("site_admin");
    await openScreen(member, "Credits");
    await screen.findByText("2 credits");

    await runAsAdmin("updateMember", { ...buildAccess("operative"), user_id });

    expect(await screen.findByText("Your access has changed")).toBeOnTheScreen();
  });

  test("loses a drawing when its grant is revoked", async () => {
    const { site, floor, addMember } = scenario;
    const operative = await addMember("operative");
    await openScreen(operative, "Floor", { site_id: site.id, floor_id: floor.id });
    await screen.findByText("General arrangement");

    await runAsAdmin("revokeDrawingAccess", { user_id: operative.user_id, site_id: site.id });

    expect(await screen.findByText("No drawings yet")).toBeOnTheScreen();
  });

  test("returns to the company picker when the member is removed", async () => {
    const operative = await scenario.addMember("operative");
    await renderAppAs(operative);

    await runAsAdmin("removeMember", { user_id: operative.user_id });

    expect(await screen.findByText("No companies yet")).toBeOnTheScreen();
  });

  test("becomes read-only when the subscription lapses", async () => {
    await openScreen(scenario.admin, "People");
    await screen.findByRole("button", { name: "Invite" });

    await writeDocument("companies", { id: scenario.company.id, subscription_status: "lapsed" });

    await screen.findByText("Your company's subscription has lapsed.");
    expect(screen.queryByRole("button", { name: "Invite" })).not.toBeOnTheScreen();
  });
});

describe("Profile", () => {
  let operative;

  beforeEach(async () => {
    operative = await scenario.addMember("operative");
    await openScreen(operative, "Profile");
  });

  test("shows a new name after the save", async () => {
    await pressButton("Change name");
    await typeInto("Your name", "Samuel Okafor");
    await pressInDialog("Save");

    expect(await screen.findByText("Samuel Okafor")).toBeOnTheScreen();
  });

  test("a changed password signs in", async () => {
    await pressButton("Change password");
    await typeInto("Your password", TEST_PASSWORD);
    await typeInto("New password", "a-newer-password");
    await pressInDialog("Save");
    await screen.findByText("Password changed");

    const user = await (await openApi(null)).signIn(operative.email, "a-newer-password");

    expect(user.id).toBe(operative.user_id);
  });

  test("a wrong password does not delete the account", async () => {
    await pressButton("Delete account");
    await typeInto("Your password", "not-the-password");
    await pressInDialog("Delete");

    await screen.findByText("That is not your password");
    expect(await readDocument("memberships", operative.id)).not.toBeNull();
  });

  test("deleting the account ends on Sign in", async () => {
    await pressButton("Delete account");
    await typeInto("Your password", TEST_PASSWORD);
    await pressInDialog("Delete");

    expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  });
});

import { screen, waitFor } from "@testing-library/react-native";
import { buildDrawing, getInstantInDays } from "../../support/documentBuilders.js";
import { readDocument, TEST_PASSWORD, writeDocument } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { openApi } from "../../support/openApi.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import {
  buildOperativeAccess,
  openScreen,
  pressInDialog,
  pressRole,
  runAsAdmin,
} from "./peopleActions.js";

let scenario;

beforeEach(async () => {
  scenario = await createScenario({ company: { credits: 2 } });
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

  test("opens a listed member while offline", async () => {
    await scenario.addMember("operative");
    const phone = await openScreen(scenario.admin, "People");
    await screen.findByText("Sam Okafor");
    phone.goOffline();

    await pressText("Sam Okafor");

    expect(await screen.findByRole("radio", { name: "Operative" })).toBeChecked();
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
  test("a site admin is offered only the site's operatives", async () => {
    const { site, addMember } = scenario;
    await addMember("operative");
    await addMember("operative", { display_name: "Ada Byrne", permissions: { site_ids: [] } });
    const siteAdmin = await addMember("site_admin", { display_name: "Tom Whitfield" });

    await openScreen(siteAdmin, "DrawingAccess", { site_id: site.id });

    await screen.findByText("Sam Okafor");
    expect(screen.queryByText(/Ada Byrne|Tom Whitfield/)).not.toBeOnTheScreen();
  });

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

    await runAsAdmin(scenario, "updateMember", { ...buildOperativeAccess(scenario), user_id });

    expect(await screen.findByText("Your access has changed")).toBeOnTheScreen();
  });

  test("loses a drawing when its grant is revoked", async () => {
    const { site, floor, addMember } = scenario;
    const operative = await addMember("operative");
    await openScreen(operative, "Floor", { site_id: site.id, floor_id: floor.id });
    await screen.findByText("General arrangement");

    await runAsAdmin(scenario, "revokeDrawingAccess", {
      user_id: operative.user_id,
      site_id: site.id,
    });

    expect(await screen.findByText("No drawings yet")).toBeOnTheScreen();
  });

  test("returns to the company picker when the member is removed", async () => {
    const operative = await scenario.addMember("operative");
    await renderAppAs(operative);
    // A first read that is still in flight would be refused, and logged.
    await screen.findByText("1 site");
    await screen.findByText("Nothing overdue");

    await runAsAdmin(scenario, "removeMember", { user_id: operative.user_id });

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

import { screen, waitFor, within } from "@testing-library/react-native";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { buildFloor } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario, createSite } from "../../support/fixtures.js";
import { getPinParams } from "../../support/historyFormActions.js";
import { startPassingHistory, submitHistory } from "../../support/inspectionActions.js";
import { openCompany, renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

async function openSites(member) {
  const phone = await renderAppAs(member);
  await pressButton(/^Sites/);
  await screen.findByText("Riverside Estate");
  return phone;
}

const findDialog = async () => within(await screen.findByTestId("dialog"));

describe("an admin", () => {
  test("renames a site", async () => {
    await openSites((await createScenario()).admin);

    await pressButton("Options for Riverside Estate");
    await pressButton("Edit site");
    await typeInto("Name", "Canalside Estate");
    await pressButton("Save");

    expect(await screen.findByText("Canalside Estate")).toBeOnTheScreen();
  });

  test("archives a site and restores it", async () => {
    await openSites((await createScenario()).admin);
    await pressButton("Options for Riverside Estate");
    await pressButton("Archive site");
    await pressButton("Archive", await findDialog());
    await screen.findByText("No sites yet");

    await pressButton("Show archived (1)");
    await pressButton("Options for Riverside Estate");
    await pressButton("Restore site");

    expect(await screen.findByText("No pins yet")).toBeOnTheScreen();
  });

  async function startAddingFloor() {
    const { admin, site, building } = await createScenario();
    const phone = await renderAppAs(admin);
    phone.navigate(ROUTES.Building, { site_id: site.id, building_id: building.id });
    await screen.findByText("Floor 4");
    await pressButton("Add floor");
    return building;
  }

  test("is offered the level that a new floor's name states", async () => {
    await startAddingFloor();

    await typeInto("Name", "Floor 12");

    expect(screen.getByLabelText("Level")).toHaveDisplayValue("12");
  });

  test("keeps a typed level when the new floor's name changes", async () => {
    await startAddingFloor();
    await typeInto("Level", "13");

    await typeInto("Name", "Floor 14");

    expect(screen.getByLabelText("Level")).toHaveDisplayValue("13");
  });

  test("is offered the next floor up", async () => {
    const building = await startAddingFloor();

    await pressButton("Save");

    const floor = await waitUntil(
      async () => (await listDocuments("floors", { building_id: building.id, level: 5 }))[0],
    );
    expect(floor.name).toBe("Floor 5");
  });

  test("is told that adding a site needs a connection, and keeps what was typed", async () => {
    const phone = await openSites((await createScenario()).admin);
    phone.goOffline();

    await pressButton("Add site");
    await typeInto("Name", "Depot");
    await pressButton("Save");

    await screen.findByText(/You need a connection/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Depot");
  });
});

describe("a pass recorded offline on one of a floor's two pins", () => {
  async function recordPassOffline() {
    const scenario = await createScenario();
    const [pin] = await Promise.all([scenario.addPin(), scenario.addPin()]);
    const phone = await renderAppAs(await scenario.addMember("operative"));
    phone.navigate(ROUTES.Floor, { site_id: pin.site_id, floor_id: pin.floor_id });
    await screen.findByText("2 not inspected");
    await startPassingHistory(phone, pin);
    phone.goOffline();
    await screen.findByText(/Offline\./);
    await submitHistory();
    return { scenario, phone };
  }

  test("shows in the floor's percentage at once", async () => {
    await recordPassOffline();

    expect(await screen.findByLabelText("50% compliant")).toBeOnTheScreen();
  });

  test("shows in Home's percentage at once", async () => {
    const { phone } = await recordPassOffline();

    phone.navigate(ROUTES.Home);

    expect(await screen.findByText("50%")).toBeOnTheScreen();
  });

  test("is counted once after it syncs", async () => {
    const { scenario, phone } = await recordPassOffline();

    phone.goOnline();

    await waitUntil(
      async () => (await readDocument("pinSummaries", scenario.drawing.id)).counts.compliant,
    );
    await Promise.all([scenario.addPin(), scenario.addPin()]);
    await screen.findByText("3 not inspected");
    expect(screen.getByLabelText("25% compliant")).toBeOnTheScreen();
  });
});

test("opening one site reads no other", async () => {
  const { admin, company, site } = await createScenario();
  await createSite(company, { name: "Private Depot" });
  const phone = await renderAppAs(admin);

  phone.navigate(ROUTES.Site, { site_id: site.id });

  await screen.findByText("Riverside Estate");
  await screen.findByText("Alder House");
  expect([...phone.controls.storedValues.values()].join()).not.toContain("Private Depot");
});

test("opening one pin reads no other floor or drawing", async () => {
  const { admin, building, addPin } = await createScenario();
  const pin = await addPin();
  const otherFloor = await writeDocument("floors", buildFloor(building, { name: "Floor 9" }));
  await createDrawing(otherFloor);
  const phone = await renderAppAs(admin);

  phone.navigate(ROUTES.PinDetail, getPinParams(pin));

  await screen.findByText(/Alder House.*Floor 4/);
  expect([...phone.controls.storedValues.values()].join()).not.toContain(otherFloor.id);
});

describe("the list of sites", () => {
  test("shows each site's defects", async () => {
    const scenario = await createScenario();
    await scenario.addHistory(await scenario.addPin(), {
      outcome: "fail",
      answers: { closes: "fail" },
    });

    await openSites(scenario.admin);

    expect(await screen.findByText("1 defect")).toBeOnTheScreen();
  });

  test("is searched by name", async () => {
    const { admin, company } = await createScenario();
    for (const name of ["Depot", "Moorfield School", "Town Hall"])
      await createSite(company, { name });
    await openSites(admin);

    await typeInto("Search sites", "moor");

    expect(screen.getByText("Moorfield School")).toBeOnTheScreen();
    expect(screen.queryByText("Depot")).toBeNull();
  });

  test("offers an operative no way to change it", async () => {
    await openSites(await (await createScenario()).addMember("operative"));

    expect(screen.queryByRole("button", { name: /Add site|Options for/ })).toBeNull();
  });

  test("says when a site's buildings are not on the phone", async () => {
    const phone = await openSites((await createScenario()).admin);
    phone.goOffline();

    await pressButton(/^Riverside Estate/);

    expect(await screen.findByText("Not on this phone yet")).toBeOnTheScreen();
  });

  test("shows a guest nothing that an admin loaded before them", async () => {
    const scenario = await createScenario();
    await createSite(scenario.company, { name: "Private Depot" });
    const guest = await scenario.addMember("guest");
    await openSites(scenario.admin);
    await pressButton("Back");
    await pressButton("Logout");

    await openCompany(guest);
    await pressButton(/^Sites/);

    expect(screen.queryByText("Private Depot")).toBeNull();
    await screen.findByText("Riverside Estate");
    expect(screen.queryByText("Private Depot")).toBeNull();
  });

  test("loses a site, from storage too, when access to it ends", async () => {
    const guest = await (await createScenario()).addMember("guest");
    const phone = await openSites(guest);

    await writeDocument("memberships", {
      id: guest.id,
      permissions: { ...guest.permissions, site_ids: [] },
    });

    await screen.findByText("No sites yet");
    await waitFor(() =>
      expect([...phone.controls.storedValues.values()].join()).not.toContain("Riverside Estate"),
    );
  });
});

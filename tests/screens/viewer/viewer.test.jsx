import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { getScope } from "@threadmark/domain";
import { Dimensions } from "react-native";
import { buildFloor, buildTemplate, getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import {
  activateMarker,
  addPinWithTemplate,
  layOutPlan,
  openViewer,
  storePlan,
  tapPlan,
  getPlanZoom,
  PLAN_VIEWPORT,
} from "../../support/planActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { createTag } from "../../support/scanActions.js";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

const CENTER = { x: 0.5, y: 0.5 };
const DOORS = [
  { asset_ref: "FD-401", x: 0.2, y: 0.2 },
  { asset_ref: "FD-402", x: 0.8, y: 0.2, description: "Bin store" },
];

const findButton = (name) => screen.findByRole("button", { name });
const queryButton = (name) => screen.queryByRole("button", { name });
const listMarkerNames = () =>
  screen
    .queryAllByTestId("plan-marker")
    .map((marker) => marker.props["aria-label"])
    .sort();

/** Signs in and opens a drawing that has `pins`. `prepare(scenario)` runs before the sign-in. */
async function openDrawing({ role = "operative", pins = DOORS, prepare, ...options } = {}) {
  const scenario = await createScenario(options);
  const storedPins = await Promise.all(pins.map(scenario.addPin));
  await prepare?.(scenario, storedPins);
  const phone = await renderAppAs(await scenario.addMember(role));
  await openViewer(phone, scenario.drawing);
  await waitFor(() => expect(screen.queryByText("Loading pins")).not.toBeOnTheScreen());
  return { ...scenario, phone, pins: storedPins };
}

async function chooseMenuItem(name) {
  await pressButton("More options");
  await pressButton(name);
}

afterEach(() => jest.restoreAllMocks());

describe("dropping a pin", () => {
  test("a stray tap creates nothing", async () => {
    const { drawing } = await openDrawing({ pins: [] });
    await tapPlan(drawing, CENTER);
    await pressButton("Cancel");
    await screen.findByText("No pins yet.");
    expect(listMarkerNames()).toEqual([]);
    expect(await listDocuments("pins", { drawing_id: drawing.id })).toEqual([]);
  });

  test("only current, unarchived templates are offered", async () => {
    const { drawing } = await openDrawing({
      async prepare({ company }) {
        await writeDocument(
          "templates",
          buildTemplate(company, { name: "Old", is_current: false }),
        );
        await writeDocument("templates", buildTemplate(company, { name: "Gone", archived: true }));
      },
    });
    await tapPlan(drawing, CENTER);
    await pressButton(/^Template/);
    await screen.findByRole("radio", { name: "Routine door check" });
    expect(screen.getAllByRole("radio")).toHaveLength(1);
  });

  test("the next pin has the last template and the next reference", async () => {
    const { drawing } = await openDrawing({ pins: [] });
    await tapPlan(drawing, { x: 0.2, y: 0.2 });
    await addPinWithTemplate("Routine door check");
    await screen.findByText("FD-401 added");
    await tapPlan(drawing, { x: 0.8, y: 0.2 });
    expect(await screen.findByText("New pin FD-402")).toBeOnTheScreen();
  });

  test("the list and the menu are withheld while a pin is being placed", async () => {
    const { drawing } = await openDrawing();
    await tapPlan(drawing, CENTER);
    await findButton("Cancel");
    expect(queryButton("Show list")).not.toBeOnTheScreen();
    expect(queryButton("More options")).not.toBeOnTheScreen();
  });

  test("a guest's tap does nothing", async () => {
    const { drawing } = await openDrawing({ role: "guest" });
    await tapPlan(drawing, CENTER);
    expect(screen.queryByTestId("plan-panel")).not.toBeOnTheScreen();
  });

  test("a subscription that lapses withdraws Drop a pin", async () => {
    const { company } = await openDrawing();
    await findButton("Drop a pin");
    await writeDocument("companies", { ...company, subscription_status: "lapsed" });
    await waitFor(() => expect(queryButton("Drop a pin")).not.toBeOnTheScreen());
    expect(listMarkerNames()).toHaveLength(2);
  });

  test("an expired drawing takes no pin and no history, and stays readable", async () => {
    const { drawing, pins } = await openDrawing({ drawing: { expires_at: getInstantInDays(-1) } });
    await tapPlan(drawing, CENTER);
    expect(screen.queryByTestId("plan-panel")).not.toBeOnTheScreen();
    await tapPlan(drawing, pins[1]);
    await screen.findByText("Bin store");
    expect(screen.getByText("Drawing expired")).toBeOnTheScreen();
    expect(queryButton("Add history")).not.toBeOnTheScreen();
  });
});

describe("changing a pin", () => {
  test("a pin dropped, edited and archived offline arrives with every change", async () => {
    const { drawing, phone } = await openDrawing({ pins: [] });
    await tapPlan(drawing, { x: 0.3, y: 0.2 });
    await pressButton(/^Template/);
    fireEvent.press(await screen.findByRole("radio", { name: "Routine door check" }));
    phone.goOffline();
    await pressButton("Add pin");
    await activateMarker("FD-401, Not inspected, Not synced");
    await chooseMenuItem("Edit pin");
    await typeInto("Description", "Lift lobby");
    await pressButton("Save");
    await screen.findByText("Lift lobby");
    await chooseMenuItem("Archive pin");
    await pressButton("Archive");
    await screen.findByText("This pin is archived.");

    phone.goOnline();
    const pin = await waitUntil(
      async () => (await listDocuments("pins", { drawing_id: drawing.id, archived: true }))[0],
    );
    expect(pin).toMatchObject({ asset_ref: "FD-401", description: "Lift lobby" });
  });

  test("Move pin saves the tapped position", async () => {
    const { drawing, pins } = await openDrawing();
    await tapPlan(drawing, pins[0]);
    await chooseMenuItem("Move pin");
    await screen.findByText("Move FD-401");
    await pressButton("Fit plan to screen");
    await waitUntil(() => getPlanZoom(drawing) < 1.000001);
    await tapPlan(drawing, { x: 0.6, y: 0.9 });
    await pressButton("Move here");
    await waitFor(async () =>
      expect(await readDocument("pins", pins[0].id)).toMatchObject({
        x: expect.closeTo(0.6, 3),
        y: expect.closeTo(0.9, 3),
      }),
    );
  });

  test("another pin's reference is refused beside the field", async () => {
    await openDrawing();
    await activateMarker(/^FD-401/);
    await chooseMenuItem("Edit pin");
    await typeInto("Asset reference", "fd-402");
    await pressButton("Save");
    expect(
      await screen.findByText("Another pin on this drawing has this reference"),
    ).toBeOnTheScreen();
  });

  test("an archived pin is found through the filters and restored", async () => {
    const { pins } = await openDrawing({ pins: [{ archived: true }] });
    await pressButton("Filters");
    fireEvent.press(await screen.findByRole("switch", { name: "Archived pins only" }));
    await pressButton("Show 1 pin");
    await activateMarker("FD-401, Archived");
    await pressButton("Restore");
    await waitFor(async () =>
      expect((await readDocument("pins", pins[0].id)).archived).toBe(false),
    );
  });
});

describe("finding a pin", () => {
  test("the Defects filter leaves only defects on the plan", async () => {
    await openDrawing({
      pins: [DOORS[0], { ...DOORS[1], status: "defect", next_due: "2020-01-01" }],
    });
    await pressButton("Defects 1");
    expect(listMarkerNames()).toEqual(["FD-402, Defect, Overdue"]);
  });

  test("a search by tag locates its pin", async () => {
    await openDrawing({
      prepare: (_scenario, [, pin]) => createTag(pin, "7K4M2Q"),
    });
    await pressButton("Search");
    await typeInto("Search pins", "7k4-m2q");
    await waitFor(() => expect(queryButton("Locate FD-401")).not.toBeOnTheScreen());
    await pressButton("Locate FD-402");
    expect(within(await screen.findByTestId("plan-panel")).getByText("FD-402")).toBeOnTheScreen();
  });

  test("the plan can be zoomed while a located pin's panel is open", async () => {
    const { drawing } = await openDrawing();
    await pressButton("Show list");
    await pressButton("Locate FD-402");
    await waitUntil(() => getPlanZoom(drawing) > 2);
    await pressButton("Fit plan to screen");
    await waitUntil(() => getPlanZoom(drawing) < 1.000001);
    expect(screen.getByTestId("plan-panel")).toBeOnTheScreen();
  });

  test("Open on a search result opens its pin", async () => {
    await openDrawing();
    await pressButton("Search");
    await typeInto("Search pins", "bin");
    await pressButton("Open FD-402");
    expect(await screen.findByRole("heading", { name: "FD-402" })).toBeOnTheScreen();
  });

  test("the plan excerpt on Pin detail leads back to the plan with that pin selected", async () => {
    // Jest's window has a font scale of 2, which leaves no room for the excerpt.
    const windowSize = { ...Dimensions.get("window"), fontScale: 1 };
    jest.spyOn(Dimensions, "get").mockReturnValue(windowSize);
    await openDrawing();
    await activateMarker(/^FD-402/);
    await pressButton("Show on the plan");
    expect(within(await screen.findByTestId("plan-panel")).getByText("FD-402")).toBeOnTheScreen();
  });

  test("pins at one position open a chooser", async () => {
    const { drawing } = await openDrawing({ pins: DOORS.map((door) => ({ ...door, ...CENTER })) });
    await tapPlan(drawing, CENTER);
    await pressButton(/^Open FD-402/);
    expect(await screen.findByText("Bin store")).toBeOnTheScreen();
  });

  test("Switch floor shows the other floor's pins", async () => {
    await openDrawing({
      role: "site_admin",
      async prepare({ building, addPin }) {
        const floor = await writeDocument(
          "floors",
          buildFloor(building, { name: "Floor 5", level: 5 }),
        );
        const drawing = await createDrawing(floor);
        await Promise.all([
          storePlan(drawing),
          addPin({ ...getScope(drawing), asset_ref: "FD-501" }),
        ]);
      },
    });
    await pressButton("Switch floor");
    fireEvent.press(await screen.findByRole("radio", { name: "Floor 5" }));
    await layOutPlan();
    await waitFor(() => expect(listMarkerNames()).toEqual(["FD-501, Not inspected"]));
  });

  test("a round started under a filter holds only the filtered pins", async () => {
    await openDrawing({ pins: [DOORS[0], { ...DOORS[1], status: "defect" }] });
    await pressButton("Defects 1");
    await chooseMenuItem("Start a round");
    await pressButton("Start with 1 pin");
    expect(await screen.findByText("FD-402 · 0 of 1 done")).toBeOnTheScreen();
  });

  test("a round shows its progress and its next pin", async () => {
    const { phone } = await openDrawing();
    await chooseMenuItem("Start a round");
    await pressButton("Start with 2 pins");
    await pressButton("No access");
    await pressButton("No answer");
    await screen.findByText(/Bin store/);
    phone.goBack();
    const panel = within(await screen.findByTestId("plan-panel"));
    expect(await panel.findByText("FD-402")).toBeOnTheScreen();
    expect(screen.getByText("Alder House · 1 of 2 done")).toBeOnTheScreen();
  });
});

test("a fitted plan fits again when its viewport narrows", async () => {
  const { drawing } = await openDrawing();
  const layout = { ...PLAN_VIEWPORT, width: PLAN_VIEWPORT.width / 2 };

  fireEvent(screen.getByTestId("plan"), "layout", { nativeEvent: { layout } });

  await waitFor(() => expect(getPlanZoom(drawing)).toBeLessThan(0.5));
});

test("offline, a plan that is not on the phone says so", async () => {
  const { admin, site, floor } = await createScenario();
  const phone = await renderAppAs(admin);
  phone.navigate("Floor", { site_id: site.id, floor_id: floor.id });
  await Promise.all([findButton(/^General arrangement/), screen.findByText("Floor 4")]);
  phone.goOffline();
  await pressButton(/^General arrangement/);
  expect(await screen.findByText("Plan not on this phone")).toBeOnTheScreen();
});

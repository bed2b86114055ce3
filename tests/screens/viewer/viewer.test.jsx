import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { getScope } from "@threadmark/domain";
import { Dimensions } from "react-native";
import { buildFloor } from "../../support/documentBuilders.js";
import { writeDocument } from "../../support/emulatorClient.js";
import { createDrawing, createScenario } from "../../support/fixtures.js";
import { getPinParams } from "../../support/historyFormActions.js";
import {
  activateMarker,
  layOutPlan,
  storePlan,
  tapPlan,
  getPlanZoom,
  PLAN_VIEWPORT,
} from "../../support/planActions.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { createTag } from "../../support/scanActions.js";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  CENTER,
  DOORS,
  findButton,
  queryButton,
  listMarkerNames,
  openDrawing,
  chooseMenuItem,
} from "./viewerSetup.js";

afterEach(() => jest.restoreAllMocks());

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

test("Retry opens a pin whose drawing could not be read", async () => {
  const { admin, addPin } = await createScenario();
  const pin = await addPin({ asset_ref: "FD-401" });
  // The drawing's listener watches an unknown id, so only a direct read finds the drawing.
  const redirectRequest = (request) =>
    request.query.name === "drawing" ? { ...request, params: { id: "unknown" } } : request;
  const getServices = ({ api }) => ({
    api: {
      ...api,
      watchList: (request, ...rest) => api.watchList(redirectRequest(request), ...rest),
    },
  });
  const phone = await renderAppAs(admin, { getServices });
  phone.navigate("PinDetail", getPinParams(pin));
  await screen.findByText("Pin not available");

  await pressButton("Retry");

  expect(await screen.findByRole("heading", { name: "FD-401" })).toBeOnTheScreen();
});

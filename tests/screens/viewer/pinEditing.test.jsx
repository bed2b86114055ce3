import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildTemplate, getInstantInDays } from "../../support/documentBuilders.js";
import { listDocuments, readDocument, writeDocument } from "../../support/emulatorClient.js";
import {
  activateMarker,
  addPinWithTemplate,
  tapPlan,
  getPlanZoom,
} from "../../support/planActions.js";
import { pressButton, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  CENTER,
  findButton,
  queryButton,
  listMarkerNames,
  openDrawing,
  chooseMenuItem,
} from "./viewerSetup.js";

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

  test("a user's first pin has the template of the drawing's newest pin", async () => {
    const { drawing } = await openDrawing();
    await tapPlan(drawing, CENTER);
    expect(await screen.findByText("New pin FD-403")).toBeOnTheScreen();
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

import { screen } from "@testing-library/react-native";
import { calculateNextDue, formatDate } from "@threadmark/domain";
import { listDocuments } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import {
  activateMarker,
  addPinWithTemplate,
  layOutPlan,
  openViewer,
  storePlan,
  tapPlan,
} from "../support/planActions.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

const waitForDocument = (collection, values) =>
  waitUntil(async () => (await listDocuments(collection, values))[0]);

test("check 3: tapping the plan and choosing a fire door template creates a not_inspected pin there", async () => {
  const { drawing, template, addMember } = await createScenario();
  await storePlan(drawing);
  await renderAppAs(await addMember("operative"));
  for (const name of [
    /^Sites/,
    /Riverside Estate/,
    /Alder House/,
    /Floor 4/,
    /General arrangement/,
  ]) {
    await pressButton(name);
  }
  await layOutPlan();

  await tapPlan(drawing, { x: 0.25, y: 0.75 });
  await addPinWithTemplate("Routine door check");

  expect(await waitForDocument("pins", { drawing_id: drawing.id })).toMatchObject({
    status: "not_inspected",
    x: expect.closeTo(0.25, 6),
    y: expect.closeTo(0.75, 6),
    discipline: "fire_doors",
    template_id: template.id,
    asset_ref: "FD-401",
  });
  expect(await screen.findByRole("button", { name: "FD-401, Not inspected" })).toBeOnTheScreen();
});

test("a colleague sees a new pin's pass, its due date and its photo", async () => {
  const { drawing, company, admin, addMember } = await createScenario();
  const firstPhone = await renderAppAs(await addMember("operative"));
  await openViewer(firstPhone, drawing);
  await tapPlan(drawing, { x: 0.5, y: 0.5 });
  await addPinWithTemplate("Routine door check");
  for (const name of [
    "Add history",
    "All checks pass",
    "Add to Photos and video",
    "Take photo",
    "Keep",
  ]) {
    await pressButton(name);
  }
  await screen.findByText("1 of 20");
  await pressButton("Submit");
  await waitForDocument("media", { drawing_id: drawing.id, upload_state: "uploaded" });
  const history = await waitForDocument("histories", { drawing_id: drawing.id });
  await firstPhone.terminate();
  firstPhone.proxy.close();

  const secondPhone = await renderAppAs(admin);
  await openViewer(secondPhone, drawing);
  await activateMarker("FD-401, Compliant");

  const dueDate = calculateNextDue(history.created_at, 180, company.time_zone);
  expect(await screen.findByText(formatDate(dueDate))).toBeOnTheScreen();
  const thumbnail = await screen.findByTestId("media-thumbnail");
  const [{ uri }] = thumbnail.props.source;
  expect(await secondPhone.services.files.getUriSize(uri)).toBeGreaterThan(0);
});

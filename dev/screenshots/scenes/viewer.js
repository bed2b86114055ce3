import assert from "node:assert/strict";
import { emptyReads, failReads, stallReads } from "../interceptReads.js";
import { assertSamePosition, createPlanGestures } from "../planGestures.js";

const EMPTY_POINT = { x: 280, y: 570 };

async function openFloor(phone, loginKey, building = "Alder House", floor = "Floor 4") {
  await phone.signIn(loginKey);
  await phone.tapEach("Sites", "Riverside Estate", building, floor);
  await phone.waitFor("General arrangement");
}

async function openDrawing(phone, ...floorArguments) {
  await openFloor(phone, ...floorArguments);
  await phone.tap("General arrangement");
  await phone.page.getByTestId("plan-marker").first().waitFor();
}

export default {
  async "a plan and its controls"(phone) {
    await openDrawing(phone, "companyAdmin");
    await phone.capture("plan");
    await phone.tap("More options");
    await phone.capture("plan menu");
    await phone.tapEach("Close", "Switch floor");
    await phone.capture("floors");
    await phone.tapEach("Close", "Filters");
    await phone.capture("filters");
    await phone.tapEach("Archived pins only", "Show 0 pins");
    await phone.capture("no pins match");
  },

  async "finding a pin"(phone) {
    await openDrawing(phone, "operative");
    await phone.tap("Show list");
    await phone.capture("list");
    await phone.type("Search pins", "402");
    await phone.capture("search result");
    await phone.tap("Locate FD-402");
    await phone.capture("located pin");
    await phone.tap("Open");
    await phone.capture("pin with a defect");
    await phone.scrollTo("Full door survey");
    await phone.capture("earlier histories");
    await phone.tapEach("More options", "Archive pin");
    await phone.capture("archiving a pin");
  },

  async "a new pin offline"(phone) {
    await openDrawing(phone, "operative");
    await (await createPlanGestures(phone.page)).tap(EMPTY_POINT);
    await phone.waitFor("Add pin");
    await phone.capture("new pin");
    await phone.tapEach("Template", "Routine door check", "Edit reference and description");
    await phone.type("Description", "Riser cupboard beside the lift lobby");
    await phone.capture("new pin details");
    await phone.tap("Done");
    await phone.capture("new pin ready");
    await phone.goOffline();
    await phone.tap("Add pin");
    await phone.capture("new pin waiting to sync");
    await phone.tap(/^FD-408, Not inspected/);
    await phone.waitFor("No histories yet");
    await phone.capture("pin with no histories");
    await phone.tapEach("Add history", "All checks pass", "Take photo", "Save for later");
    await phone.capture("pin with a draft");
    await phone.tapEach("More options", "Move pin");
    await phone.capture("moving a pin");
  },

  async "an archived pin with long names"(phone) {
    await openDrawing(phone, "operative");
    await phone.tap(/^FD-404/);
    await phone.waitFor("Histories");
    await phone.tapEach("More options", "Edit pin");
    await phone.type("Asset reference", "ALD-04-FD-404-CROSS-CORRIDOR");
    await phone.type(
      "Description",
      "Double door between the east lift lobby and the refuse chute room",
    );
    await phone.goOffline();
    await phone.tapEach("Save", "More options", "Show on the plan");
    await phone.capture("long names on the plan");
    await phone.tap("Open");
    await phone.waitFor("Histories");
    await phone.tapEach("More options", "Archive pin", "Archive");
    await phone.waitFor("Restore");
    await phone.capture("archived pin with long names");
  },

  async "pins that overlap"(phone) {
    await openDrawing(phone, "operative", "Alder House", "Floor 3");
    await phone.waitFor("Drop a pin");
    await phone.tapEach("Drop a pin", "Template", "Routine door check");
    await phone.goOffline();
    await phone.tapEach("Add pin", "Fit plan to screen");
    await phone.waitFor("FD-308 added");
    await phone.tapEach("Drop a pin", "Add pin");
    await phone.capture("cluster");
    await phone.tap(/^2 pins/);
    await phone.waitFor("2 pins here");
    await phone.capture("overlap chooser");
  },

  async "a round"(phone) {
    await openDrawing(phone, "operative");
    await phone.tapEach("More options", "Start a round", /^Start with/, "Show on the plan");
    await phone.capture("next pin in a round");
    await phone.tap("Close");
    await phone.waitFor("Carry on");
    await phone.capture("plan in a round");
  },

  async "an expired drawing"(phone) {
    await openDrawing(phone, "siteAdmin", "Birch Court", "Floor 2");
    await phone.capture("expired drawing");
  },

  async "a guest reads a corrected pin"(phone) {
    await openDrawing(phone, "guest", "Alder House", "Floor 5");
    await phone.tap(/^FD-503/);
    await phone.waitFor("Correction");
    await phone.capture("guest with a corrected pin");
  },

  async "a plan that is not on the phone"(phone) {
    await openFloor(phone, "operative");
    await phone.goOffline();
    await phone.tap("General arrangement");
    await phone.waitFor("Plan not on this phone");
    await phone.capture("plan not on this phone");
  },

  async "a plan that loads slowly and then fails"(phone) {
    await openFloor(phone, "operative");
    let planRoute;
    await phone.page.route(/\/drawings\/.*\/plan-/, (route) => (planRoute = route));
    await phone.tap("General arrangement");
    await phone.capture("plan loading");
    await planRoute.fulfill({ status: 404, headers: { "Access-Control-Allow-Origin": "*" } });
    await phone.waitFor("The plan could not be loaded");
    await phone.capture("plan error");
  },

  async "pins that fail to load"(phone) {
    await openFloor(phone, "operative");
    await failReads(phone, "pins");
    await phone.tap("General arrangement");
    await phone.waitFor("Retry");
    await phone.capture("pins error");
  },

  async "histories that load slowly or fail"(phone) {
    await openDrawing(phone, "operative");
    await stallReads(phone, "histories");
    await phone.tap(/^FD-404/);
    await phone.capture("histories loading");
    await failReads(phone, "histories");
    await phone.tapEach("Back", /^FD-406/);
    await phone.waitFor("Retry");
    await phone.capture("histories error");
  },

  async "real gestures"(phone) {
    await openDrawing(phone, "operative");
    const plan = await createPlanGestures(phone.page);
    const marker = phone.page.getByRole("button", { name: /^FD-402/ });
    async function getMarkerPosition() {
      const box = await marker.boundingBox();
      assert.equal(box.width, 48);
      return plan.getPosition({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
    }
    const markerPosition = await getMarkerPosition();

    async function assertZoom(focalPoint, minFactor, zoom) {
      const [position, { width }] = [await plan.getPosition(focalPoint), await plan.getSheetBox()];
      await zoom(focalPoint);
      assert.ok(
        (await plan.getSheetBox()).width >= width * minFactor,
        `Zoomed by less than ${minFactor}`,
      );
      assertSamePosition(await plan.getPosition(focalPoint), position, 0.01);
      assertSamePosition(await getMarkerPosition(), markerPosition, 0.002);
    }
    await assertZoom({ x: 230, y: 380 }, 2.49, plan.doubleTap);
    // In a browser, gesture-handler gives a pinch's focal point from the top of the page. On a phone
    // it is from the top of the view, as the app expects.
    const { y: viewportTop } = await phone.page.getByTestId("plan").boundingBox();
    await assertZoom({ x: 180, y: 480 }, 1.5, ({ x, y }) =>
      plan.pinch({ x, y: y - viewportTop }, 50, 140),
    );
    await phone.capture("after a double tap and a pinch");

    const startBox = await plan.getSheetBox();
    await plan.fling({ x: 300, y: 600 }, -150);
    assert.ok((await plan.getSheetBox()).x < startBox.x - 150, "The plan stopped with the finger");
    assert.equal(await phone.page.getByTestId("plan-panel").count(), 0);
  },

  async "a search with no result and a repeated reference"(phone) {
    await openDrawing(phone, "operative");
    await phone.tap("Show list");
    await phone.type("Search pins", "FD-999");
    await phone.capture("no search results");
    await phone.type("Search pins", "FD-401");
    await phone.tapEach("Open FD-401", "More options");
    await phone.capture("pin menu");
    await phone.tap("Edit pin");
    await phone.type("Asset reference", "FD-402");
    await phone.tap("Save");
    await phone.capture("repeated reference");
  },

  async "a drawing with no pins"(phone) {
    await openFloor(phone, "operative");
    await emptyReads(phone, "pins");
    await phone.tap("General arrangement");
    await phone.waitFor("Drop a pin");
    await phone.capture("plan with no pins");
    await phone.tap("Show list");
    await phone.capture("list with no pins");
  },

  async "a downloaded pin offline"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Download to work offline");
    await phone.waitFor("Ready to work offline");
    await phone.goOffline();
    await phone.tapEach("Floor 4", "General arrangement", /^FD-402/);
    await phone.scrollTo("Any earlier histories");
    await phone.capture("downloaded pin offline");
  },
};

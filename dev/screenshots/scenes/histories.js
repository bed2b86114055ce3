import { failReads, stallReads } from "../interceptReads.js";

async function openFloor(phone, floorName = "Floor 4") {
  await phone.signIn("siteAdmin");
  await phone.tapEach("Sites", "Riverside Estate", "Alder House", floorName);
}

async function startRound(phone) {
  await openFloor(phone);
  await phone.tapEach("Start a round", /^All \d+$/);
  await phone.waitFor(/^Start with/);
}

export default {
  async "a failed history and its correction"(phone) {
    await openFloor(phone);
    await phone.tapEach(
      "General arrangement",
      "Show list",
      "Open FD-402",
      /Routine door check.*Fail/,
    );
    await phone.waitFor("Recorded by");
    await phone.capture("history");
    await phone.scrollTo("Notes");
    await phone.capture("history answers");
    await phone.tap("Correct history");
    await phone.waitFor("Reason for the correction");
    await phone.capture("correction");
    await phone.tapEach("Back", "Discard", "Back", "Add history");
    await phone.waitFor("Last result");
    await phone.goOffline();
    await phone.tap("Closes fully: Fail");
    await phone.captureAround("Closes fully: Fail", "defect offline");
  },

  async "a round"(phone) {
    await startRound(phone);
    await phone.capture("start a round");
    await phone.tap(/^Start with/);
    await phone.waitFor("Last result");
    await phone.page.getByTestId("media-thumbnail").waitFor();
    await phone.capture("round form");
    await phone.tap("No access");
    await phone.capture("no access");
    await phone.tapEach("Close", "All checks pass", "Take photo");
    await phone.waitFor("1 of 20");
    await phone.capture("ready to submit");
    await phone.tap("Back");
    await phone.capture("save for later");
    await phone.tapEach("Save for later", "Back", "Back", "Back", "Back");
    await phone.capture("carry on");
  },

  async "a photo after its retries have failed"(phone) {
    await openFloor(phone);
    await phone.tapEach("General arrangement", "Show list", "Open FD-403", "Add history");
    await phone.tapEach("All checks pass", "Take photo");
    await phone.waitFor("1 of 20");
    const headers = { "Access-Control-Allow-Origin": "*" };
    await phone.page.route(/X-Amz-Signature/, (route) => route.fulfill({ status: 500, headers }));
    await phone.tap("Submit");
    await phone.waitFor("Failed");
    await phone.capture("pin with a failed upload");
    await phone.tap(/Routine door check.*Tom Whitfield/);
    await phone.scrollTo("Retry");
    await phone.capture("history with a failed upload");
  },

  async "the end of a round"(phone) {
    await openFloor(phone);
    await phone.tap("Start a round");
    await phone.tap("Start with 3 pins");
    await phone.waitFor("No access");
    await phone.goOffline();
    await phone.tapEach("No access", "No answer");
    await phone.waitFor("1 of 3 done");
    await phone.tapEach("More options", "Skip this pin", "No access", "Locked, no key");
    await phone.waitFor("Round finished");
    await phone.capture("round finished");
  },

  async "a form whose template loads slowly"(phone) {
    await openFloor(phone);
    await stallReads(phone, "templates");
    await phone.tapEach("General arrangement", /^FD-407/, "Add history");
    await phone.capture("form loading");
    await phone.goOffline();
    await phone.waitFor("Retry");
    await phone.capture("form not on this phone");
  },

  async "a full survey"(phone) {
    await startRound(phone);
    await phone.tapEach(/^Start with/, "More options");
    await phone.capture("form menu in a round");
    await phone.tap("Use another template");
    await phone.capture("templates");
    await phone.tapEach("Full door survey", "Use: Flat entrance", "Submit and next");
    await phone.capture("errors");
    await phone.type("Head gap", "6");
    await phone.type("Hinge side gap", "1,234");
    await phone.tap("Leaf is undamaged and unaltered: Fail");
    await phone.scrollTo("Hinge side gap");
    await phone.capture("readings");
    await phone.tap("Sign");
    const box = await (await phone.waitFor("Signature box")).boundingBox();
    await phone.page.mouse.move(box.x + 30, box.y + 80);
    await phone.page.mouse.down();
    for (let step = 0; step < 50; step += 1) {
      await phone.page.mouse.move(
        box.x + 40 + step * 4 + 12 * Math.cos(step / 1.5),
        box.y + 65 + (35 - step / 2) * Math.sin(step / 1.5),
      );
    }
    await phone.page.mouse.up();
    await phone.capture("signing");
    await phone.tapEach("Save signature", "Outcome: Pass");
    await phone.scrollTo("Outcome: Remedial");
    await phone.capture("outcome");
  },

  async "a long list of answers"(phone) {
    await openFloor(phone);
    await phone.tapEach("General arrangement", /^FD-402/, "Add history");
    await phone.tapEach("More options", "Use another template", "Door repair record");
    await phone.scrollTo("Main repair");
    await phone.capture("long list of answers");
    await phone.tapEach("No access", "Another reason");
    await phone.capture("another reason for no access");
    await phone.tap("Discard");
    await phone.capture("discarding a draft");
  },

  async "a corrected history"(phone) {
    await openFloor(phone, "Floor 5");
    await phone.tapEach("General arrangement", /^FD-503/, /Routine door check.*Fail/);
    await phone.waitFor("View correction");
    await phone.capture("corrected history");
    await phone.tap("View correction");
    await phone.capture("history that is a correction");
  },

  async "a round with drawings that are not on the phone"(phone) {
    await startRound(phone);
    await phone.tapEach(/^Start with/, "Back", "Back");
    await phone.goOffline();
    await phone.tap("Start a round");
    await phone.waitFor("Some drawings are not on this phone");
    await phone.capture("round with drawings missing");
    await phone.tapEach("Close", "Floor 1", "Start a round");
    await phone.waitFor("Start with 0 pins");
    await phone.capture("round with no pins");
  },

  async "a history whose template loads slowly"(phone) {
    await openFloor(phone);
    await stallReads(phone, "templates");
    await phone.tapEach("General arrangement", /^FD-402/, /Routine door check.*Fail/);
    await phone.capture("history loading");
    await phone.goOffline();
    await phone.waitFor("Not on this phone yet");
    await phone.capture("history offline");
  },

  async "a history whose template fails to load"(phone) {
    await openFloor(phone);
    await failReads(phone, "templates");
    await phone.tapEach("General arrangement", /^FD-402/, /Routine door check.*Fail/);
    await phone.waitFor("Retry");
    await phone.capture("history error");
  },

  async "a template with dates"(phone) {
    await openFloor(phone);
    await phone.tapEach("General arrangement", /^FD-402/, "Add history");
    await phone.tapEach("More options", "Use another template", "Asset verification");
    await phone.tap(/^Installed/);
    await phone.capture("date picker");
    await phone.tap("Done");
    await phone.captureAround(/^Installed/, "date fields");
  },
};

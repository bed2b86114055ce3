import { replaceInResponses } from "../replaceInResponses.js";

// `replaceInResponses` silences listeners, and a list waits 4 s for its own before reading directly.
const DIRECT_READ_DELAY_MS = 4500;

/** Lets the subscription lapse while the company is open. */
async function lapseSubscription(phone) {
  await phone.goOffline();
  await phone.waitFor(/^Offline/);
  await replaceInResponses(phone, '"active"', '"lapsed"');
  await phone.goOnline();
  await phone.waitFor(/^Read-only/);
}

async function signInAndLapse(phone) {
  await phone.signIn("companyAdmin");
  await lapseSubscription(phone);
}

async function captureScreen(phone, controlName, expectedText, name) {
  await phone.tap(controlName);
  await phone.waitFor(expectedText);
  await phone.page.waitForTimeout(DIRECT_READ_DELAY_MS);
  await phone.capture(`${name} read-only`);
}

export default {
  async "a plan and a pin after a lapse"(phone) {
    await signInAndLapse(phone);
    await phone.tapEach("Sites", "Riverside Estate", "Alder House");
    await captureScreen(phone, "Floor 4", "General arrangement", "floor");
    await captureScreen(phone, "General arrangement", /^FD-402/, "viewer");
    await phone.tap("Show list");
    await captureScreen(phone, "Open FD-402", /Routine door check.*Fail/, "pin");
  },

  async "messages and tasks after a lapse"(phone) {
    await signInAndLapse(phone);
    await phone.tap("Messages");
    await captureScreen(phone, /^Riverside Estate/, "Tom Whitfield", "thread");
    await phone.tapEach("Back", "Back");
    await captureScreen(phone, /^Tasks/, /overdue/i, "tasks");
  },

  async "attaching a tag during a lapse"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4");
    await phone.tapEach("General arrangement", /^FD-402/, "Attach tag");
    await lapseSubscription(phone);
    await phone.waitFor("No tag can be attached");
    await phone.capture("attach tag read-only");
  },

  async "settings after a lapse"(phone) {
    await signInAndLapse(phone);
    await phone.tap("Settings");
    await captureScreen(phone, /^Timesheets/, "This week", "timesheets");
    await phone.tap("Back");
    await captureScreen(phone, /^People/, "Sam Okafor", "people");
  },
};

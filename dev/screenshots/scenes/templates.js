import { createPhoneDriver } from "../createPhoneDriver.js";
import { emptyReads } from "../interceptReads.js";
import { captureListStates } from "../captureListStates.js";

async function editTemplate(phone, name) {
  await phone.signIn("companyAdmin");
  await phone.tapEach("Settings", "Templates", name, "Edit template");
}

/** Publishes the template's next version from a second install of the app. */
async function publishOnAnotherPhone({ page }, name) {
  const otherPage = await page.context().browser().newPage();
  await otherPage.goto(page.url());
  const otherPhone = createPhoneDriver(otherPage);
  await editTemplate(otherPhone, name);
  await otherPhone.tapEach("Publish", "Publish now");
  await otherPhone.waitFor(/^Version \d+ published/);
  await otherPage.close();
}

export default {
  async "editing a priced template"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Templates");
    await phone.waitFor("Fire stopping repair record");
    await phone.capture("templates");
    await phone.tap("Fire stopping repair record");
    await phone.capture("template");
    await phone.tap("Edit template");
    await phone.capture("editor");
    await phone.tap("Reorder");
    await phone.scrollTo("Seal depth");
    await phone.capture("editor reordering");
    await phone.tapEach("Done", "Seal depth");
    await phone.type("Lower limit", "50");
    await phone.capture("number field");
    await phone.tapEach("Done", "Pricing");
    await phone.capture("rate links");
    await phone.tap("Intumescent wrap");
    await phone.capture("rate link quantity");
    await phone.tapEach("Cancel", "Publish");
    await phone.capture("publish");
  },

  async "a template from nothing"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Templates", "New template");
    await phone.capture("new template");
    await phone.tapEach("Blank template", "Publish");
    await phone.capture("editor errors");
    await phone.tap("Fields");
    await phone.capture("no fields");
    await phone.tap("Add field");
    await phone.capture("field types");
    await phone.tap("Yes / No");
    await phone.type("Label", "Door is glazed");
    await phone.tapEach("Done", "Add field", "Choice");
    await phone.type("Label", "Type of glass");
    await phone.type("Choices", "Georgian wired\nClear, marked\nUnmarked");
    await phone.tapEach("Always", "Only when", "Yes");
    await phone.capture("conditional field");
  },

  async "the list before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Settings");
    await captureListStates(phone, "Templates", "templates");
  },

  async "a starter, left unpublished"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tapEach("Settings", "Templates");
    await phone.tapEach("New template", "Full door survey");
    await phone.type("Name", "Full door survey for the Harbourside and Eastern Docks framework");
    await phone.capture("editor details");
    await phone.tap("Pricing");
    await phone.capture("no rate links");
    await phone.tap("Preview");
    await phone.capture("preview");
    await phone.tapEach("Back", "Back");
    await phone.waitFor("Unpublished");
    await phone.capture("unpublished template");
  },

  async "a publish conflict"(phone) {
    await editTemplate(phone, "Fire damper drop test");
    await phone.tap("Details");
    await phone.type("Name", "Fire and smoke damper drop test");
    await phone.tap("Publish");
    await publishOnAnotherPhone(phone, "Fire damper drop test");
    await phone.tap("Publish now");
    await phone.waitFor("Publish anyway");
    await phone.capture("publish conflict");
    await phone.tap("Cancel");
    await phone.waitFor(/since you began/);
    await phone.capture("newer version");
    await phone.tap("Discard");
    await phone.capture("discard a draft");
  },

  async "a template before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Templates");
    await phone.type("Search templates", "lift");
    await phone.capture("no matching templates");
    await phone.tap("Clear search");
    await captureListStates(phone, "Full door survey", "template");
  },

  async "archiving a template"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Settings", "Templates", "Full door survey", "More options", "Archive");
    await phone.capture("archive");
    await phone.tap("Archive");
    await phone.waitFor("Restore template");
    await phone.capture("archived template");
    await phone.tap("Restore template");
    await phone.waitFor("Edit template");
  },

  async "when the company has no templates"(phone) {
    await phone.signIn("companyAdmin");
    await emptyReads(phone, "templates");
    await phone.tapEach("Settings", "Templates");
    await phone.waitFor(/^No templates/);
    await phone.capture("no templates");
  },
};

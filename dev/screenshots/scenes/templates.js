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
};

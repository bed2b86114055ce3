export default {
  async "the hierarchy as an admin"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Sites");
    await phone.waitFor("Riverside Estate");
    await phone.capture("sites");
    await phone.tap("Riverside Estate");
    await phone.waitFor("Alder House");
    await phone.capture("site");
    await phone.tap("Alder House");
    await phone.capture("building");
    await phone.tap("Floor 4");
    await phone.capture("floor");
    await phone.tapEach("Back", "Roof");
    await phone.capture("floor without drawings");
    await phone.tapEach("Back", "Add floor");
    await phone.capture("add floor");
  },

  async "a new company"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tap("Sites");
    await phone.waitFor("No sites yet");
    await phone.capture("no sites");
  },

  async "a site that is not on the phone"(phone) {
    await phone.signIn("operative");
    await phone.tap("Sites");
    await phone.waitFor("Riverside Estate");
    await phone.goOffline();
    await phone.tap("Riverside Estate");
    await phone.capture("site offline");
  },
};

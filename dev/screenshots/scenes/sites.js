import { captureListStates } from "../captureListStates.js";
import { replaceInResponses } from "../replaceInResponses.js";

const LONG_SITE_NAME = "Riverside Estate and Navigation Walk Sheltered Housing, Phases 1 to 4";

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

  async "managing a site with a long name"(phone) {
    await replaceInResponses(phone, "Riverside Estate", LONG_SITE_NAME);
    await phone.signIn("companyAdmin");
    await phone.tap("Sites");
    await phone.type("Search sites", "zzz");
    await phone.capture("no matching site");
    await phone.type("Search sites", "river");
    await phone.capture("long site name");
    await phone.tap(`Options for ${LONG_SITE_NAME}`);
    await phone.capture("site menu");
    await phone.tap("Archive site");
    await phone.capture("archive site");
    await phone.tapEach("Cancel", "Add site", "Save");
    await phone.capture("add site without a name");
  },

  async "an expired drawing"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate", "Birch Court", "Floor 2");
    await phone.waitFor("Expired");
    await phone.capture("floor with an expired drawing");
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
    await captureListStates(phone, "Riverside Estate", "site");
  },
};

import { captureListStates } from "../captureListStates.js";
import { emptyReads } from "../interceptReads.js";
import { replaceInResponses } from "../replaceInResponses.js";

const UNARCHIVED_PATTERN = /("archived":\s*\{\s*"booleanValue":\s*)false/g;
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
    await phone.tap("More options");
    await phone.capture("site header menu");
    await phone.tapEach("Close", "Alder House");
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
    await phone.tapEach("Cancel", LONG_SITE_NAME);
    await phone.waitFor("Alder House");
    await phone.capture("site with a long name");
    await phone.tapEach("Options for Alder House", "Edit building");
    await phone.goOffline();
    await phone.type("Name", "Alder Tower");
    await phone.tap("Save");
    await phone.waitFor(/Can't reach/);
    await phone.capture("edit building unreachable");
  },

  async "archived sites"(phone) {
    await replaceInResponses(phone, UNARCHIVED_PATTERN, "$1true");
    await phone.signIn("companyAdmin");
    await phone.tap("Sites");
    await phone.waitFor(/^Show archived/);
    await phone.capture("only archived sites");
    await phone.tap(/^Show archived/);
    await phone.capture("archived sites");
  },

  async "a building without floors"(phone) {
    await emptyReads(phone, "floors");
    await phone.signIn("companyAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House");
    await phone.waitFor("No floors yet");
    await phone.capture("building without floors");
  },

  async "a site without buildings"(phone) {
    await emptyReads(phone, "buildings");
    await phone.signIn("operative");
    await phone.tapEach("Sites", "Riverside Estate");
    await phone.waitFor("No buildings yet");
    await phone.capture("site without buildings");
  },

  async "an operative with no shared pins"(phone) {
    await replaceInResponses(phone, "Navigation Walk, Leeds", "");
    await emptyReads(phone, "pinSummaries");
    await phone.signIn("operative");
    await phone.tap("Sites");
    await phone.waitFor("No pins shared with you");
    await phone.capture("no shared pins");
  },

  async "sites that are not on the phone"(phone) {
    await phone.signIn("companyAdmin");
    await captureListStates(phone, "Sites", "sites");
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

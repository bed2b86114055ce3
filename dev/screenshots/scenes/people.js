import { replaceInResponses } from "../replaceInResponses.js";
import { captureListStates } from "../captureListStates.js";
import { stallReads } from "../interceptReads.js";
import { TEST_LOGINS } from "../../testLogins.js";

async function openSetting(phone, login, ...names) {
  await phone.signIn(login);
  await phone.tapEach("Settings", ...names);
}

const readInvitationCode = ({ page }) => page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();

async function openInvitation(phone, code) {
  await phone.tap("Join with an invitation");
  await phone.type("Invitation code", code);
  await phone.tap("Continue");
  await phone.waitFor("Your account");
}

export default {
  async "people and their access"(phone) {
    await openSetting(phone, "companyAdmin", "People");
    await phone.waitFor("aisha@northgate.example");
    await phone.capture("people");
    await phone.type("Search people", "Zeynep");
    await phone.capture("nobody matches");
    await phone.tap("Clear search");
    await phone.tap("aisha@northgate.example");
    await phone.capture("pending invitation");
    await phone.tapEach("Close", "Megan");
    await phone.capture("edit access");
    await phone.tap("Sites");
    await phone.capture("choose sites");
    await phone.tapEach("Done", "Remove from company");
    await phone.capture("remove");
  },

  async "an invitation, from the admin to the guest"(phone) {
    await openSetting(phone, "companyAdmin", "People", "Invite", "Create invitation");
    await phone.capture("invite with an error");
    await phone.type("E-mail", "j.mercer@riverside-homes.example");
    await phone.tap("Guest");
    await phone.scrollTo("Last day of access");
    await phone.capture("invite a guest");
    await phone.tap("Create invitation");
    const code = await readInvitationCode(phone);
    await phone.capture("invitation code");

    await phone.tapEach("Done", "Back", "Back", "Logout", "Join with an invitation");
    await phone.type("Invitation code", "0000-0000-0000");
    await phone.tap("Continue");
    await phone.waitFor("That code is not right");
    await phone.capture("wrong code");
    await phone.tap("Scan the QR code");
    await phone.capture("scan an invitation");
    await phone.page.evaluate((text) => globalThis.threadmarkDevice.scanBarcode(text), code);
    await phone.waitFor("Create your account");
    await phone.capture("create an account");
  },

  async "joining with an existing account"(phone) {
    await openSetting(phone, "companyAdmin", "People", "Invite");
    await phone.type("E-mail", TEST_LOGINS.emptyAdmin.email);
    await phone.tapEach("Guest", "Create invitation");
    const code = await readInvitationCode(phone);
    await phone.tapEach("Done", "Back", "Back", "Logout");

    await openInvitation(phone, code);
    await phone.capture("join signed out");
    await phone.type("Your password", "incorrect-password");
    await phone.tap("Join");
    await phone.waitFor("Wrong e-mail or password");
    await phone.capture("join wrong password");

    await phone.page.reload();
    await phone.signIn("emptyAdmin", null);
    await phone.waitFor("Harbourside Surveys");
    await openInvitation(phone, code);
    await phone.capture("join signed in");
  },

  async "drawing access"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House");
    await phone.waitFor("Floor 4");
    await phone.tapEach("More options", "Drawing access");
    await phone.waitFor("No access");
    await phone.capture("access to a building");
    await phone.tap("Drawings: Megan");
    await phone.waitFor("Granted by");
    await phone.capture("an operative's drawings");
    await phone.tapEach("Close", "Back", "Floor 4", "More options", "Drawing access");
    await phone.waitFor("Granted by");
    await phone.capture("access to one drawing");
  },

  async "a member before they load"(phone) {
    await openSetting(phone, "companyAdmin", "People");
    await phone.waitFor("Megan");
    await stallReads(phone, "memberships");
    await phone.tap("Megan");
    await phone.capture("member loading");
  },

  async "a member who has left"(phone) {
    await openSetting(phone, "companyAdmin", "People");
    await phone.waitFor("Megan");
    await replaceInResponses(phone, /^.*"megan@northgate.example".*$/gs, "[]");
    await phone.tap("Megan");
    await phone.waitFor("No longer in this company");
    await phone.capture("member gone");
  },

  async "a change of sites while offline"(phone) {
    await openSetting(
      phone,
      "companyAdmin",
      "People",
      "Megan",
      "Sites",
      "Riverside Estate",
      "Done",
    );
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await phone.tap("Save");
    await phone.waitFor(/need a connection/);
    await phone.scrollTo("Remove from company");
    await phone.capture("lost drawings offline");
  },

  async "drawing access before it loads"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House");
    await phone.waitFor("Floor 4");
    await phone.tap("More options");
    await captureListStates(phone, "Drawing access", "drawing access");
  },

  async "a floor with no drawings to grant"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Roof");
    await phone.waitFor(/^No drawings/);
    await phone.tapEach("More options", "Drawing access");
    await phone.waitFor("No drawings here yet");
    await phone.capture("no drawings to grant");
  },

  async "a site with no operatives"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Sites", "Riverside Estate", "Alder House");
    await phone.waitFor("Floor 4");
    await replaceInResponses(phone, /^.*"megan@northgate.example".*$/gs, "[]");
    await phone.tapEach("More options", "Drawing access");
    await phone.waitFor("No operatives on this site");
    await phone.capture("no operatives");
  },

  async credits(phone) {
    await openSetting(phone, "companyAdmin", "Credits");
    await phone.waitFor("Drawing expired");
    await phone.capture("credits");
    await phone.tap("Extend");
    await phone.capture("extend");
  },

  async "a new company's credits"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tapEach("Settings", "Credits");
    await phone.waitFor("Company balance");
    await phone.capture("credits of a new company");
  },

  async "an expired drawing"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach(
      "Sites",
      "Riverside Estate",
      "Birch Court",
      "Floor 2",
      "General arrangement",
    );
    await phone.waitFor("Drawing expired");
    await phone.capture("expired drawing");
  },

  async profile(phone) {
    await openSetting(phone, "operative", "Profile");
    await phone.capture("profile");
    await phone.tap("Change name");
    await phone.capture("change name");
    await phone.tapEach("Cancel", "Change password", "Save");
    await phone.capture("change password");
    await phone.tapEach("Cancel", "Delete account");
    await phone.capture("delete account");
  },

  async "the list of people before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Settings");
    await captureListStates(phone, "People", "people");
  },

  async "the balance before it loads"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Settings");
    await captureListStates(phone, "Credits", "credits");
  },

  async "a site admin's view of people"(phone) {
    await openSetting(phone, "siteAdmin", "People");
    await phone.waitFor("Company admins");
    await phone.capture("people read-only");
  },

  async "no credits"(phone) {
    await phone.signIn("consultant", "Pennine Housing Trust");
    await phone.tapEach("Settings", "Credits");
    await phone.waitFor("0 credits");
    await phone.capture("no credits");
  },

  async "when the last credit has gone"(phone) {
    await replaceInResponses(phone, /("credits":\s*{\s*"integerValue":\s*)"\d+"/g, '$1"0"');
    await openSetting(phone, "companyAdmin", "Credits");
    await phone.waitFor("0 credits");
    await phone.tap("Extend");
    await phone.waitFor("No credits left");
    await phone.capture("no credits left");
  },

  async "when an admin is demoted"(phone) {
    await openSetting(phone, "companyAdmin", "People");
    await phone.waitFor("Company admins");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await replaceInResponses(phone, '"company_admin"', '"operative"');
    await phone.goOnline();
    await phone.waitFor("Your access has changed");
    await phone.capture("access changed");
  },
};

import { emptyReads, stallReads } from "../interceptReads.js";
import { captureListStates } from "../captureListStates.js";
import { replaceInResponses } from "../replaceInResponses.js";

const FORMAT_VERSION_PATTERN = /("format_version":\s*\{\s*"integerValue":\s*)"1"/g;
const LONG_COMPANY_NAME = "Northgate Fire, Security and Building Compliance Services Limited";

export default {
  async "signing in"(phone) {
    await phone.waitFor("Forgot your password?");
    await phone.capture("sign in");
    await phone.tap("Sign in");
    await phone.capture("sign in with empty fields");
    await phone.type("E-mail", "sam@northgate.example");
    await phone.type("Password", "not-the-password");
    await phone.tap("Sign in");
    await phone.waitFor("Wrong e-mail or password");
    await phone.capture("wrong password");
    await phone.goOffline();
    await phone.tap("Sign in");
    await phone.waitFor(/Can't reach/);
    await phone.capture("sign in unreachable");
    await phone.tapEach("Forgot your password?", "Send reset link");
    await phone.capture("reset password unreachable");
    await phone.goOnline();
    await phone.tapEach("Back", "Forgot your password?");
    await phone.capture("reset password");
    await phone.tap("Send reset link");
    await phone.waitFor("Check your inbox");
    await phone.capture("reset link sent");
  },

  async "choosing a company"(phone) {
    await phone.signIn("consultant", null);
    await phone.waitFor("Choose a company");
    await phone.capture("company picker");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await phone.capture("company picker offline");
  },

  async "a slow sign-in"(phone) {
    await stallReads(phone, "memberships");
    await phone.signIn("operative", null);
    await phone.capture("signing in");
  },

  async "choosing when a company with a long name has lapsed"(phone) {
    await replaceInResponses(phone, /^.*Northgate Fire Services.*$/gs, (body) =>
      body.replace('"active"', '"lapsed"').replace("Northgate Fire Services", LONG_COMPANY_NAME),
    );
    await phone.signIn("consultant", null);
    await phone.waitFor("Choose a company");
    await phone.capture("company picker with a lapsed company");
  },

  async "losing access to the open company"(phone) {
    await phone.signIn("operative");
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await emptyReads(phone, "memberships");
    await phone.goOnline();
    await phone.waitFor("No companies yet");
    await phone.capture("access ended");
  },

  async "a lapsed company"(phone) {
    await phone.signIn("lapsedAdmin", null);
    await phone.waitFor("Subscription required");
    await phone.capture("subscription required");
  },

  async "a company in a newer format"(phone) {
    await replaceInResponses(phone, FORMAT_VERSION_PATTERN, '$1"2"');
    await phone.signIn("operative", null);
    await phone.waitFor("Update Threadmark");
    await phone.capture("update required");
  },

  async "home and settings"(phone) {
    await phone.signIn("companyAdmin");
    await phone.waitFor("Open defects");
    await phone.capture("home");
    await phone.goOffline();
    await phone.capture("home offline");
    await phone.tap("Logout");
    await phone.capture("logout offline");
    await phone.tapEach("Stay", "Settings");
    await phone.capture("settings");
    await phone.scrollTo(/^Threadmark \d/);
    await phone.capture("settings scrolled");
    await phone.tap("Sync queue");
    await phone.capture("empty sync queue");
  },

  async "home before it has loaded"(phone) {
    await phone.signIn("operative", null);
    await captureListStates(phone, "Northgate Fire Services", "first home");
  },

  async "home in a new company"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.waitFor("Hello, Grace");
    await phone.capture("home without pins");
  },

  async "home with a long name after a lapse"(phone) {
    await replaceInResponses(phone, "Northgate Fire Services", LONG_COMPANY_NAME);
    await phone.signIn("guest", LONG_COMPANY_NAME);
    await phone.waitFor("Open defects");
    await phone.capture("home with a long name");
    await replaceInResponses(phone, '"active"', '"lapsed"');
    await phone.goOffline();
    await phone.waitFor(/^Offline/);
    await phone.goOnline();
    await phone.waitFor(/^Read-only/);
    await phone.capture("home read-only");
    await phone.tap("Settings");
    await phone.capture("guest settings read-only");
    await phone.tapEach("Back", /^Sites/);
    await phone.waitFor("Riverside Estate");
    await phone.capture("guest sites read-only");
  },

  async "when the user has no company"(phone) {
    await emptyReads(phone, "memberships");
    await phone.signIn("operative", null);
    await phone.waitFor("No companies yet");
    await phone.capture("no companies");
  },

  async "when the stored session is unreadable"(phone) {
    await phone.page.evaluate(() => localStorage.setItem("v1/session", "{"));
    await phone.page.reload();
    await phone.waitFor("Threadmark could not start");
    await phone.capture("start failed");
  },
};

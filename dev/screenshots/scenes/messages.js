import { captureListStates } from "../captureListStates.js";
import { SERVER_ERROR_RESPONSE } from "../interceptReads.js";

const COMMAND_URL_PATTERN = /executeCommand/;

export default {
  async "a thread"(phone) {
    await phone.signIn("operative");
    await phone.tap("Messages");
    await phone.waitFor("FD-402");
    await phone.capture("threads");
    await phone.type("Search threads", "zzz");
    await phone.capture("no matching thread");
    await phone.type("Search threads", "");
    await phone.tap("New message");
    await phone.capture("choose a site");
    await phone.tapEach("Close", "FD-402");
    await phone.waitFor("Open photo");
    await phone.capture("thread");
    await phone.tap("Open photo");
    await phone.capture("message photo");
    await phone.tap("Close");
    await phone.goOffline();
    await phone.type("Message", "Closer fitted. It latches from 15 degrees now.");
    await phone.tap("Send");
    await phone.capture("thread offline");
    await phone.tapEach("Back", "Back", "View");
    await phone.capture("sync queue");
    await phone.goOnline();
    await phone.waitFor("Everything is synced");
  },

  async "a first message with a photo"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tapEach("Messages", "New message", "Larchfield Care Home");
    await phone.waitFor("No messages yet");
    await phone.tapEach("Add a photo", "Take photo", "Keep");
    await phone.waitFor("Remove photo");
    await phone.capture("first message");
  },

  async "a thread that is not on the phone"(phone) {
    await phone.signIn("operative");
    await phone.tap("Messages");
    await phone.waitFor("FD-402");
    await captureListStates(phone, "Moorfield Primary School", "unread thread");
  },

  async "threads that are not on the phone"(phone) {
    await phone.signIn("operative");
    await captureListStates(phone, "Messages", "threads");
  },

  async "choosing a site when they are not on the phone"(phone) {
    await phone.signIn("companyAdmin");
    await phone.tap("Messages");
    await phone.waitFor("FD-402");
    await captureListStates(phone, "New message", "choose a site");
  },

  async "no messages"(phone) {
    await phone.signIn("emptyAdmin", "Harbourside Surveys");
    await phone.tap("Messages");
    await phone.waitFor("No messages yet");
    await phone.capture("no messages");
  },

  async tenders(phone) {
    await phone.signIn("guest");
    await phone.capture("home as a guest");
    await phone.tap("Tenders");
    await phone.waitFor("Search tenders");
    await phone.capture("tenders");
    await phone.tap("Fire door inspections");
    await phone.capture("tender");
    await phone.tap("Back");
    await phone.type("Search tenders", "zzz");
    await phone.capture("no matching tender");
  },

  async "tenders that are not on the phone"(phone) {
    await phone.signIn("guest");
    await phone.goOffline();
    await phone.tap("Tenders");
    await phone.waitFor("Not on this phone yet");
    await phone.capture("tenders offline");
  },

  async "tenders that fail to load"(phone) {
    let failCommands;
    const failure = new Promise((resolve) => (failCommands = resolve));
    await phone.signIn("guest");
    await phone.page.route(COMMAND_URL_PATTERN, async (route) => {
      await failure;
      await route.fulfill(SERVER_ERROR_RESPONSE);
    });
    await phone.tap("Tenders");
    await phone.capture("tenders loading");
    failCommands();
    await phone.waitFor("Retry");
    await phone.capture("tenders error");
  },

  async "a screen that fails to render"(phone) {
    const headers = { "Access-Control-Allow-Origin": "*" };
    const tender = { id: "1", closes_at: "2999-01-01", region: "Wales", title: {} };
    await phone.signIn("guest");
    await phone.page.route(COMMAND_URL_PATTERN, (route) =>
      route.fulfill({ headers, json: { result: { tenders: [tender] } } }),
    );
    await phone.tap("Tenders");
    await phone.waitFor("Restart");
    await phone.capture("error boundary");
  },
};

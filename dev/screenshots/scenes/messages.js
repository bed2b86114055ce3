export default {
  async "a thread"(phone) {
    await phone.signIn("operative");
    await phone.tap("Messages");
    await phone.waitFor("FD-402");
    await phone.capture("threads");
    await phone.tap("FD-402");
    await phone.waitFor("Open photo");
    await phone.capture("thread");
    await phone.goOffline();
    await phone.type("Message", "Closer fitted. It latches from 15 degrees now.");
    await phone.tap("Send");
    await phone.capture("thread offline");
    await phone.tapEach("Back", "Back", "View");
    await phone.capture("sync queue");
    await phone.goOnline();
    await phone.waitFor("Everything is synced");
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
  },
};

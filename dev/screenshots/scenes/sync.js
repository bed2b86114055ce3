async function recordPass(phone, assetRef) {
  await phone.tapEach(`Open ${assetRef}`, "Add history", "All checks pass", "Take photo");
  await phone.waitFor("1 of 20");
}

/** Sends a message that is refused, and a second that waits for it. */
async function sendRefusedMessage(phone) {
  const commitPattern = /documents:commit/;
  const headers = { "Access-Control-Allow-Origin": "*" };
  const json = { error: { code: 403, status: "PERMISSION_DENIED", message: "Refused" } };
  await phone.tapEach("Messages", /^Riverside Estate/);
  await phone.page.route(commitPattern, (route) => route.fulfill({ status: 403, headers, json }));
  await phone.type("Message", "The riser cupboard on floor 4 is locked.");
  await phone.tap("Send");
  await phone.waitFor("Not sent");
  await phone.page.unroute(commitPattern);
  await phone.type("Message", "Who holds the key?");
  await phone.tap("Send");
  await phone.capture("thread with a refused message");
  await phone.tapEach("Back", "Back");
}

export default {
  async "a sync queue with every kind of item"(phone) {
    await phone.signIn("operative");
    await sendRefusedMessage(phone);
    await phone.tapEach("Sites", "Riverside Estate", "Alder House", "Floor 4");
    await phone.tapEach("General arrangement", "Show list");
    await recordPass(phone, "FD-401");
    await phone.tapEach("Save for later", "Back");
    await recordPass(phone, "FD-403");
    await phone.goOffline();
    await phone.tap("Submit");
    await phone.waitFor(/submitted: /);
    await phone.tapEach("Back", "Back", "Back", "Back", "Back", "Back", "Back");
    await phone.capture("home with unsent work");
    await phone.tap("View");
    await phone.capture("sync queue");
    await phone.scrollTo("Draft for FD-401");
    await phone.capture("sync queue drafts");
    await phone.tap("Discard");
    await phone.capture("discard an item");
    await phone.tapEach("Cancel", "History for FD-403");
    await phone.capture("queue item menu");
    await phone.tap("Close");
    await phone.page.route(/X-Amz-Signature/, () => {});
    await phone.goOnline();
    await phone.scrollTo("Photo for FD-403");
    await phone.capture("sync queue sending");
  },
};

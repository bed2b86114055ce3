import { captureListStates } from "../captureListStates.js";

async function openTimesheets(phone, loginKey) {
  await phone.signIn(loginKey);
  await phone.tapEach("Settings", "Timesheets");
  await phone.waitFor("Weekly total");
}

export default {
  async "an operative's hours"(phone) {
    await openTimesheets(phone, "operative");
    await phone.capture("week");
    await phone.tap("Previous week");
    await phone.capture("approved week");
    await phone.tapEach("Add hours", "Save hours");
    await phone.capture("add hours");
  },

  async "a shift while offline"(phone) {
    await openTimesheets(phone, "newOperative");
    await phone.goOffline();
    await phone.tap("Clock in");
    await phone.capture("choose a site");
    await phone.tapEach("Riverside Estate", "Start break");
    await phone.capture("on a break");
    await phone.tap("Clock out");
    await phone.capture("clock out");
  },

  async "a forgotten clock-out"(phone) {
    await openTimesheets(phone, "secondOperative");
    await phone.capture("forgotten clock out");
    await phone.tap("Enter finish time");
    await phone.capture("edit hours");
    await phone.tap("Remove");
    await phone.capture("remove hours");
  },

  async "an admin on shift"(phone) {
    await openTimesheets(phone, "siteAdmin");
    await phone.tap("Clock in");
    await phone.waitFor("Riverside Estate");
    await phone.goOffline();
    await phone.tap("Riverside Estate");
    await phone.waitFor("Start break");
    await phone.capture("clocked in");
  },

  async "an admin's approval"(phone) {
    await openTimesheets(phone, "companyAdmin");
    await phone.tap("Team hours");
    await phone.capture("team hours this week");
    await phone.tapEach("Previous week", "Megan Price");
    await phone.capture("team hours");
    await phone.tap("Approve the week");
    await phone.capture("approve");
  },

  async "team hours before they load"(phone) {
    await openTimesheets(phone, "companyAdmin");
    await captureListStates(phone, "Team hours", "team hours");
  },

  async "the week before it loads"(phone) {
    await phone.signIn("operative");
    await phone.tap("Settings");
    await captureListStates(phone, "Timesheets", "week");
  },
};

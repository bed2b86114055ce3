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
  },

  async "an admin's approval"(phone) {
    await openTimesheets(phone, "companyAdmin");
    await phone.tapEach("Team hours", "Previous week", "Megan Price");
    await phone.capture("team hours");
  },
};

import { captureListStates } from "../captureListStates.js";

export default {
  async "an operative's tasks"(phone) {
    await phone.signIn("operative");
    await phone.tap("Tasks");
    await phone.waitFor(/pins overdue/);
    await phone.capture("tasks");
    await phone.tap(/pins overdue/);
    await phone.waitFor("FD-404");
    await phone.capture("pins due");
    await phone.tapEach("Back", "Refit the closer on Flat 14's door");
    await phone.waitFor("FD-402");
    await phone.capture("task");
    await phone.tapEach("Back", "Done");
    await phone.waitFor("Recently done");
    await phone.goOffline();
    await phone.tapEach("Mine", /^Mark done: Reseal/);
    await phone.tap("Done");
    await phone.capture("done offline");
  },

  async "an admin assigns a task"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tapEach("Tasks", "Team");
    await phone.capture("team tasks");
    await phone.tapEach("Add task", "Save task");
    await phone.capture("task form");
    await phone.tap("Assign to");
    await phone.waitFor("Company admin");
    await phone.capture("assignees");
  },

  async "no tasks"(phone) {
    await phone.signIn("newOperative");
    await phone.tap("Tasks");
    await phone.waitFor("Nothing due");
    await phone.capture("no tasks");
  },

  async "notification settings"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Settings", "Notifications");
    await phone.capture("notifications");
  },

  async "the team's list before it loads"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tap("Tasks");
    await captureListStates(phone, "Team", "team tasks");
  },
};

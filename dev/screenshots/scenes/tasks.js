import { captureListStates } from "../captureListStates.js";
import { replaceInResponses } from "../replaceInResponses.js";

export default {
  async "an operative's tasks"(phone) {
    await phone.signIn("operative");
    await phone.tap("Tasks");
    await phone.waitFor(/pins overdue/);
    await phone.waitFor("Refit the closer on Flat 14's door");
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
    await phone.tap("Replace the closer on the Stair 1 door");
    await phone.waitFor("Reopen");
    await phone.capture("done task");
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
    await phone.tapEach("Close", "Site");
    await phone.waitFor("Moorfield Primary School");
    await phone.capture("task site");
  },

  async "a guest's tasks"(phone) {
    await phone.signIn("guest");
    await phone.tap("Tasks");
    await phone.waitFor(/pins overdue/);
    await phone.capture("guest tasks");
  },

  async "a guest with nothing due"(phone) {
    await replaceInResponses(
      phone,
      /"counts":\s*{\s*"mapValue"/g,
      '"counts": { "mapValue": {} }, "former_field": { "mapValue"',
    );
    await phone.signIn("guest");
    await phone.tap("Tasks");
    await phone.waitFor("Nothing due");
    await phone.capture("guest nothing due");
  },

  async "a task that has gone"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Settings", "Notifications");
    await phone.waitFor("Replace the closer on the Stair 1 door");
    await replaceInResponses(phone, /"assignee_id"|"created_by"/g, '"former_field"');
    await phone.tap("Replace the closer on the Stair 1 door");
    await phone.capture("task loading");
    await phone.waitFor("This task is no longer on your list");
    await phone.capture("task gone");
  },

  async "pins due before they load"(phone) {
    await phone.signIn("operative");
    await phone.tap("Tasks");
    await phone.waitFor(/pins overdue/);
    await captureListStates(phone, /pins overdue/, "pins due");
  },

  async "no tasks"(phone) {
    await phone.signIn("newOperative");
    await phone.tap("Tasks");
    await phone.waitFor("Nothing due");
    await phone.capture("no tasks");
    await phone.tap("Done");
    await phone.waitFor("Nothing done yet");
    await phone.capture("nothing done");
  },

  async "notification settings"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Settings", "Notifications");
    await phone.capture("notifications");
  },

  async "notifications allowed, with no reminders"(phone) {
    await phone.signIn("newOperative");
    await phone.tapEach("Settings", "Notifications", "Allow notifications");
    await phone.waitFor("No reminders yet");
    await phone.capture("notifications allowed");
  },

  async "a task added offline"(phone) {
    await phone.signIn("siteAdmin");
    await phone.goOffline();
    await phone.tapEach("Tasks", "Add task", "Assign to");
    await phone.waitFor(/^Connect to choose/);
    await phone.capture("assignees offline");
  },

  async "the team's list before it loads"(phone) {
    await phone.signIn("siteAdmin");
    await phone.tap("Tasks");
    await captureListStates(phone, "Team", "team tasks");
  },
};

export default {
  async "a week of hours"(phone) {
    await phone.signIn("operative");
    await phone.tapEach("Settings", "Timesheets");
    await phone.capture("week");
  },
};

export default {
  async "signing in"(phone) {
    await phone.waitFor("Forgot your password?");
    await phone.capture("sign in");
    await phone.type("E-mail", "sam@northgate.example");
    await phone.type("Password", "not-the-password");
    await phone.tap("Sign in");
    await phone.waitFor("Wrong e-mail or password");
    await phone.capture("wrong password");
    await phone.tap("Forgot your password?");
    await phone.capture("reset password");
  },

  async "choosing a company"(phone) {
    await phone.signIn("consultant", null);
    await phone.waitFor("Choose a company");
    await phone.capture("company picker");
  },

  async "a lapsed company"(phone) {
    await phone.signIn("lapsedAdmin", null);
    await phone.waitFor("Subscription required");
    await phone.capture("subscription required");
  },

  async "home and settings"(phone) {
    await phone.signIn("companyAdmin");
    await phone.capture("home");
    await phone.goOffline();
    await phone.capture("home offline");
    await phone.tap("Settings");
    await phone.capture("settings");
    await phone.tap("Sync queue");
    await phone.capture("empty sync queue");
  },
};

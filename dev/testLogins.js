export const TEST_LOGIN_PASSWORD = "threadmark-dev";

function buildLogin(display_name, domain, description) {
  const nameParts = display_name.toLowerCase().split(" ");
  const email = `${nameParts[0]}@${domain}.example`;
  return { user_id: nameParts.join("-"), email, display_name, description };
}

/** The seeded users. They exist only in the emulators. */
export const TEST_LOGINS = {
  companyAdmin: buildLogin("Priya Shah", "northgate", "Company admin"),
  siteAdmin: buildLogin("Tom Whitfield", "northgate", "Site admin"),
  operative: buildLogin("Sam Okafor", "northgate", "Operative"),
  secondOperative: buildLogin("Megan Price", "northgate", "Operative"),
  newOperative: buildLogin("Callum Reid", "northgate", "Operative with no drawings yet"),
  guest: buildLogin("Helen Marsh", "riverside-homes", "Guest"),
  consultant: buildLogin("Daniel Adeyemi", "adeyemi-fire", "Member of two companies"),
  emptyAdmin: buildLogin("Grace Lindqvist", "harbourside", "Admin of an empty company"),
  lapsedAdmin: buildLogin("Owen Bevan", "castlegate", "Admin of a lapsed company"),
};

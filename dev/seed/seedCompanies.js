import {
  DEFAULT_TIME_ZONE,
  getMembershipId,
  SERVER_FORMAT_VERSION,
  STARTER_TEMPLATES,
} from "@threadmark/domain";
import { changeCredits } from "@threadmark/functions/src/credits/changeCredits.js";
import { runTransaction } from "@threadmark/functions/src/platform/documentStore.js";
import { getAdminAuth } from "@threadmark/functions/src/platform/firebaseAdmin.js";
import { kebabCase, mapValues, omit } from "es-toolkit";
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from "../testLogins.js";
import { COMPANIES, MEMBERS, SITES } from "./seedData.js";

export const SETUP_DAY_OFFSET = -450;

function buildCompany(definition) {
  const id = kebabCase(definition.name);
  return {
    id,
    company_id: id,
    format_version: SERVER_FORMAT_VERSION,
    subscription_status: "active",
    time_zone: DEFAULT_TIME_ZONE,
    extended_timesheets: false,
    ...omit(definition, ["credits"]),
  };
}

function buildMembership(company, { user_id, display_name, email }, { role, sites }) {
  return {
    id: getMembershipId(company.id, user_id),
    company_id: company.id,
    user_id,
    display_name,
    email,
    role,
    permissions: {
      site_ids: sites.map((siteKey) => kebabCase(SITES[siteKey].name)),
      can_view_docs: true,
      can_edit_pins: role !== "guest",
    },
    drawing_ids: [],
    access_ends_at: null,
  };
}

export function getCompanyAdmin(seed, companyId) {
  return Object.values(seed.members).find(
    (member) => member.company_id === companyId && member.role === "company_admin",
  );
}

function buildTemplates(seed, company) {
  return STARTER_TEMPLATES.map((starter) => {
    const id = `${company.id}-${kebabCase(starter.name)}`;
    return {
      ...starter,
      id,
      company_id: company.id,
      template_family_id: id,
      version: 1,
      is_current: true,
      archived: false,
      published_by_name: getCompanyAdmin(seed, company.id).display_name,
      published_at: seed.getInstant(SETUP_DAY_OFFSET),
    };
  });
}

async function createUser(seed, { user_id, email, display_name }) {
  await getAdminAuth().createUser({ uid: user_id, email, password: TEST_LOGIN_PASSWORD });
  await seed.writeDocument("users", { id: user_id, email, display_name, preferences: {} });
}

async function createBalance(seed, company, credits) {
  await seed.writeDocument("companyCredits", {
    id: company.id,
    company_id: company.id,
    credits: 0,
  });
  if (credits === 0) return;
  const context = {
    company,
    actor: { id: "operator", name: "Threadmark" },
    now: seed.getInstant(-60),
  };
  await runTransaction((store) =>
    changeCredits({ ...context, store }, { delta: credits, reason: "purchase" }),
  );
}

/** Adds `companies`, `members` and `templates` to `seed`. */
export async function seedCompanies(seed) {
  seed.companies = mapValues(COMPANIES, buildCompany);
  seed.members = mapValues(MEMBERS, (member, key) =>
    buildMembership(seed.companies[member.company], TEST_LOGINS[member.login ?? key], member),
  );
  seed.templates = Object.values(seed.companies).flatMap((company) =>
    buildTemplates(seed, company),
  );
  await Promise.all([
    ...Object.values(TEST_LOGINS).map((login) => createUser(seed, login)),
    seed.writeDocuments("companies", Object.values(seed.companies)),
    ...Object.entries(seed.companies).map(([key, company]) =>
      createBalance(seed, company, COMPANIES[key].credits),
    ),
    seed.writeDocuments("memberships", Object.values(seed.members)),
    seed.writeDocuments("templates", seed.templates),
  ]);
}

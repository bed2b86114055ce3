import {
  AppError,
  buildMemberAccess,
  getCalendarDate,
  idSchema,
  memberEmailSchema,
  nameSchema,
  parseInput,
  SERVER_FORMAT_VERSION,
  STARTER_TEMPLATES,
  templateSchema,
} from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { changeCredits } from "../credits/changeCredits.js";
import { issueInvitation } from "../people/invitationRecords.js";
import { documentReader, runTransaction } from "../platform/documentStore.js";

const OPERATOR = { id: "operator", name: "Threadmark" };
const ADMIN_ACCESS = buildMemberAccess({ role: "company_admin", last_access_date: null });
const MAX_CREDIT_COUNT = 100_000;

const companySchema = z.object({
  name: nameSchema,
  admin_email: memberEmailSchema,
  time_zone: z.string(),
});
const creditCountSchema = z.object({ count: z.int().min(1).max(MAX_CREDIT_COUNT) });

function createContext(store, company) {
  return { store, company, actor: OPERATOR, now: new Date().toISOString() };
}

function runInCompany(companyId, work) {
  return runTransaction(async (store) => {
    const company = await store.get("companies", parseInput(idSchema, companyId));
    if (!company) throw new AppError("not_found", `No company has the id "${companyId}"`);
    return work(createContext(store, company));
  });
}

function createStarterTemplates({ store, company, actor, now }) {
  for (const starter of STARTER_TEMPLATES) {
    const id = store.createId();
    store.create("templates", id, {
      ...templateSchema.parse(starter),
      company_id: company.id,
      template_family_id: id,
      version: 1,
      is_current: true,
      archived: false,
      published_by_name: actor.name,
      published_at: now,
    });
  }
}

/** Creates an active company with no credits, and returns it with its first admin's invitation. */
export async function createCompany(input) {
  const { name, admin_email, time_zone } = parseInput(companySchema, input);
  // Throws for an unknown time zone.
  getCalendarDate(new Date().toISOString(), time_zone);

  return runTransaction(async (store) => {
    const id = store.createId();
    const settings = { name, time_zone, subscription_status: "active", extended_timesheets: false };
    const company = { id, company_id: id, format_version: SERVER_FORMAT_VERSION, ...settings };
    const context = createContext(store, company);
    store.create("companies", id, company);
    store.create("companyCredits", id, { company_id: id, credits: 0 });
    createStarterTemplates(context);
    writeAuditEvent(context, {
      action: "company.created",
      collection: "companies",
      document: company,
      label: name,
      after: settings,
    });
    return { company, invitation: await issueInvitation(context, admin_email, ADMIN_ACCESS) };
  });
}

export function inviteCompanyAdmin(companyId, email) {
  return runInCompany(companyId, (context) =>
    issueInvitation(context, parseInput(memberEmailSchema, email), ADMIN_ACCESS),
  );
}

/** Applies `changes` to the company's paid settings, and returns the company. */
export function updateCompany(companyId, changes) {
  return runInCompany(companyId, (context) => {
    const { company } = context;
    updateAuditedDocument(context, {
      action: "company.updated",
      collection: "companies",
      document: company,
      label: company.name,
      changes,
    });
    return { ...company, ...changes };
  });
}

/** Returns `{ company, credits }` with the new balance. */
export function addCredits(companyId, count) {
  return runInCompany(companyId, async (context) => {
    parseInput(creditCountSchema, { count });
    const { company } = context;
    const credits = await changeCredits(context, { delta: count, reason: "purchase" });
    writeAuditEvent(context, {
      action: "credits.added",
      collection: "companyCredits",
      document: company,
      label: company.name,
      before: { credits: credits - count },
      after: { credits },
    });
    return { company, credits };
  });
}

export async function listCompanies() {
  const [companies, balances] = await Promise.all([
    documentReader.list("companies", {}),
    documentReader.list("companyCredits", {}),
  ]);
  const creditsById = new Map(balances.map(({ id, credits }) => [id, credits]));
  return companies.map((company) => ({ ...company, credits: creditsById.get(company.id) }));
}

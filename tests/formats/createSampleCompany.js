// Run by recordSample.jsx, whose Jest preset cannot load the Admin SDK. Prints the ids as JSON.
import { createApi } from "@threadmark/api";
import { getApiSettings } from "@threadmark/dev/getApiSettings.js";
import { getTestPorts } from "@threadmark/dev/runner/backendSettings.js";
import { DOCUMENT_CATEGORIES, getMembershipId } from "@threadmark/domain";
import * as operator from "@threadmark/functions/src/operator/operatorActions.js";
import { deliverDueReminders } from "@threadmark/functions/src/tasks/deliverDueReminders.js";
import { createItemSender } from "@threadmark/mobile/src/sync/queue/createItemSender.js";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../support/documentBuilders.js";
import * as emulator from "../support/emulatorClient.js";
import { BATT_RATE } from "../support/rateFixtures.js";
import { runCommandAs } from "../support/runCommandAs.js";
import { waitUntil } from "../support/waitUntil.js";
import { buildSampleItems } from "./buildSampleItems.js";

const TEMPLATE_NAME = "Routine door check";
// So that the sample's plan takes new histories on any date on which the test runs.
const DRAWING_LIFETIME_DAYS = 36_500;

const createEmail = (name) => `${name}-${randomUUID().slice(0, 8)}@threadmark.example`;

async function joinCompany({ code }, email, display_name) {
  const user_id = randomUUID();
  await emulator.createAuthUser({ id: user_id, email });
  const { company_id } = await runCommandAs({ user_id, email }, "acceptInvitation", {
    code,
    display_name,
  });
  return emulator.readDocument("memberships", getMembershipId(company_id, user_id));
}

async function createCompanyAdmin() {
  const admin_email = createEmail("priya");
  const { company, invitation } = await operator.createCompany({
    name: "Northgate Fire Services",
    admin_email,
    time_zone: "Europe/London",
  });
  await operator.addCredits(company.id, 2);
  await operator.updateCompany(company.id, { extended_timesheets: true });
  return joinCompany(invitation, admin_email, "Priya Shah");
}

/** Deletes the other starter templates, which would be most of the sample. */
async function keepOneTemplate({ company_id }) {
  const templates = await emulator.listDocuments("templates", { company_id });
  for (const { id, name } of templates) {
    if (name !== TEMPLATE_NAME) await emulator.deleteDocument("templates", id);
  }
  return templates.find(({ name }) => name === TEMPLATE_NAME);
}

/** A second version that needs no photo, so that a history can be built without a camera. */
async function publishWithoutPhotoField(runAsAdmin, template) {
  const { template_family_id, version, fields } = template;
  await runAsAdmin("publishTemplate", {
    template_family_id,
    expected_version: version,
    template: { ...template, fields: fields.filter(({ type }) => type !== "photo") },
  });
  return (await emulator.listDocuments("templates", { template_family_id, is_current: true }))[0];
}

async function createDrawing(runAsAdmin) {
  const site = await runAsAdmin("createSite", { name: "Riverside Estate", address: "Leeds" });
  const building = await runAsAdmin("createBuilding", { site_id: site.id, name: "Alder House" });
  const floor = await runAsAdmin("createFloor", {
    building_id: building.id,
    name: "Floor 4",
    level: 4,
  });
  const { id } = await runAsAdmin("createDrawing", {
    drawing_id: randomUUID(),
    floor_id: floor.id,
    name: "General arrangement",
    plan: {
      file_id: "1",
      plan_extension: "png",
      original_extension: "pdf",
      width_px: 1200,
      height_px: 800,
      size_bytes: 20_000,
    },
  });
  const expires_at = getInstantInDays(DRAWING_LIFETIME_DAYS);
  await emulator.writeDocument("drawings", { id, expires_at });
  return emulator.readDocument("drawings", id);
}

async function addOperative(runAsAdmin, { site_id }) {
  const email = createEmail("sam");
  const invitation = await runAsAdmin("createInvitation", {
    email,
    role: "operative",
    site_ids: [site_id],
    can_view_docs: true,
    can_edit_pins: true,
    last_access_date: null,
  });
  const operative = await joinCompany(invitation, email, "Sam Okafor");
  await runAsAdmin("grantDrawingAccess", { user_id: operative.user_id, site_id });
  return operative;
}

async function sendItems(member, items) {
  const api = createApi({ settings: getApiSettings(getTestPorts()), appName: member.user_id });
  await api.signIn(member.email, emulator.TEST_PASSWORD);
  const sender = createItemSender({
    api,
    owner: { userId: member.user_id, companyId: member.company_id },
    getNow: () => getInstantInDays(0),
  });
  for (const item of items) await sender.send(item, {});
  await api.close();
}

const admin = await createCompanyAdmin();
const runAsAdmin = (name, input) => runCommandAs(admin, name, input);
const template = await publishWithoutPhotoField(runAsAdmin, await keepOneTemplate(admin));
const drawing = await createDrawing(runAsAdmin);
const operative = await addOperative(runAsAdmin, drawing);
await runAsAdmin("addRate", BATT_RATE);
await runAsAdmin("createDocument", {
  document_id: randomUUID(),
  title: "Method statement",
  category: DOCUMENT_CATEGORIES[0],
  site_id: null,
  expiry_date: null,
  file: { file_id: "1", extension: "pdf", size_bytes: 20_000 },
});

const [rate] = await emulator.listDocuments("rates", { company_id: admin.company_id });
const context = { drawing, template, rate };
const work = { ...context, assetRef: "FD-401", dayOffset: -2 };
const items = buildSampleItems({ ...work, member: operative });
const { message } = buildSampleItems({ ...work, member: admin });
await sendItems(operative, Object.values(items));
await sendItems(admin, [message]);
await waitUntil(async () => (await emulator.readDocument("tasks", items.task.id)).assignee_name);
await deliverDueReminders(getInstantInDays(0));
await runAsAdmin("approveTimesheets", { timesheet_ids: [items.timesheet.id] });

const ids = { pin_id: items.pin.id, timesheet_id: items.timesheet.id };
console.log(JSON.stringify({ ...context, ...ids, operative }));

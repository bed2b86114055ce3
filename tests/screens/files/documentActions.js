import { buildFilePath } from "@threadmark/domain";
import { randomUUID } from "node:crypto";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { writeDocument } from "../../support/emulatorClient.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton, pressText } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";

export const TITLE = "Hot works permit";

export async function addDocument(scenario, { fileName = "1.pdf", ...overrides } = {}) {
  const id = randomUUID();
  const file_path = buildFilePath(scenario.company.id, "documents", id, fileName);
  await writeObject(file_path, "first version");
  return writeDocument("documents", {
    id,
    company_id: scenario.company.id,
    site_id: scenario.site.id,
    category: "permit",
    title: TITLE,
    file_path,
    size_bytes: 13,
    version: 1,
    earlier_versions: [],
    expiry_date: null,
    uploaded_by_name: "Priya Shah",
    uploaded_at: getInstantInDays(0),
    archived: false,
    ...overrides,
  });
}

export async function openLibrary(member) {
  const phone = await renderAppAs(member);
  await pressText("Documents");
  return phone;
}

export async function openDocument(member) {
  const phone = await openLibrary(member);
  await pressText("Permits");
  await pressText(TITLE);
  return phone;
}

export async function chooseMenuItem(label) {
  await pressButton("More options");
  await pressText(label);
}

export async function readPreviewedText({ controls }) {
  return String(controls.readUri(await waitUntil(() => controls.printedUris[0])));
}

export async function readStoredText({ device: { storage } }) {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

import { addCalendarDays, getDocumentFilePath } from "@threadmark/domain";
import { kebabCase } from "es-toolkit";
import { DOCUMENTS } from "../documents/documentData.js";
import { renderDocumentPdf } from "../documents/renderDocumentPdf.js";

const DAYS_PER_YEAR = 365;
const UPLOAD_DAY_OFFSET = -20;

/** Stores the file of the version from `yearsAgo`, and runs the command that records it. */
async function addVersion(seed, definition, commandName, yearsAgo) {
  const { title, category, site, expiresInDays, paragraphs } = definition;
  const company = seed.companies.northgate;
  const dayShift = -yearsAgo * DAYS_PER_YEAR;
  const bytes = paragraphs
    ? await renderDocumentPdf(definition, company.name)
    : (await seed.renderPhoto({ subject: "door", variant: 1 })).bytes;
  const file = {
    file_id: `year-${yearsAgo}`,
    extension: paragraphs ? "pdf" : "jpg",
    size_bytes: bytes.length,
  };
  const input = {
    document_id: kebabCase(title),
    title,
    category,
    site_id: seed.sites[site]?.id ?? null,
    expiry_date: expiresInDays ? addCalendarDays(seed.today, expiresInDays + dayShift) : null,
    file,
  };
  await seed.putFile(getDocumentFilePath(company.id, input.document_id, file), bytes);
  await seed.runCommand(
    seed.members.companyAdmin,
    commandName,
    input,
    seed.getInstant(UPLOAD_DAY_OFFSET + dayShift),
  );
}

export default async function seedDocuments(seed) {
  for (const definition of DOCUMENTS) {
    await addVersion(seed, definition, "createDocument", definition.isReplaced ? 1 : 0);
    if (definition.isReplaced) await addVersion(seed, definition, "replaceDocumentFile", 0);
  }
}

import {
  AppError,
  assertPermitted,
  idSchema,
  isCompanyAdmin,
  templateSchema,
} from "@threadmark/domain";
import { z } from "zod";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { assertTemplateNameFree, readCurrentTemplate } from "./currentTemplates.js";

// Under Firestore's 1 MiB for a document, and small enough for a phone to store.
const MAX_TEMPLATE_BYTES = 256 * 1024;

async function readPreviousVersion(context, { template_family_id, expected_version }) {
  const previous = await readCurrentTemplate(context, template_family_id);
  if (previous.version !== expected_version) {
    throw new AppError(
      "template_version_conflict",
      `expected_version is ${expected_version}, but the newest is ${previous.version}`,
      { version: previous.version, published_by_name: previous.published_by_name },
    );
  }
  if (previous.archived) {
    throw new AppError("template_archived", `Template "${previous.id}" is archived`);
  }
  return previous;
}

function summarizeTemplate({ version, name, discipline, frequency_days, fields }) {
  return { version, name, discipline, frequency_days, field_count: fields.length };
}

/** Starts a family when `template_family_id` is null. Earlier versions keep their content. */
export const publishTemplate = {
  schema: z.object({
    template_family_id: idSchema.nullable(),
    expected_version: z.int().nonnegative(),
    template: templateSchema,
  }),
  async run(context, input) {
    const { store, company, membership, actor, now } = context;
    assertPermitted(isCompanyAdmin(membership), "publish a template");
    if (Buffer.byteLength(JSON.stringify(input.template)) > MAX_TEMPLATE_BYTES) {
      throw new AppError("template_too_large", `template exceeds ${MAX_TEMPLATE_BYTES} bytes`);
    }
    const previous = input.template_family_id && (await readPreviousVersion(context, input));
    const id = store.createId();
    const template = {
      ...input.template,
      id,
      company_id: company.id,
      template_family_id: input.template_family_id ?? id,
      version: (previous?.version ?? 0) + 1,
      is_current: true,
      archived: false,
      published_by_name: actor.name,
      published_at: now,
    };
    await assertTemplateNameFree(context, template);

    if (previous) store.update("templates", previous.id, { is_current: false });
    store.create("templates", id, template);
    writeAuditEvent(context, {
      action: "template.published",
      collection: "templates",
      document: template,
      label: template.name,
      before: previous && summarizeTemplate(previous),
      after: summarizeTemplate(template),
    });
    return {
      template_id: id,
      template_family_id: template.template_family_id,
      version: template.version,
    };
  },
};

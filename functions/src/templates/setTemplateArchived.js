import { assertPermitted, idSchema, isCompanyAdmin } from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { assertTemplateNameFree, readCurrentTemplate } from "./currentTemplates.js";

/** A family is archived when its newest version is. Every version stays readable. */
export const setTemplateArchived = {
  schema: z.object({ template_family_id: idSchema, archived: z.boolean() }),
  async run(context, { template_family_id, archived }) {
    assertPermitted(isCompanyAdmin(context.membership), "archive or restore a template");
    const template = await readCurrentTemplate(context, template_family_id);
    if (template.archived === archived) return;
    if (!archived) await assertTemplateNameFree(context, template);
    updateAuditedDocument(context, {
      action: archived ? "template.archived" : "template.restored",
      collection: "templates",
      document: template,
      label: template.name,
      changes: { archived },
    });
  },
};

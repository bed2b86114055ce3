import {
  AppError,
  assertPermitted,
  canCategoryExpire,
  canManageSite,
  documentDetailsSchema,
  getCurrentDocumentVersion,
  getDocumentFilePath,
  idSchema,
  MAX_DOCUMENT_VERSIONS,
  uploadedDocumentFileSchema,
} from "@threadmark/domain";
import { z } from "zod";
import { updateAuditedDocument } from "../audit/updateAuditedDocument.js";
import { writeAuditEvent } from "../audit/writeAuditEvent.js";
import { assertNotUploaded } from "../files/assertNotUploaded.js";
import { readCompanyDocument } from "../platform/readCompanyDocument.js";

const collection = "documents";

// A company-wide document has a null `site_id`, which only a company admin manages.
function assertCanManageDocument({ membership }, document) {
  assertPermitted(canManageSite(membership, document), `manage documents of "${document.site_id}"`);
}

async function readManagedDocument(context, id) {
  const document = await readCompanyDocument(context, collection, id);
  assertCanManageDocument(context, document);
  return document;
}

function getExpiryDate(category, expiryDate) {
  return canCategoryExpire(category) ? expiryDate : null;
}

async function checkDetails(context, details) {
  assertCanManageDocument(context, details);
  if (details.site_id) await readCompanyDocument(context, "sites", details.site_id);
  return { ...details, expiry_date: getExpiryDate(details.category, details.expiry_date) };
}

function buildFileFields({ company, actor, now }, documentId, file) {
  return {
    file_path: getDocumentFilePath(company.id, documentId, file),
    size_bytes: file.size_bytes,
    uploaded_by_name: actor.name,
    uploaded_at: now,
  };
}

/** The phone chooses `document_id`, because it uploads the file under that id first. */
export const createDocument = {
  schema: documentDetailsSchema.extend({ document_id: idSchema, file: uploadedDocumentFileSchema }),
  async run(context, { document_id: id, file, ...input }) {
    const details = await checkDetails(context, input);
    const document = {
      id,
      company_id: context.company.id,
      ...details,
      ...buildFileFields(context, id, file),
      version: 1,
      earlier_versions: [],
      archived: false,
    };
    await assertNotUploaded(context.store, collection, id);
    context.store.create(collection, id, document);
    writeAuditEvent(context, {
      action: "document.created",
      collection,
      document,
      label: document.title,
      after: { ...details, file_path: document.file_path },
    });
    return { id };
  },
};

export const updateDocument = {
  schema: documentDetailsSchema.extend({ document_id: idSchema }),
  async run(context, { document_id: id, ...input }) {
    updateAuditedDocument(context, {
      action: "document.updated",
      collection,
      document: await readManagedDocument(context, id),
      label: input.title,
      changes: await checkDetails(context, input),
    });
  },
};

export const replaceDocumentFile = {
  schema: documentDetailsSchema
    .pick({ expiry_date: true })
    .extend({ document_id: idSchema, file: uploadedDocumentFileSchema }),
  async run(context, { document_id: id, file, expiry_date }) {
    const document = await readManagedDocument(context, id);
    if (document.version >= MAX_DOCUMENT_VERSIONS) {
      throw new AppError(
        "document_version_limit",
        `documents/${id} has ${document.version} versions`,
        {
          max_versions: MAX_DOCUMENT_VERSIONS,
        },
      );
    }
    const before = getCurrentDocumentVersion(document);
    const after = {
      ...buildFileFields(context, id, file),
      version: document.version + 1,
      expiry_date: getExpiryDate(document.category, expiry_date),
    };
    const earlier_versions = [...document.earlier_versions, before];
    context.store.update(collection, id, { ...after, earlier_versions });
    const action = "document.replaced";
    writeAuditEvent(context, {
      action,
      collection,
      document,
      label: document.title,
      before,
      after,
    });
  },
};

export const setDocumentArchived = {
  schema: z.object({ document_id: idSchema, archived: z.boolean() }),
  async run(context, { document_id: id, archived }) {
    const document = await readManagedDocument(context, id);
    updateAuditedDocument(context, {
      action: archived ? "document.archived" : "document.restored",
      collection,
      document,
      label: document.title,
      changes: { archived },
    });
  },
};

import {
  getDocumentFilePath,
  MAX_DOCUMENT_FILE_BYTES,
  parseDocumentExtension,
} from "@threadmark/domain";
import { useState } from "react";
import { useAction } from "./useAction.js";
import { useFilePicker } from "./useFilePicker.js";
import { useFileSubmission } from "./useFileSubmission.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

/** Picks a `file`, and stores it as a new document or as a version of `existingDocumentId`. */
export function useDocumentSubmission(existingDocumentId) {
  const { createId } = useServices();
  const { company } = useSession();
  const pickFile = useFilePicker(MAX_DOCUMENT_FILE_BYTES);
  const submission = useFileSubmission(
    existingDocumentId ? "replaceDocumentFile" : "createDocument",
  );
  const [documentId] = useState(() => existingDocumentId ?? createId());
  const [file, setFile] = useState(null);

  const picking = useAction(async (source) => {
    const picked = await pickFile(source);
    if (!picked) return null;
    setFile({ ...picked, file_id: createId(), extension: parseDocumentExtension(picked.name) });
    return picked;
  });

  function run(details) {
    const { uri, file_id, extension, size_bytes } = file;
    const path = getDocumentFilePath(company.id, documentId, file);
    return submission.run({
      uploads: [{ uri, path, size_bytes, isCached: true }],
      input: { ...details, document_id: documentId, file: { file_id, extension, size_bytes } },
    });
  }

  return { ...submission, run, documentId, file, picking };
}

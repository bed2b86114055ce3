import { documentQuery } from "@threadmark/api";
import { useKeptDocuments } from "../../hooks/useKeptDocuments.js";
import { useList } from "../../hooks/useList.js";

/** Follows a kept document that may not be on screen, so that its new version is fetched. */
export default function KeptDocumentUpdater({ documentId }) {
  useKeptDocuments(useList(documentQuery, { id: documentId }).rows);
  return null;
}

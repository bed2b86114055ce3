import { DOCUMENT_CATEGORIES, formatCount } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useFolderDocuments } from "../../hooks/useDocuments.js";
import { useKeptDocuments } from "../../hooks/useKeptDocuments.js";
import AppScreen from "../shared/AppScreen.jsx";
import { CATEGORY_FOLDER_TITLES } from "./documentAppearance.js";
import { searchDocuments } from "./documentFolders.js";
import DocumentRow from "./DocumentRow.jsx";
import StoredDocumentsBanner from "./StoredDocumentsBanner.jsx";
import { useUploadAction } from "./useUploadAction.js";

function buildFolderSections(documents, filter) {
  if (filter.needs_renewal) return [{ rows: sortBy(documents, ["expiry_date"]) }];
  if (filter.category) return [{ rows: documents }];
  return DOCUMENT_CATEGORIES.map((category) => ({
    title: CATEGORY_FOLDER_TITLES[category],
    rows: documents.filter((document) => document.category === category),
  }));
}

export default function DocumentFolderScreen({ route }) {
  const { title, filter } = route.params;
  const { documents, list } = useFolderDocuments(filter);
  const { isOnPhone } = useKeptDocuments(documents);
  const uploadAction = useUploadAction(filter);
  const [searchText, setSearchText] = useState("");
  const rows = searchDocuments(documents, searchText);
  const hasDocuments = documents.length > 0;
  const empty = searchText.trim()
    ? { icon: "magnify", title: "No documents match", message: "Try part of a title." }
    : {
        icon: "folder-outline",
        title: "Nothing in this folder",
        message: "Go back to see the other folders.",
      };

  return (
    <AppScreen
      title={title}
      subtitle={hasDocuments ? formatCount(documents.length, "document") : undefined}
      floatingAction={!filter.archived && uploadAction && <FloatingAction {...uploadAction} />}
    >
      <ListBody
        list={list}
        sections={buildFolderSections(rows, filter)}
        header={
          hasDocuments && (
            <>
              <SearchField
                label="Search this folder"
                value={searchText}
                onChangeText={setSearchText}
              />
              {!list.isComplete && <StoredDocumentsBanner />}
            </>
          )
        }
        renderRow={(document) => (
          <DocumentRow document={document} isOnPhone={isOnPhone(document)} />
        )}
        empty={empty}
      />
    </AppScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import {
  canCategoryExpire,
  documentDetailsSchema,
  formatByteCount,
  isCompanyAdmin,
  MAX_DOCUMENT_FILE_BYTES,
  suggestTitle,
} from "@threadmark/domain";
import { useForm } from "react-hook-form";
import Card from "../../components/ui/Card.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useDocumentSubmission } from "../../hooks/useDocumentSubmission.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import FileSourceCard from "../shared/FileSourceCard.jsx";
import TransferStatus from "../shared/TransferStatus.jsx";
import UploadFooter from "../shared/UploadFooter.jsx";
import DocumentFields from "./DocumentFields.jsx";
import { DOCUMENT_ROUTES } from "./routeNames.js";

const FILE_HELP = `A PDF, an image, or a Word, Excel or PowerPoint file, up to ${formatByteCount(MAX_DOCUMENT_FILE_BYTES)}.`;

/** Only a company admin may leave the site as null, which means the whole company. */
function getDefaultValues(membership, { title = "", category, site_id }) {
  const defaultSiteId = isCompanyAdmin(membership) ? null : undefined;
  return { title, category, site_id: site_id ?? defaultSiteId, expiry_date: null };
}

/** With a `document`, uploads a new version of it. */
export default function DocumentUploadScreen({ navigation, route }) {
  const { document, defaults = {} } = route.params ?? {};
  const { membership } = useSession();
  const submission = useDocumentSubmission(document?.id);
  const { file, picking } = submission;
  const hasFields = !document || canCategoryExpire(document.category);
  const { control, handleSubmit, setValue, getValues } = useForm({
    resolver: zodResolver(documentDetailsSchema),
    defaultValues: getDefaultValues(membership, document ?? defaults),
  });

  async function handleChoose(source) {
    const { result: picked } = await picking.run(source);
    const hasSuggestedTitle = getValues("title") === (file ? suggestTitle(file.name) : "");
    if (picked && hasSuggestedTitle) setValue("title", suggestTitle(picked.name));
  }

  function handleSaved() {
    if (document) navigation.goBack();
    else navigation.replace(DOCUMENT_ROUTES.Detail, { document_id: submission.documentId });
  }

  return (
    <AppScreen
      title={document ? "Replace file" : "Upload document"}
      subtitle={document?.title}
      footer={
        file && (
          <UploadFooter
            label={document ? "Save new version" : "Save document"}
            submission={submission}
            onPress={handleSubmit(submission.run)}
            onSaved={handleSaved}
          />
        )
      }
    >
      <ScrollBody>
        <TransferStatus error={picking.error} />
        <FileSourceCard
          file={file}
          icon="file-upload-outline"
          title={document ? "Choose the new version" : "Choose the document"}
          message={document ? `${FILE_HELP} The current version is kept.` : FILE_HELP}
          disabled={submission.isRunning}
          onChoose={handleChoose}
        />
        {file && hasFields && (
          <Card>
            <DocumentFields
              control={control}
              isReplacing={Boolean(document)}
              disabled={submission.isRunning}
            />
          </Card>
        )}
      </ScrollBody>
    </AppScreen>
  );
}

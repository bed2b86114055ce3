import { useMemo } from "react";
import TemplatePreview from "../../components/form/TemplatePreview.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import AppScreen from "../shared/AppScreen.jsx";
import { parseContent } from "./templateDraft.js";

/** Opened only for a draft that is valid. */
export default function TemplatePreviewScreen({ route }) {
  const { content } = useTemplateDrafts().draftsById[route.params.draft_id];
  const { template } = useMemo(() => parseContent(content), [content]);
  return (
    <AppScreen title={template.name} subtitle="Preview. Nothing here is saved.">
      <ScrollBody>
        <TemplatePreview template={template} />
      </ScrollBody>
    </AppScreen>
  );
}

import { useState } from "react";
import { useHistoryContext } from "../../hooks/useHistoryContext.js";
import { useInitialDraft } from "../../hooks/useInitialDraft.js";
import { combineLists } from "../../hooks/useList.js";
import { useTemplate } from "../../hooks/useTemplates.js";
import RoundSummary from "../rounds/RoundSummary.jsx";
import HistoryForm from "./HistoryForm.jsx";
import HistoryFormPlaceholder from "./HistoryFormPlaceholder.jsx";

function DraftLoader({ context, params, onRoundFinish }) {
  const draft = useInitialDraft(context, params);
  const { template: foundTemplate, list } = useTemplate(draft?.template_id);
  // A version never changes. Holding it keeps the form mounted while its list is replaced.
  const [template, setTemplate] = useState(foundTemplate);
  if (foundTemplate && !template) setTemplate(foundTemplate);
  if (!template) {
    const templateContext = { ...context, list: combineLists(context.list, list) };
    return <HistoryFormPlaceholder context={templateContext} {...{ params, onRoundFinish }} />;
  }
  return <HistoryForm initialDraft={draft} {...{ context, template, params, onRoundFinish }} />;
}

/**
 * A round moves on by changing this route's params, so the drawing's pins stay loaded. The key then
 * gives each pin a new form, and nothing carries over from the last.
 */
export default function HistoryFormScreen({ route: { params } }) {
  const context = useHistoryContext(params);
  const [finalCounts, setFinalCounts] = useState(null);
  if (finalCounts) return <RoundSummary counts={finalCounts} />;

  const Content =
    context.pin && context.list.status === "ready" ? DraftLoader : HistoryFormPlaceholder;
  return (
    <Content
      key={[params.pin_id, params.template_id, params.draft_id].join()}
      context={context}
      params={params}
      onRoundFinish={setFinalCounts}
    />
  );
}

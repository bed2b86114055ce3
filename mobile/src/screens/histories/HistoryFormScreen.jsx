import { useState } from "react";
import { useHistoryContext } from "../../hooks/useHistoryContext.js";
import { useInitialDraft } from "../../hooks/useInitialDraft.js";
import RoundSummary from "../rounds/RoundSummary.jsx";
import HistoryForm from "./HistoryForm.jsx";
import HistoryFormPlaceholder from "./HistoryFormPlaceholder.jsx";

function DraftLoader({ context, params, onRoundFinish }) {
  const draft = useInitialDraft(context, params);
  const template = context.templates.find(({ id }) => id === draft?.template_id);
  if (!template) return <HistoryFormPlaceholder {...{ context, params, onRoundFinish }} />;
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

import ScrollBody from "../../components/ui/ScrollBody.jsx";
import EditorTabs from "./EditorTabs.jsx";
import FieldList from "./FieldList.jsx";
import RateLinksSection from "./RateLinksSection.jsx";
import TemplateDetailsCard from "./TemplateDetailsCard.jsx";

/** `showsAllErrors` adds the errors of what has only not been filled in yet. */
export default function TemplateEditorBody({
  tab,
  content,
  messages,
  showsAllErrors,
  onTabChange,
  onEdit,
  onOpenField,
}) {
  const getMessage = (path) => (showsAllErrors ? messages.get(path) : undefined);
  const Section = tab === "details" ? TemplateDetailsCard : RateLinksSection;

  return (
    <>
      <EditorTabs tab={tab} onChange={onTabChange} />
      {tab === "fields" ? (
        <FieldList
          fields={content.fields}
          messages={messages}
          listMessage={getMessage("fields")}
          onEdit={onEdit}
          onOpenField={onOpenField}
        />
      ) : (
        <ScrollBody key={tab}>
          <Section content={content} getMessage={getMessage} onEdit={onEdit} />
        </ScrollBody>
      )}
    </>
  );
}

import { StyleSheet } from "react-native";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import SegmentedControl from "../../components/ui/SegmentedControl.jsx";
import { SPACING } from "../../styles/index.js";
import FieldList from "./FieldList.jsx";
import RateLinksSection from "./RateLinksSection.jsx";
import TemplateDetailsCard from "./TemplateDetailsCard.jsx";

const TAB_OPTIONS = [
  { value: "details", label: "Details" },
  { value: "fields", label: "Fields" },
  { value: "rate_links", label: "Pricing" },
];

/** The tab that holds the input at `path`, a key of `parseContent`'s messages. */
export function getTabForPath(path) {
  return TAB_OPTIONS.find(({ value }) => path.startsWith(value))?.value ?? "details";
}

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
      <SegmentedControl
        label="Part of the template"
        options={TAB_OPTIONS}
        value={tab}
        style={styles.tabs}
        onChange={onTabChange}
      />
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

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});

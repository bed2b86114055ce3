import { matchesSearch } from "@threadmark/domain";
import { partition } from "es-toolkit";
import { useState } from "react";
import FilterChips from "../../components/ui/FilterChips.jsx";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useCanManageCompany } from "../../hooks/useCanManageCompany.js";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import { useCurrentTemplates } from "../../hooks/useTemplates.js";
import { DISCIPLINE_ICONS } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import { groupByDiscipline } from "./groupByDiscipline.js";
import { TEMPLATE_ROUTES } from "./routeNames.js";
import { formatFieldCount, formatFrequency } from "./templateText.js";

const NO_MATCHES = { icon: "magnify", title: "No templates match", message: "Try fewer words." };

function DraftRow({ draft: { content, base_version }, onPress }) {
  return (
    <ListRow
      icon="pencil-outline"
      iconTone="warning"
      title={content.name.trim() || "Untitled template"}
      subtitle={base_version ? `Changes to version ${base_version}` : "New template"}
      onPress={onPress}
    />
  );
}

function TemplateRow({ template, onPress }) {
  return (
    <ListRow
      icon={DISCIPLINE_ICONS[template.discipline]}
      iconTone={template.archived ? "neutral" : "primary"}
      title={template.name}
      subtitle={[
        `Version ${template.version}`,
        formatFieldCount(template),
        formatFrequency(template.frequency_days),
        template.rate_links.length > 0 && "Priced",
      ]
        .filter(Boolean)
        .join(" · ")}
      onPress={onPress}
    />
  );
}

export default function TemplatesScreen({ navigation }) {
  const canEdit = useCanManageCompany();
  const list = useCurrentTemplates();
  const { editedDrafts } = useTemplateDrafts();
  const [searchText, setSearchText] = useState("");
  const [isArchiveChosen, setIsArchiveChosen] = useState(false);

  const [archived, active] = partition(list.rows, (template) => template.archived);
  const showsArchived = isArchiveChosen && archived.length > 0;
  const drafts = canEdit && !showsArchived ? editedDrafts : [];
  const hasRows = list.rows.length + drafts.length > 0;
  const sections = [
    {
      title: "Unpublished",
      rows: drafts.filter(({ content }) => matchesSearch(searchText, content.name)),
    },
    ...groupByDiscipline(showsArchived ? archived : active, searchText),
  ];

  const newAction = {
    label: "New template",
    icon: "plus",
    onPress: () => navigation.navigate(TEMPLATE_ROUTES.NewTemplate),
  };
  const noTemplates = {
    icon: "clipboard-list-outline",
    title: "No templates in use",
    message: "A template is the form that is filled in at a pin. Begin with one of our starters.",
    action: canEdit && !hasRows && newAction,
  };

  const renderRow = (row) =>
    row.content ? (
      <DraftRow
        draft={row}
        onPress={() => navigation.navigate(TEMPLATE_ROUTES.TemplateEditor, { draft_id: row.id })}
      />
    ) : (
      <TemplateRow
        template={row}
        onPress={() =>
          navigation.navigate(TEMPLATE_ROUTES.Template, {
            template_family_id: row.template_family_id,
          })
        }
      />
    );

  return (
    <AppScreen
      title="Templates"
      floatingAction={canEdit && hasRows && <FloatingAction {...newAction} />}
    >
      <ListBody
        list={list}
        sections={sections}
        renderRow={renderRow}
        empty={searchText ? NO_MATCHES : noTemplates}
        header={
          hasRows && (
            <>
              <SearchField
                label="Search templates"
                value={searchText}
                onChangeText={setSearchText}
              />
              {archived.length > 0 && (
                <FilterChips
                  options={[
                    { value: false, label: "In use", count: active.length },
                    { value: true, label: "Archived", count: archived.length },
                  ]}
                  value={showsArchived}
                  onChange={setIsArchiveChosen}
                />
              )}
            </>
          )
        }
      />
    </AppScreen>
  );
}

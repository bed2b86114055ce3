import { STARTER_TEMPLATE_NOTICE, STARTER_TEMPLATES } from "@threadmark/domain";
import { useState } from "react";
import Banner from "../../components/ui/Banner.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import { DISCIPLINE_ICONS } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import { groupByDiscipline } from "./groupByDiscipline.js";
import { TEMPLATE_ROUTES } from "./routeNames.js";
import { BLANK_TEMPLATE, toEditableContent } from "./templateDraft.js";
import { formatFieldCount, formatFrequency } from "./templateText.js";

export default function NewTemplateScreen({ navigation }) {
  const { startDraft } = useTemplateDrafts();
  const [searchText, setSearchText] = useState("");

  function handleStart(template) {
    navigation.replace(TEMPLATE_ROUTES.TemplateEditor, {
      draft_id: startDraft(toEditableContent(template)),
    });
  }

  return (
    <AppScreen title="New template">
      <ListBody
        sections={groupByDiscipline(STARTER_TEMPLATES, searchText)}
        getRowKey={(starter) => starter.name}
        header={
          <>
            <ListRow
              icon="file-outline"
              title="Blank template"
              subtitle="Add your own fields"
              onPress={() => handleStart(BLANK_TEMPLATE)}
            />
            <Banner
              rounded
              tone="primary"
              icon="information-outline"
              message={STARTER_TEMPLATE_NOTICE}
            />
            <SearchField label="Search starters" value={searchText} onChangeText={setSearchText} />
          </>
        }
        renderRow={(starter) => (
          <ListRow
            icon={DISCIPLINE_ICONS[starter.discipline]}
            title={starter.name}
            subtitle={`${formatFieldCount(starter)} · ${formatFrequency(starter.frequency_days)}`}
            onPress={() => handleStart(starter)}
          />
        )}
        empty={{ icon: "magnify", title: "No starters match", message: "Try fewer words." }}
      />
    </AppScreen>
  );
}

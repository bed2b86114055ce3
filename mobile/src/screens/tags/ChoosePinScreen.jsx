import { formatTag, matchesSearch, sortPinsByReference } from "@threadmark/domain";
import { useMemo, useState } from "react";
import SelectField from "../../components/inputs/SelectField.jsx";
import Badge from "../../components/ui/Badge.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { useDrawingPins } from "../../hooks/useDrawingPins.js";
import { useDrawingTags } from "../../hooks/useDrawingTags.js";
import { combineLists } from "../../hooks/useList.js";
import { useStoredValue } from "../../hooks/useStoredValue.js";
import { useTags } from "../../hooks/useTags.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { DISCIPLINE_ICONS } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import SiteField from "../shared/SiteField.jsx";
import { useDrawingChoice } from "./useDrawingChoice.js";

export const CHOOSE_PIN_ROUTE = "ChoosePinForTag";

function getEmptyState({ drawingScope, searchText }) {
  if (!drawingScope)
    return {
      icon: "floor-plan",
      title: "Choose a drawing",
      message: "Its pins will be listed here.",
    };
  if (searchText)
    return { icon: "magnify", title: "No matching pins", message: "Try part of the reference." };
  return {
    icon: "map-marker-outline",
    title: "No pins on this drawing",
    message: "Open the drawing and drop a pin, then attach the tag to it.",
  };
}

/**
 * Attaches the unknown tag in `route.params` (`{ code, kind }`) to a pin that the user finds. In a
 * round, `round_scope` names the drawing that the round has reached, and the pin's form opens next.
 */
export default function ChoosePinScreen({ navigation, route }) {
  const { round_scope, ...tag } = route.params;
  const showToast = useToast();
  const { attachTag } = useTags();
  // Labels go on one floor after another, so the last drawing is the likely one.
  const [lastScope, saveLastScope] = useStoredValue("last_tagged_drawing");
  const { drawingScope, list, siteField, drawingField } = useDrawingChoice(
    round_scope ?? lastScope,
  );
  const pins = useDrawingPins(drawingScope);
  const tags = useDrawingTags(drawingScope);
  const [searchText, setSearchText] = useState("");
  const [selectedPin, setSelectedPin] = useState(null);

  const taggedPinIds = useMemo(() => new Set(tags.rows.map((row) => row.pin_id)), [tags.rows]);
  const sortedPins = useMemo(
    () => sortPinsByReference(pins.rows.filter((pin) => !pin.archived)),
    [pins.rows],
  );

  function openPin(pinParams) {
    if (!round_scope) return navigation.replace(ROUTES.PinDetail, pinParams);
    // A round's form takes the scanner's place as well.
    navigation.pop(2);
    navigation.navigate(ROUTES.HistoryForm, { ...pinParams, is_round: true });
  }

  const attachment = useAction(async () => {
    await saveLastScope(drawingScope);
    await attachTag(selectedPin, tag);
    showToast(`Tag attached to ${selectedPin.asset_ref}`);
    openPin({ ...drawingScope, pin_id: selectedPin.id });
  });

  return (
    <AppScreen title="Attach to a pin" subtitle={formatTag(tag)}>
      <ListBody
        list={combineLists(list, pins)}
        rows={sortedPins.filter((pin) => matchesSearch(searchText, pin.asset_ref, pin.description))}
        header={
          <>
            <SiteField {...siteField} />
            <SelectField {...drawingField} />
            {sortedPins.length > 0 && (
              <SearchField label="Search pins" value={searchText} onChangeText={setSearchText} />
            )}
          </>
        }
        empty={{ compact: true, ...getEmptyState({ drawingScope, searchText }) }}
        renderRow={(pin) => (
          <ListRow
            icon={DISCIPLINE_ICONS[pin.discipline]}
            title={pin.asset_ref}
            subtitle={pin.description}
            trailing={taggedPinIds.has(pin.id) && <Badge icon="tag-outline" label="Tagged" />}
            onPress={() => setSelectedPin(pin)}
          />
        )}
      />
      <ConfirmDialog
        visible={selectedPin !== null}
        title={`Attach to ${selectedPin?.asset_ref}?`}
        message={`Scanning ${formatTag(tag)} will open this pin.`}
        confirmLabel="Attach tag"
        busy={attachment.isRunning}
        error={attachment.error}
        onConfirm={attachment.run}
        onDismiss={() => setSelectedPin(null)}
      />
    </AppScreen>
  );
}

import { useNavigation } from "@react-navigation/native";
import { EMPTY_PIN_FILTER, isPinInRound } from "@threadmark/domain";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import ZoomablePlan from "../../components/drawing/ZoomablePlan.jsx";
import { useFileUri } from "../../hooks/useFileUri.js";
import { ROUTES } from "../../navigation/routeNames.js";
import MovePinPanel from "./MovePinPanel.jsx";
import NewPinPanel from "./NewPinPanel.jsx";
import OverlapSheet from "./OverlapSheet.jsx";
import PlanControls from "./PlanControls.jsx";
import PlanFileState from "./PlanFileState.jsx";
import PlanNotice from "./PlanNotice.jsx";
import QuickFilters from "./QuickFilters.jsx";
import SelectedPinPanel from "./SelectedPinPanel.jsx";

export default function PlanView({
  drawing,
  floor,
  params,
  selection,
  permissions,
  viewerRound,
  pinList,
  isFiltered,
  onOpenPin,
  onSearch,
  onSwitchFloor,
  ...filterProps
}) {
  const { pins, filteredPins, today, onChangeFilter, onOpenFilters } = filterProps;
  const navigation = useNavigation();
  const planRef = useRef(null);
  const file = useFileUri(drawing.file_path);
  const [addedPinId, setAddedPinId] = useState(null);
  const [overlappingPins, setOverlappingPins] = useState(null);
  const { mode, selectedPin, position, activePin, isPlacingPin, clearSelection, handlePressPlan } =
    selection;

  useEffect(() => navigation.addListener("blur", () => setAddedPinId(null)), [navigation]);

  // New params may ask again for the selected pin, after the user has moved away from it.
  const locateFocusedPin = useEffectEvent(() => {
    if (params.focus_pin_id && selectedPin) planRef.current?.locatePin(selectedPin);
  });
  useEffect(() => locateFocusedPin(), [params]);

  if (!file.uri)
    return <PlanFileState file={file} onShowList={() => navigation.setParams({ view: "list" })} />;

  function handleAddHistory(pin) {
    const is_round = Boolean(viewerRound.round) && isPinInRound(viewerRound.round, pin.id);
    const { site_id, drawing_id, id: pin_id } = pin;
    navigation.navigate(ROUTES.HistoryForm, { site_id, drawing_id, pin_id, is_round });
    // The round's next pin takes over when the user returns.
    if (is_round) navigation.setParams({ focus_pin_id: null });
  }

  function handleCreated(pinId) {
    setAddedPinId(pinId);
    clearSelection();
    // A filter could hide the new pin.
    onChangeFilter(EMPTY_PIN_FILTER);
  }

  function renderPanel() {
    if (mode === "move")
      return <MovePinPanel pin={selectedPin} position={position} onClose={clearSelection} />;
    if (mode === "new") {
      return (
        <NewPinPanel
          drawing={drawing}
          floor={floor}
          pins={pins}
          position={position}
          onCreated={handleCreated}
          onClose={clearSelection}
        />
      );
    }
    return (
      <SelectedPinPanel
        pin={selectedPin}
        today={today}
        overline={selectedPin.id === viewerRound.nextPinId && "Next in your round"}
        onOpen={() => onOpenPin(selectedPin)}
        onAddHistory={
          permissions.canAdd && !selectedPin.archived ? () => handleAddHistory(selectedPin) : null
        }
        onClose={clearSelection}
      />
    );
  }

  const canFilter = !isPlacingPin && pins.length > 0;
  return (
    <>
      <ZoomablePlan
        ref={planRef}
        plan={drawing}
        uri={file.uri}
        pins={filteredPins}
        today={today}
        activePin={activePin}
        onPressPin={onOpenPin}
        onPressOverlap={setOverlappingPins}
        onPressPlan={handlePressPlan}
      />
      <PlanControls
        planRef={planRef}
        // Beside a panel, a small phone has room for the chips or the zoom buttons, not both.
        chips={canFilter && !mode && <QuickFilters raised {...filterProps} style={styles.chips} />}
        notice={
          <PlanNotice
            pinList={pinList}
            addedPin={filteredPins.find((pin) => pin.id === addedPinId)}
            onAddHistory={handleAddHistory}
            matchCount={filteredPins.length}
            isFiltered={isFiltered}
            canAdd={permissions.canAdd}
            viewerRound={viewerRound}
            onChangeFilter={onChangeFilter}
          />
        }
        panel={mode && renderPanel()}
        isFiltered={isFiltered}
        onDropPin={
          permissions.canAdd &&
          !mode &&
          (() => handlePressPlan(planRef.current.getCenterPosition()))
        }
        onSearch={canFilter && onSearch}
        onOpenFilters={canFilter && onOpenFilters}
        onSwitchFloor={!isPlacingPin && onSwitchFloor}
      />
      {overlappingPins && (
        <OverlapSheet
          pins={overlappingPins}
          today={today}
          onOpenPin={onOpenPin}
          onDismiss={() => setOverlappingPins(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { maxWidth: "100%" } });

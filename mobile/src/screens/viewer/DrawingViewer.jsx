import { useIsFocused, useNavigation, usePreventRemove } from "@react-navigation/native";
import { EMPTY_PIN_FILTER, filterPins, isDrawingInUse } from "@threadmark/domain";
import { isEqual } from "es-toolkit";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "../../components/ui/Banner.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useDrawingPins } from "../../hooks/useDrawingPins.js";
import { usePinPermissions } from "../../hooks/usePinActions.js";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";
import DrawingExpiryBanner from "../credits/DrawingExpiryBanner.jsx";
import ExtendDrawingDialog from "../credits/ExtendDrawingDialog.jsx";
import StartRoundDialog from "../rounds/StartRoundDialog.jsx";
import AppScreen from "../shared/AppScreen.jsx";
import FilterSheet from "./FilterSheet.jsx";
import FloorSheet from "./FloorSheet.jsx";
import { listDrawingMenuItems } from "./listDrawingMenuItems.js";
import PinList from "./PinList.jsx";
import PlanView from "./PlanView.jsx";
import { useFocusedValue } from "./useFocusedValue.js";
import { usePlanSelection } from "./usePlanSelection.js";
import { useSiblingDrawings } from "./useSiblingDrawings.js";
import { useViewerRound } from "./useViewerRound.js";

export default function DrawingViewer({ hierarchy, params }) {
  const { drawing, floor, building } = hierarchy;
  const scope = { site_id: drawing.site_id, drawing_id: drawing.id };
  const navigation = useNavigation();
  const session = useSession();
  const today = useToday();
  const permissions = usePinPermissions(drawing);
  const viewerRound = useViewerRound(drawing);
  const { hasFloorSibling, hasBuildingSibling } = useSiblingDrawings(drawing);
  const pinList = useDrawingPins(scope);
  const pins = useFocusedValue(pinList.rows);
  const selection = usePlanSelection({ pins, params, permissions, viewerRound });
  const [filter, setFilter] = useState(EMPTY_PIN_FILTER);
  const [openDialog, setOpenDialog] = useState(null);

  const filteredPins = useMemo(() => filterPins(pins, filter, today), [pins, filter, today]);
  const isFiltered = !isEqual(filter, EMPTY_PIN_FILTER);
  const isListShown = Boolean(params.view);
  const closeDialog = () => setOpenDialog(null);
  const showView = (view) => navigation.setParams({ view });
  const openPin = (pin) => navigation.navigate(ROUTES.PinDetail, { ...scope, pin_id: pin.id });

  usePreventRemove(useIsFocused() && isListShown, () => showView(null));

  const locatePin = (pin) => navigation.replaceParams({ ...scope, focus_pin_id: pin.id });

  const viewAction = isListShown
    ? { icon: "floor-plan", label: "Show plan", onPress: () => showView(null) }
    : { icon: "format-list-bulleted", label: "Show list", onPress: () => showView("list") };
  const menuItems = listDrawingMenuItems({
    drawing,
    session,
    permissions,
    navigation,
    hasPins: pins.some((pin) => !pin.archived),
    onStartRound: () => setOpenDialog("round"),
    onExtend: () => setOpenDialog("extend"),
  });
  const viewProps = {
    drawing,
    pinList,
    pins,
    filteredPins,
    today,
    filter,
    isFiltered,
    onChangeFilter: setFilter,
    onOpenFilters: () => setOpenDialog("filters"),
    onOpenPin: openPin,
  };

  return (
    <AppScreen
      title={hasFloorSibling ? drawing.name : floor.name}
      subtitle={[
        building?.name,
        viewerRound.progressText ?? (hasFloorSibling ? floor.name : drawing.name),
      ]
        .filter(Boolean)
        .join(" · ")}
      // Selecting another pin would discard the one that is being placed.
      actions={selection.isPlacingPin ? [] : [viewAction]}
      menuItems={selection.isPlacingPin ? [] : menuItems}
      banner={
        <>
          <DrawingExpiryBanner drawing={drawing} />
          {!isDrawingInUse(drawing) && (
            <Banner icon="archive-outline" title="Archived." message="This drawing is read-only." />
          )}
        </>
      }
    >
      {/* The plan stays mounted under the list, to keep its zoom. */}
      <View aria-hidden={isListShown} style={styles.plan}>
        <PlanView
          {...viewProps}
          floor={floor}
          params={params}
          selection={selection}
          permissions={permissions}
          viewerRound={viewerRound}
          onSearch={() => showView("search")}
          onSwitchFloor={hasBuildingSibling ? () => setOpenDialog("floors") : null}
        />
      </View>
      {isListShown && (
        <PinList
          {...viewProps}
          isSearchFocused={params.view === "search"}
          onLocatePin={locatePin}
        />
      )}

      {openDialog === "filters" && (
        <FilterSheet
          pins={pins}
          filter={filter}
          matchCount={filteredPins.length}
          onChange={setFilter}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "floors" && (
        <FloorSheet
          building={building}
          drawing={drawing}
          onSelect={(drawing_id) => navigation.replaceParams({ ...scope, drawing_id })}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === "round" && (
        <StartRoundDialog
          visible
          {...scope}
          pin_ids={isFiltered ? filteredPins.map((pin) => pin.id) : undefined}
          onDismiss={closeDialog}
        />
      )}
      <ExtendDrawingDialog
        drawing={drawing}
        visible={openDialog === "extend"}
        onDismiss={closeDialog}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ plan: { flex: 1, zIndex: 0 } });

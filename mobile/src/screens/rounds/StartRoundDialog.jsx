import { useNavigation } from "@react-navigation/native";
import {
  buildRound,
  buildRoundProgress,
  DUE_SOON_DAYS,
  findNextRoundPin,
  formatCount,
  formatRoundProgress,
  getErrorMessage,
  listDuePins,
  MAX_ROUND_PIN_COUNT,
} from "@threadmark/domain";
import { useState } from "react";
import BottomSheet from "../../components/dialogs/BottomSheet.jsx";
import Field from "../../components/inputs/Field.jsx";
import SelectField from "../../components/inputs/SelectField.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import SegmentedControl from "../../components/ui/SegmentedControl.jsx";
import { useAction } from "../../hooks/useAction.js";
import { useToday } from "../../hooks/useClock.js";
import { useRound } from "../../hooks/useRound.js";
import { useServices } from "../../hooks/useServices.js";
import { listDisciplineOptions } from "../pins/listDisciplineOptions.js";
import DrawingPinsLoader from "./DrawingPinsLoader.jsx";
import { getRoundRoute } from "./getRoundRoute.js";
import { useRoundCandidates } from "./useRoundCandidates.js";

const ALL_DISCIPLINES = { value: "all", label: "All disciplines" };
const SELECTION_HELP = {
  filter: "The pins that your filter shows.",
  due: `Not inspected, overdue, or due within ${DUE_SOON_DAYS} days.`,
  all: "Every pin, due or not.",
};

function listSelections(pins, pinIds, today) {
  const filteredIds = new Set(pinIds);
  return [
    pinIds && {
      value: "filter",
      name: "Filtered",
      pins: pins.filter((pin) => filteredIds.has(pin.id)),
    },
    { value: "due", name: "Due", pins: listDuePins(pins, today) },
    { value: "all", name: "All", pins },
  ].filter(Boolean);
}

function listWarnings({ candidates, pinCount }) {
  const hasEveryPin = !candidates.isLoading && !candidates.isIncomplete;
  return [
    pinCount === 0 && hasEveryPin && "No pins match, so there is nothing to inspect.",
    pinCount > MAX_ROUND_PIN_COUNT &&
      `A round holds up to ${formatCount(MAX_ROUND_PIN_COUNT, "pin")}. Choose a discipline, or start from a floor.`,
    candidates.expiredCount > 0 &&
      `This leaves out ${formatCount(candidates.expiredCount, "expired drawing")}.`,
    candidates.isIncomplete &&
      "Some drawings are not on this phone, so their pins are left out. Connect to include them.",
  ].filter(Boolean);
}

function OpenStartRoundDialog({ pin_ids, onDismiss, ...scope }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const today = useToday();
  const { round, counts, findNextPin, startRound } = useRound();
  const candidates = useRoundCandidates(scope);
  const [selection, setSelection] = useState(pin_ids ? "filter" : "due");
  const [discipline, setDiscipline] = useState(ALL_DISCIPLINES.value);
  const [usesScan, setUsesScan] = useState(false);

  const disciplineOptions = listDisciplineOptions(candidates.pins);
  const disciplinePins = candidates.pins.filter((pin) =>
    [ALL_DISCIPLINES.value, pin.discipline].includes(discipline),
  );
  const selections = listSelections(disciplinePins, pin_ids, today);
  const { pins } = selections.find(({ value }) => value === selection);

  const start = useAction(async () => {
    const { title, floors, drawings } = candidates;
    const details = { id: createId(), title, site_id: scope.site_id, uses_scan: usesScan };
    const newRound = buildRound({ ...details, floors, drawings, pins });
    await startRound(newRound);
    onDismiss();
    navigation.navigate(
      ...getRoundRoute(newRound, findNextRoundPin(newRound, buildRoundProgress(newRound))),
    );
  });

  function handleCarryOn() {
    onDismiss();
    navigation.navigate(...getRoundRoute(round, findNextPin()));
  }

  const warnings = listWarnings({ candidates, pinCount: pins.length });

  return (
    <>
      {candidates.drawings.map((drawing) => (
        <DrawingPinsLoader
          key={drawing.id}
          drawing={drawing}
          onChange={candidates.setDrawingPins}
        />
      ))}
      <BottomSheet
        visible
        title="Start a round"
        subtitle={candidates.title}
        onDismiss={onDismiss}
        footer={
          <Button
            icon="play"
            label={
              candidates.isLoading
                ? "Counting pins"
                : `Start with ${formatCount(pins.length, "pin")}`
            }
            loading={candidates.isLoading || start.isRunning}
            disabled={pins.length === 0 || pins.length > MAX_ROUND_PIN_COUNT}
            onPress={() => start.run()}
          />
        }
      >
        {warnings.map((warning) => (
          <Banner key={warning} rounded icon="information-outline" message={warning} />
        ))}
        {round && !start.isRunning && (
          <Banner
            rounded
            icon="play-circle-outline"
            message={`A new round replaces ${round.title} (${formatRoundProgress(counts)}).`}
            action={{ label: "Carry on", onPress: handleCarryOn }}
          />
        )}
        <Field label="Pins to inspect" help={SELECTION_HELP[selection]}>
          <SegmentedControl
            label="Pins to inspect"
            options={selections.map((option) => ({
              value: option.value,
              label: `${option.name} ${option.pins.length.toLocaleString("en-GB")}`,
            }))}
            value={selection}
            onChange={setSelection}
          />
        </Field>
        {disciplineOptions.length > 1 && (
          <SelectField
            label="Discipline"
            options={[ALL_DISCIPLINES, ...disciplineOptions]}
            value={discipline}
            onChange={setDiscipline}
          />
        )}
        <SwitchRow
          label="Scan each tag"
          description={
            usesScan
              ? "You choose the order by scanning."
              : "Off: the nearest pin comes next, floor by floor."
          }
          value={usesScan}
          onChange={setUsesScan}
        />
        {start.error && (
          <Banner
            rounded
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(start.error)}
          />
        )}
      </BottomSheet>
    </>
  );
}

/** Props: `site_id`, any of `building_id`, `floor_id` and `drawing_id`, and `pin_ids` for a filter. */
export default function StartRoundDialog({ visible, ...dialogProps }) {
  return visible ? <OpenStartRoundDialog {...dialogProps} /> : null;
}

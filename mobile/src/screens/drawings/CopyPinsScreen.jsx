import { drawingPinsQuery } from "@threadmark/api";
import { DISCIPLINES, formatCount, listCopyablePins } from "@threadmark/domain";
import { difference, union, without, xor } from "es-toolkit";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import CheckboxRow from "../../components/inputs/CheckboxRow.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useNow } from "../../hooks/useClock.js";
import { combineLists, useList } from "../../hooks/useList.js";
import { usePinCopying } from "../../hooks/usePinCopying.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import AppScreen from "../shared/AppScreen.jsx";
import ChoiceCard from "../shared/ChoiceCard.jsx";
import TransferStatus from "../shared/TransferStatus.jsx";
import CopyOptionsCard from "./CopyOptionsCard.jsx";
import { listCopyTargets } from "./listCopyTargets.js";

const INITIAL_OPTIONS = {
  disciplines: DISCIPLINES,
  renumbers_references: true,
  copies_descriptions: false,
};
const NO_PINS_STATE = {
  icon: "map-marker-outline",
  title: "No pins to copy",
  message: "Drop pins on this drawing first, then copy them to floors with the same layout.",
};
const NO_TARGETS_STATE = {
  icon: "floor-plan",
  title: "No other drawings",
  message: "Upload a drawing to another floor of this site, then copy the pins to it.",
};

function describeTarget({ name, is_expired, has_other_shape }, copiedCount) {
  if (copiedCount === 0) return `${name} · It already has these references`;
  if (copiedCount > 0) return `${name} · ${formatCount(copiedCount, "pin")} added`;
  if (is_expired) return `${name} · Drawing expired`;
  return has_other_shape ? `${name} · A different shape, so pins may be out` : name;
}

export default function CopyPinsScreen({ navigation, route }) {
  const { site_id, drawing_id } = route.params;
  const hierarchy = useSiteHierarchy({ site_id });
  const drawing = hierarchy.drawings.find(({ id }) => id === drawing_id);
  const floor = hierarchy.floors.find(({ id }) => id === drawing?.floor_id);
  const pinList = useList(drawingPinsQuery, { site_id, drawing_id });
  const now = useNow();
  const showToast = useToast();
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const [targetIds, setTargetIds] = useState([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const copying = usePinCopying(drawing_id, (id) => setTargetIds((ids) => without(ids, id)));

  const pins = listCopyablePins(pinList.rows, DISCIPLINES);
  const pinCount = listCopyablePins(pins, options.disciplines).length;
  const sections =
    floor && drawing && pins.length > 0 ? listCopyTargets({ ...hierarchy, drawing }, now) : [];
  const hasTargets = sections.some((section) => section.rows.length > 0);
  const summary = `${formatCount(pinCount, "pin")} to ${formatCount(targetIds.length, "drawing")}`;
  const isFinished = targetIds.length === 0 && Object.keys(copying.copiedCounts).length > 0;

  const buildingTargetIds = (sections[0]?.rows ?? [])
    .filter((target) => !target.is_expired)
    .map((target) => target.id);
  const isBuildingChosen = buildingTargetIds.every((id) => targetIds.includes(id));

  async function handleCopy() {
    setIsConfirming(false);
    const { result: addedCount, error } = await copying.run(targetIds, options);
    if (error) return;
    showToast(
      addedCount === 0
        ? "No pins were added."
        : `Finished. ${formatCount(addedCount, "new pin")} in all.`,
    );
  }

  const renderTarget = (target) => (
    <ChoiceCard tone={copying.copiedCounts[target.id] > 0 ? "success" : "neutral"}>
      <CheckboxRow
        label={target.label}
        description={describeTarget(target, copying.copiedCounts[target.id])}
        value={targetIds.includes(target.id)}
        disabled={target.is_expired || copying.isRunning}
        onChange={() => setTargetIds(xor(targetIds, [target.id]))}
      />
    </ChoiceCard>
  );

  return (
    <AppScreen
      title="Copy pins"
      subtitle={floor && drawing && `From ${floor.name} · ${drawing.name}`}
      footer={
        hasTargets && (
          <ActionFooter summary={<TransferStatus error={copying.error} />}>
            {isFinished ? (
              <Button label="Done" onPress={() => navigation.goBack()} />
            ) : (
              <Button
                label={targetIds.length > 0 ? `Copy ${summary}` : "Choose floors to copy to"}
                loading={copying.isRunning}
                disabled={targetIds.length === 0 || pinCount === 0}
                onPress={() => setIsConfirming(true)}
              />
            )}
          </ActionFooter>
        )
      }
    >
      <ListBody
        list={combineLists(hierarchy.list, pinList)}
        header={
          hasTargets && (
            <>
              <CopyOptionsCard
                pins={pins}
                level={floor.level}
                options={options}
                disabled={copying.isRunning}
                onChange={(changes) => setOptions({ ...options, ...changes })}
              />
              {buildingTargetIds.length > 1 && (
                <>
                  <SectionHeading title="Copy to" />
                  <ChoiceCard>
                    <CheckboxRow
                      label={`Every floor of ${sections[0].title}`}
                      value={isBuildingChosen}
                      disabled={copying.isRunning}
                      onChange={(isChosen) =>
                        setTargetIds((isChosen ? union : difference)(targetIds, buildingTargetIds))
                      }
                    />
                  </ChoiceCard>
                </>
              )}
            </>
          )
        }
        sections={sections}
        renderRow={renderTarget}
        empty={pins.length === 0 ? NO_PINS_STATE : NO_TARGETS_STATE}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={`Copy ${summary}?`}
        message="A reference that a drawing already has is skipped. Copies join the record, so they can be archived but not deleted."
        confirmLabel="Copy pins"
        onConfirm={handleCopy}
        onDismiss={() => setIsConfirming(false)}
      />
    </AppScreen>
  );
}

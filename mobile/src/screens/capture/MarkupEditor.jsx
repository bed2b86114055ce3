import { getErrorMessage, MARKUP_COLORS, MAX_MARKUP_SHAPES } from "@threadmark/domain";
import { capitalize, isEqual } from "es-toolkit";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import DiscardDialog from "../../components/dialogs/DiscardDialog.jsx";
import FittedFrame from "../../components/media/FittedFrame.jsx";
import MarkupCanvas from "../../components/media/MarkupCanvas.jsx";
import OverlayHeader from "../../components/media/OverlayHeader.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import Icon from "../../components/ui/Icon.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import PressableArea from "../../components/ui/PressableArea.jsx";
import RoundButton from "../../components/ui/RoundButton.jsx";
import { useAction } from "../../hooks/useAction.js";
import { FIXED_COLORS, RADIUS, SIZES, SPACING } from "../../styles/index.js";

const TOOLS = [
  { type: "arrow", label: "Arrow", icon: "arrow-top-right" },
  { type: "circle", label: "Circle", icon: "circle-outline" },
  { type: "freehand", label: "Freehand", icon: "gesture" },
];

function ColorSwatch({ color, isSelected, onPress }) {
  return (
    <PressableArea
      role="radio"
      label={capitalize(color)}
      aria-checked={isSelected}
      style={styles.swatchTarget}
      onPress={onPress}
    >
      <View style={[styles.swatch, { backgroundColor: MARKUP_COLORS[color] }]}>
        {isSelected && <Icon name="check-bold" size={18} color={FIXED_COLORS.black} />}
      </View>
    </PressableArea>
  );
}

/** Edits a photo's list of shapes. The photo's own file is never changed. */
export default function MarkupEditor({ media, uri, onSave, onClose }) {
  const [shapes, setShapes] = useState(media.markup);
  const [type, setType] = useState("arrow");
  const [color, setColor] = useState("red");
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isFull = shapes.length >= MAX_MARKUP_SHAPES;
  const save = useAction(async () => {
    await onSave(shapes);
    onClose();
  });

  return (
    <>
      <OverlayHeader
        title="Mark up"
        subtitle="The original is kept unchanged"
        closeLabel="Cancel markup"
        onClose={isEqual(shapes, media.markup) ? onClose : () => setIsConfirmingDiscard(true)}
      >
        <IconButton
          icon="undo"
          label="Undo"
          disabled={shapes.length === 0}
          onPress={() => setShapes(shapes.slice(0, -1))}
        />
      </OverlayHeader>
      <FittedFrame aspectRatio={media.width_px / media.height_px}>
        {(size) => (
          <MarkupCanvas
            {...{ uri, media, size, shapes, type, color }}
            disabled={isFull}
            onDraw={(shape) => setShapes([...shapes, shape])}
          />
        )}
      </FittedFrame>
      <View style={styles.controls}>
        {isFull && (
          <Banner
            rounded
            message={`A photo holds up to ${MAX_MARKUP_SHAPES} marks. Undo one to draw another.`}
          />
        )}
        {save.error && <Banner rounded tone="danger" message={getErrorMessage(save.error)} />}
        <View style={styles.toolRow}>
          <View style={styles.tools}>
            {TOOLS.map((tool) => (
              <RoundButton
                key={tool.type}
                icon={tool.icon}
                label={tool.label}
                selected={tool.type === type}
                onPress={() => setType(tool.type)}
              />
            ))}
          </View>
          <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
            {Object.keys(MARKUP_COLORS).map((option) => (
              <ColorSwatch
                key={option}
                color={option}
                isSelected={option === color}
                onPress={() => setColor(option)}
              />
            ))}
          </View>
        </View>
        <Button label="Save markup" loading={save.isRunning} onPress={() => save.run()} />
      </View>
      <DiscardDialog
        visible={isConfirmingDiscard}
        onConfirm={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.md },
  // The swatches' targets are wider than they look, so the row may overhang the gutter.
  toolRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginRight: -SPACING.sm,
  },
  tools: { flexDirection: "row", gap: SPACING.xs },
  swatches: { flexDirection: "row" },
  swatchTarget: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  swatch: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});

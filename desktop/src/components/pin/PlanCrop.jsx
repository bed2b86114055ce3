import { useState } from "react";
import { ToneGlyph } from "../Badge.jsx";
import { getPlanCrop } from "../getPlanCrop.js";
import { STATUS_TONES } from "../../styles/colors.js";
import ImageDialog from "./ImageDialog.jsx";
import StoredImage from "./StoredImage.jsx";

const VIEWPORT = { width: 100, height: 50 };

function MarkedPlan({ row, drawing, style }) {
  const tone = STATUS_TONES[row.status];
  return (
    <StoredImage
      path={drawing.file_path}
      alt={`${drawing.name}, with ${row.asset_ref} marked`}
      missingText="The plan could not be loaded"
      style={style}
    >
      <span
        className={`pin-marker tone-${tone}`}
        style={{ left: `${100 * row.x}%`, top: `${100 * row.y}%` }}
      >
        <ToneGlyph tone={tone} />
        <span>{row.asset_ref}</span>
      </span>
    </StoredImage>
  );
}

export default function PlanCrop({ row, drawing }) {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { x, y, width, height } = getPlanCrop(drawing, row, VIEWPORT);
  // A margin's percentage is of the container's width on both axes, as the viewport's units are.
  const cropStyle = {
    marginLeft: `${x}%`,
    marginTop: `${y}%`,
    width: `${width}%`,
    height: "auto",
    aspectRatio: width / height,
  };
  return (
    <>
      <button
        className="image-button"
        style={{ aspectRatio: VIEWPORT.width / VIEWPORT.height }}
        aria-label="Show the whole plan"
        onClick={() => setIsEnlarged(true)}
      >
        <MarkedPlan row={row} drawing={drawing} style={cropStyle} />
      </button>
      {isEnlarged && (
        <ImageDialog
          title={`${row.floor_name}: ${drawing.name}`}
          aspectRatio={width / height}
          onClose={() => setIsEnlarged(false)}
        >
          <MarkedPlan row={row} drawing={drawing} />
        </ImageDialog>
      )}
    </>
  );
}

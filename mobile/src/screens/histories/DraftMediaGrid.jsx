import { MAX_MEDIA_PER_HISTORY } from "@threadmark/domain";
import { useWatch } from "react-hook-form";
import FieldCard from "../../components/form/FieldCard.jsx";
import MediaCaptureGrid from "../capture/MediaCaptureGrid.jsx";

const GENERAL_FIELD = { key: null, label: "Photos and video" };

/** The part of the draft's `media` that belongs to `field`. */
export default function DraftMediaGrid({ form, field, mediaGrids }) {
  const media = useWatch({ control: form.control, name: "media" });
  // The gallery adds several items before the next render, so each change reads the latest list.
  const updateMedia = (update) => form.setValue("media", update(form.getValues("media")));

  function handleAdd(addedItem) {
    updateMedia((items) => [...items, addedItem]);
    if (field.key) form.clearErrors(`answers.${field.key}`);
  }

  return (
    <MediaCaptureGrid
      ref={(grid) => mediaGrids.registerGrid(field.key, grid)}
      media={media}
      fieldKey={field.key}
      label={field.label}
      onAdd={handleAdd}
      onChange={(changedItem) =>
        updateMedia((items) =>
          items.map((item) => (item.id === changedItem.id ? changedItem : item)),
        )
      }
      onRemove={({ id }) => updateMedia((items) => items.filter((item) => item.id !== id))}
    />
  );
}

/** Media that answers no field. Its count is of all the draft's media, which share one limit. */
export function GeneralMediaCard({ form, mediaGrids }) {
  const media = useWatch({ control: form.control, name: "media" });
  return (
    <FieldCard field={GENERAL_FIELD} caption={`${media.length} of ${MAX_MEDIA_PER_HISTORY}`}>
      <DraftMediaGrid form={form} field={GENERAL_FIELD} mediaGrids={mediaGrids} />
    </FieldCard>
  );
}

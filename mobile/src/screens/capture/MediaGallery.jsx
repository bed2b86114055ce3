import { useState } from "react";
import MediaTileGrid, { MediaTile } from "./MediaTileGrid.jsx";
import MediaViewer from "./MediaViewer.jsx";
import UploadRetryBanner from "./UploadRetryBanner.jsx";

/** The saved or queued `media` of one history. A tile opens the full-screen viewer. */
export default function MediaGallery({ media }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (media.length === 0) return null;

  return (
    <>
      <MediaTileGrid>
        {media.map((item, index) => (
          <MediaTile key={item.id} media={item} index={index} onPress={() => setOpenIndex(index)} />
        ))}
      </MediaTileGrid>
      <UploadRetryBanner media={media} />
      {openIndex !== null && (
        <MediaViewer media={media} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

import { describeMediaCapture, getMarkupPaths, getThumbnailPath } from "@threadmark/domain";
import { useState } from "react";
import Icon from "../Icon.jsx";
import { useFileUrl } from "../../hooks/useFileUrl.js";
import { useSession } from "../../hooks/useSession.js";
import ImageDialog from "./ImageDialog.jsx";
import StoredImage from "./StoredImage.jsx";

function MarkedPhoto({ media, path, alt }) {
  const missingText =
    media.upload_state === "uploaded" ? "Could not be loaded" : "Not uploaded yet";
  return (
    <StoredImage path={path} alt={alt} missingText={missingText}>
      {media.markup.length > 0 && (
        <svg
          viewBox={`0 0 ${media.width_px} ${media.height_px}`}
          preserveAspectRatio="xMidYMid slice"
          aria-hidden="true"
        >
          {getMarkupPaths(media).map((shape, index) => (
            <path key={index} {...shape} />
          ))}
        </svg>
      )}
      {media.kind === "video" && <Icon name="play-circle" />}
    </StoredImage>
  );
}

function VideoPlayer({ media }) {
  return <video controls src={useFileUrl(media.storage_path).data} />;
}

export default function MediaTile({ media, template }) {
  const { timeZone } = useSession();
  const [isEnlarged, setIsEnlarged] = useState(false);
  if (media.is_unknown) {
    return (
      <span className="image-button">
        <span className="missing-image">Missing from the record</span>
      </span>
    );
  }
  const { title, detail } = describeMediaCapture(media, template, timeZone);
  return (
    <>
      <button
        className="image-button"
        aria-label={`${title}. ${detail}`}
        onClick={() => setIsEnlarged(true)}
      >
        <MarkedPhoto media={media} path={getThumbnailPath(media)} alt="" />
      </button>
      {isEnlarged && (
        <ImageDialog
          title={title}
          caption={detail}
          aspectRatio={media.width_px / media.height_px}
          onClose={() => setIsEnlarged(false)}
        >
          {media.kind === "video" ? (
            <VideoPlayer media={media} />
          ) : (
            <MarkedPhoto media={media} path={media.storage_path} alt={title} />
          )}
        </ImageDialog>
      )}
    </>
  );
}

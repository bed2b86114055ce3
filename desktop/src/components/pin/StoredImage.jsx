import { useState } from "react";
import { useFileUrl } from "../../hooks/useFileUrl.js";

/** An image from the object store with `children` over it, or `missingText` in its position. */
export default function StoredImage({ path, alt, style, missingText, children }) {
  const { data: url, isError } = useFileUrl(path);
  const [failedUrl, setFailedUrl] = useState(null);
  if (isError || url === failedUrl) return <span className="missing-image">{missingText}</span>;
  return (
    <span className="stored-image" style={style}>
      {url && <img src={url} alt={alt} onError={() => setFailedUrl(url)} />}
      {children}
    </span>
  );
}

import { AppError } from "@threadmark/domain";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

async function runPicker(openPicker) {
  try {
    return (await openPicker()).assets ?? [];
  } catch (error) {
    throw new AppError("picker_failed", `The system picker failed: ${error.message}`);
  }
}

export const documentPicker = {
  async pickFile({ types = ["*/*"] } = {}) {
    const [asset] = await runPicker(() => getDocumentAsync({ type: types }));
    if (!asset) return null;
    // A document provider need not report a size, but the picker's cached copy has one.
    return { uri: asset.uri, name: asset.name, size_bytes: new File(asset.uri).size };
  },
};

/** The system photo picker, which needs no permission. */
export const imagePicker = {
  async pickMedia({ limit = 1, includeVideos = false } = {}) {
    const assets = await runPicker(() =>
      launchImageLibraryAsync({
        mediaTypes: includeVideos ? ["images", "videos"] : ["images"],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        exif: true,
        shouldDownloadFromNetwork: true,
      }),
    );
    return assets.map((asset) => ({
      uri: asset.uri,
      name: asset.fileName ?? new File(asset.uri).name,
      kind: asset.type === "video" ? "video" : "photo",
      content_type: asset.mimeType ?? null,
      size_bytes: new File(asset.uri).size,
      duration_s: asset.type === "video" ? asset.duration / 1000 : null,
      exif: asset.exif ?? null,
    }));
  },
};

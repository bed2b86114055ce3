import { assertFileSize, RATE_LIMITS } from "@threadmark/domain";
import { useState } from "react";
import { useAction } from "./useAction.js";
import { usePostFile } from "./usePostFile.js";
import { useServices } from "./useServices.js";

/**
 * The upload of a schedule of rates: pick a file, preview it under a choice of sheet and columns,
 * then confirm. While `reading` runs or has an error, `preview` is out of date.
 */
export function useRateImport() {
  const { documentPicker, createId } = useServices();
  const postFile = usePostFile();
  const [source, setSource] = useState(null);
  const [previewed, setPreviewed] = useState(null);
  const preview = previewed?.preview;

  const confirmation = useAction(({ retiresMissing }) =>
    postFile("importRateFile", source.file.uri, {
      input: {
        sheet_index: preview.sheet_index,
        column_indexes: preview.column_indexes,
        plan_hash: preview.plan_hash,
        request_id: previewed.requestId,
        retires_missing: retiresMissing,
        file_name: source.file.name,
      },
    }),
  );

  const reading = useAction(async (file, choices) => {
    confirmation.clearError();
    setSource({ file, choices });
    assertFileSize(file.size_bytes, RATE_LIMITS.file_bytes);
    const result = await postFile("previewRateFile", file.uri, { input: choices });
    // One request id for each preview, so that confirming again after a lost response is safe.
    setPreviewed({ preview: result, requestId: createId() });
  });

  const picking = useAction(async () => {
    // Any type may be picked: Android's providers disagree on a CSV's type, and hide a mismatch.
    const file = await documentPicker.pickFile();
    if (!file) return;
    setPreviewed(null);
    await reading.run(file, {});
  });

  return {
    file: source?.file,
    preview,
    columnIndexes: source?.choices.column_indexes ?? preview?.column_indexes,
    picking,
    reading,
    confirmation,
    isBusy: reading.isRunning || confirmation.isRunning,
    readAgain: () => reading.run(source.file, source.choices),
    chooseSheet: (sheet_index) => reading.run(source.file, { sheet_index }),
    chooseColumns: (column_indexes) =>
      reading.run(source.file, { sheet_index: preview.sheet_index, column_indexes }),
  };
}

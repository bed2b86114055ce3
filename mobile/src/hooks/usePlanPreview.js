import { MAX_DRAWING_FILE_BYTES } from "@threadmark/domain";
import { useEffect, useRef, useState } from "react";
import { logBackgroundError } from "../context/store/logBackgroundError.js";
import { useAction } from "./useAction.js";
import { useFilePicker } from "./useFilePicker.js";
import { usePostFile } from "./usePostFile.js";
import { useServices } from "./useServices.js";

const PREVIEW_DIRECTORY = "plan-previews";
const INITIAL_OPTIONS = { page_number: 1, rotation_degrees: 0 };

/**
 * Picks a drawing file and has the server render it. `preview` is `{ file, options, plan, uri }`,
 * and stays as it was when a later render fails or is cancelled.
 */
export function usePlanPreview() {
  const { files, createId } = useServices();
  const pickFile = useFilePicker(MAX_DRAWING_FILE_BYTES);
  const postFile = usePostFile();
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);
  const controller = useRef(null);

  useEffect(
    () => () => {
      controller.current?.abort();
      files.remove(PREVIEW_DIRECTORY).catch(logBackgroundError);
    },
    [files],
  );

  async function renderPreview(file, options) {
    controller.current = new AbortController();
    setProgress(0);
    try {
      const { base64, ...plan } = await postFile("renderDrawing", file.uri, {
        input: options,
        onProgress: setProgress,
        signal: controller.current.signal,
      });
      const file_id = createId();
      const path = `${PREVIEW_DIRECTORY}/${file_id}.${plan.plan_extension}`;
      await files.writeBase64(path, base64);
      setPreview({ file, options, plan: { ...plan, file_id }, uri: await files.getUri(path) });
    } finally {
      setProgress(null);
    }
  }

  const { run, isRunning, error } = useAction((startWork) => startWork());

  return {
    preview,
    /** The fraction of the file that has been sent, or null when no render is running. */
    progress,
    isRunning,
    error: error?.code === "cancelled" ? null : error,
    chooseFile: (source) =>
      run(async () => {
        const file = await pickFile(source);
        if (file) await renderPreview(file, INITIAL_OPTIONS);
      }),
    changeOptions: (changes) =>
      run(() => renderPreview(preview.file, { ...preview.options, ...changes })),
    cancel: () => controller.current?.abort(),
  };
}

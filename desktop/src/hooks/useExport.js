import FileSaver from "file-saver";
import { useEffect, useRef, useState } from "react";
import { createFreshListReader } from "../data/createListReader.js";
import { runExportJob } from "../exporters/runExportJob.js";
import { useSession } from "./useSession.js";

/**
 * `startExport(title, prepareJob)` runs the job that `prepareJob({ readList, session })` resolves
 * with, and saves its files. `exportState` is for ExportProgressDialog.
 */
export function useExport() {
  const session = useSession();
  const [state, setState] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(title, prepareJob) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showState = (fields) => signal.aborted || setState({ title, ...fields });
    const readList = createFreshListReader(session, signal);
    showState({ progress: { fraction: null, text: "Reading the records" } });
    try {
      const { files, missingCount } = await runExportJob(await prepareJob({ readList, session }), {
        signal,
        getFileUrl: session.getFileUrl,
        reportProgress: (fraction, text) => showState({ progress: { fraction, text } }),
      });
      for (const { blob, name } of files) FileSaver.saveAs(blob, name);
      if (missingCount > 0) showState({ missingCount });
      else setState(null);
    } catch (error) {
      showState({ error, onRetry: () => startExport(title, prepareJob) });
    }
  }

  function closeExport() {
    controllerRef.current.abort();
    setState(null);
  }

  return { startExport, exportState: state && { ...state, onClose: closeExport } };
}

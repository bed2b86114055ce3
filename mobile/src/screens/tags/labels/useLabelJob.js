import {
  CONTENT_TYPES,
  countLabelsPerPage,
  createLabelCode,
  LABEL_SHEETS,
  MAX_LABELS_PER_JOB,
} from "@threadmark/domain";
import { chunk, range } from "es-toolkit";
import { useState } from "react";
import { useAction } from "../../../hooks/useAction.js";
import { useServices } from "../../../hooks/useServices.js";
import { useSession } from "../../../hooks/useSession.js";
import { buildLabelDocument } from "./labelDocument.js";
import { useLabelPins } from "./useLabelPins.js";

// The system names a rendered PDF with a UUID, which a recipient would see.
const PDF_PATH = "labels/Threadmark-labels.pdf";

/** The choices of the Print labels screen, what they amount to, and `output.run("print" | "share")`. */
export function useLabelJob({ drawingScope, pinId, isBlank }) {
  const { createId, files, printer, sharing } = useServices();
  const { company } = useSession();
  const { pins, issueCodes, ...pinState } = useLabelPins(isBlank ? null : drawingScope, pinId);
  const [progress, setProgress] = useState(0);
  const [options, setOptions] = useState({
    sheetName: "L7160",
    usedCount: 0,
    blankPageCount: 1,
    isUnlabelledOnly: false,
    partIndex: 0,
  });

  const sheet = LABEL_SHEETS[options.sheetName];
  const labelsPerPage = countLabelsPerPage(sheet);
  const usedCount = Math.min(options.usedCount, labelsPerPage - 1);
  const parts = chunk(
    pins.filter((pin) => pin.is_unlabelled || !options.isUnlabelledOnly),
    MAX_LABELS_PER_JOB,
  );
  const partIndex = options.partIndex < parts.length ? options.partIndex : 0;
  const selectedPins = parts[partIndex] ?? [];
  const labelCount = isBlank
    ? options.blankPageCount * labelsPerPage - usedCount
    : selectedPins.length;

  async function listLabels() {
    const subjects = isBlank
      ? range(labelCount).map(() => ({ code: createLabelCode(createId()) }))
      : await issueCodes(selectedPins, (fraction) => setProgress(fraction / 2));
    return subjects.map(({ code, asset_ref }) => ({ code, asset_ref, company_name: company.name }));
  }

  const output = useAction(async (destination) => {
    setProgress(0);
    const html = await buildLabelDocument(await listLabels(), sheet, usedCount, (fraction) =>
      setProgress((1 + fraction) / 2),
    );
    await files.importFile(await printer.createPdf(html), PDF_PATH);
    const uri = await files.getUri(PDF_PATH);
    if (destination === "print") await printer.printPdf(uri);
    else await sharing.shareFile(uri, { mimeType: CONTENT_TYPES.pdf, UTI: "com.adobe.pdf" });
  });

  return {
    ...pinState,
    options: { ...options, usedCount, partIndex },
    setOption: (name, value) => setOptions({ ...options, [name]: value }),
    sheet,
    parts,
    selectedPins,
    labelCount,
    pageCount: labelCount && Math.ceil((labelCount + usedCount) / labelsPerPage),
    newCodeCount: selectedPins.filter((pin) => !pin.code).length,
    progress,
    output,
  };
}

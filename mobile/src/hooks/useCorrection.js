import { pinPricesQuery } from "@threadmark/api";
import {
  AppError,
  buildCorrectionDraft,
  buildFilePath,
  getThumbnailPath,
  isAdmin,
  restoreRateLines,
} from "@threadmark/domain";
import { compact, pick } from "es-toolkit";
import { useAction } from "./useAction.js";
import { useDraftActions } from "./useDrafts.js";
import { useHistoryPrice } from "./useHistoryPrice.js";
import { useList } from "./useList.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useFileCache } from "./useWorkspace.js";

const COPIED_MEDIA_FIELDS = [
  "company_id",
  "kind",
  "field_key",
  "width_px",
  "height_px",
  "size_bytes",
  "duration_s",
  "captured_at",
  "source",
  "markup",
];

/** A copy under `id` that keeps the capture time; null when the file never left another phone. */
async function copyMedia(media, id, fileCache) {
  const isLocal = await fileCache.getLocalUri(media.storage_path);
  if (!isLocal && media.upload_state !== "uploaded") return null;
  const fileName = media.storage_path.split("/").at(-1);
  const copy = {
    ...pick(media, COPIED_MEDIA_FIELDS),
    id,
    storage_path: buildFilePath(media.company_id, "media", id, fileName),
  };
  await fileCache.importFile(await fileCache.fetchFile(media.storage_path), copy.storage_path);
  await fileCache.importFile(
    await fileCache.fetchFile(getThumbnailPath(media)),
    getThumbnailPath(copy),
  );
  return copy;
}

/** A correction replaces the original in totals, so it must not start without the original's price. */
function getOriginalRateLines(history, price, prices) {
  if (!price && !prices.isComplete && !history.sync_state) {
    throw new AppError("connection_required", `The price of history ${history.id} is not loaded`);
  }
  if (price?.is_estimate && price.priced_lines.length === 0 && !price.validation_error) {
    throw new AppError("history_not_priced", `The rates of history ${history.id} are not loaded`);
  }
  return restoreRateLines(price?.priced_lines ?? []);
}

/**
 * `useAction` whose `run` stores a draft that corrects `history`, or finds the one already begun.
 * Its result is `{ draft, omittedMediaCount }`. `canCorrect` says whether to offer it.
 * `params` are those of the HistoryDetail route.
 */
export function useCorrection({ pin, restrictionCode }, params, history, template) {
  const { createId } = useServices();
  const { membership } = useSession();
  const fileCache = useFileCache();
  const { saveDraft, getDrafts } = useDraftActions();
  const canCorrect =
    Boolean(pin && history && template) &&
    !restrictionCode &&
    !history.is_superseded &&
    history.sync_state !== "failed" &&
    history.validation_error?.code !== "already_corrected" &&
    (history.created_by === membership.user_id || isAdmin(membership));
  const pinParams = pick(params, ["site_id", "drawing_id", "pin_id"]);
  const prices = useList(pinPricesQuery, canCorrect ? pinParams : null);
  const price = useHistoryPrice({ ...pinParams, id: params.history_id });

  const action = useAction(async () => {
    const storedDraft = getDrafts().find((draft) => draft.supersedes_id === history.id);
    if (storedDraft) return { draft: storedDraft, omittedMediaCount: 0 };

    const rate_lines = getOriginalRateLines(history, price, prices);
    if (history.media.length < history.media_ids.length) {
      throw new AppError("connection_required", `The media of history ${history.id} is not loaded`);
    }
    const media = compact(
      await Promise.all(history.media.map((item) => copyMedia(item, createId(), fileCache))),
    );
    const draft = buildCorrectionDraft({
      id: createId(),
      pin,
      template,
      history,
      media,
      rate_lines,
    });
    await saveDraft(draft);
    return { draft, omittedMediaCount: history.media.length - media.length };
  });

  return { ...action, canCorrect, isLoading: prices.status === "loading" };
}

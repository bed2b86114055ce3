import { addCalendarDays, getCalendarDate } from "@threadmark/domain";
import { omit } from "es-toolkit";
import { z } from "zod";
import { runTransaction } from "../platform/documentStore.js";
import { SAMPLE_TENDERS } from "./sampleTenders.js";

/** Stores the samples that Firestore lacks or that have closed, with new closing dates. */
async function renewSampleTenders(openTenders, today) {
  const dueSamples = SAMPLE_TENDERS.filter(
    (sample) => !openTenders.some(({ id }) => id === sample.id),
  );
  const tenders = dueSamples.map(({ open_day_count, ...sample }) => ({
    ...sample,
    closes_at: addCalendarDays(today, open_day_count),
  }));
  if (tenders.length > 0) {
    await runTransaction((store) =>
      tenders.forEach((tender) => store.set("tenders", tender.id, tender)),
    );
  }
  return tenders;
}

export const listTenders = {
  schema: z.object({}),
  allowsLapsed: true,
  isTransactional: false,
  async run({ store, now }) {
    const today = getCalendarDate(now);
    const openTenders = (await store.list("tenders", {})).filter(
      (tender) => tender.closes_at >= today,
    );
    const tenders = [...openTenders, ...(await renewSampleTenders(openTenders, today))];
    return { tenders: tenders.map((tender) => omit(tender, ["updated_at"])) };
  },
};

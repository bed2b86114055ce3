import { renderPhoto } from "@threadmark/dev/seed/photos/renderPhoto.js";
import { getScope, getThumbnailPath } from "@threadmark/domain";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import * as builders from "../../support/documentBuilders.js";
import { readDocument, writeDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createDrawing, createScenario, createSite } from "../../support/fixtures.js";
import { writeObject } from "../../support/objectStoreClient.js";
import { waitUntil } from "../../support/waitUntil.js";

const FIELDS = [
  { key: "closes", label: "Closes fully", type: "check", required: true },
  { key: "gap", label: "Head gap", type: "number", unit: "mm", min: "2", max: "4" },
  { key: "notes", label: "Notes", type: "text" },
].map((field) => ({ required: false, help: "", options: [], unit: "", show_when: null, ...field }));

async function writePlanImage({ file_path, original_path, width_px: width, height_px: height }) {
  const bytes = await sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();
  await Promise.all([writeObject(file_path, bytes), writeObject(original_path, bytes)]);
}

async function writePhotos(history, uploadStates) {
  const { bytes, thumbnailBytes } = await renderPhoto();
  const mediaItems = uploadStates.map((upload_state) =>
    builders.buildMedia(history, { upload_state }),
  );
  for (const media of mediaItems.filter(({ upload_state }) => upload_state === "uploaded")) {
    await writeObject(media.storage_path, bytes);
    await writeObject(getThumbnailPath(media), thumbnailBytes);
  }
  await writeDocuments("media", mediaItems);
  return mediaItems.map((media) => media.id);
}

/** `createScenario` with a plan image, and with pins and histories that the real triggers apply. */
export async function createReportScenario(options) {
  const scenario = await createScenario({ template: { fields: FIELDS }, ...options });
  const { company, template } = scenario;
  const author = await scenario.addMember("operative", { display_name: "Zoë Łukasiewicz" });
  const rate = await writeDocument("rates", {
    id: randomUUID(),
    company_id: company.id,
    code: "FD-SEAL",
    description: "Replace smoke seal",
    unit: "m",
    unit_price: "45.55",
    archived: false,
  });
  await writePlanImage(scenario.drawing);
  const getTimes = (ageDays) => {
    const instant = builders.getInstantInDays(-ageDays);
    return { created_at: instant, received_at: instant };
  };

  return {
    ...scenario,
    author,

    async addPin(overrides) {
      const pin = await scenario.addPin({ ...getTimes(400), ...overrides });
      await waitUntil(async () => (await readDocument("pins", pin.id)).chain_length);
      return pin;
    },

    /** `photos` lists upload states. With `quantity`, the history has one rate line. */
    async addHistory(pin, { ageDays = 0, photos = [], quantity, ...overrides }) {
      const history = builders.buildHistory(
        { pin, template, author },
        { ...getTimes(ageDays), ...overrides },
      );
      history.media_ids = await writePhotos(history, photos);
      if (quantity) {
        await writeDocument("historyPrices", {
          id: history.id,
          ...getScope(pin),
          ...builders.buildOwnerFields(author),
          pin_id: pin.id,
          rate_lines: [{ rate_id: rate.id, quantity }],
        });
      }
      await writeDocument("histories", history);
      await waitUntil(async () => (await readDocument("histories", history.id)).effective_at);
      return history;
    },

    /** The scope of a drawing on another site, which the scenario's members were not given. */
    async addOtherSite() {
      const site = await createSite(company, { name: "Moorfield School" });
      const building = await writeDocument(
        "buildings",
        builders.buildBuilding(site, { name: "Main block" }),
      );
      const floor = await writeDocument(
        "floors",
        builders.buildFloor(building, { name: "Ground floor" }),
      );
      return getScope(await createDrawing(floor));
    },
  };
}

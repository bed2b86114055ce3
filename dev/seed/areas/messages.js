import { buildFilePath, getThreadId, getThreadScope } from "@threadmark/domain";
import { applyMessage } from "@threadmark/functions/src/messages/applyMessage.js";

// A message is its author, day offset, time, text and whether it has a photo.
const THREADS = [
  {
    site: "riverside",
    messages: [
      [
        "siteAdmin",
        -6,
        "08:12",
        "Quarterly door round starts on Monday. Riser keys are at the estate office.",
      ],
      ["guest", -5, "10:40", "Thanks Tom. Letters went to all Alder House residents this morning."],
      [
        "secondOperative",
        -1,
        "15:05",
        "Birch Court lift is out of order, so allow extra time for the top floor.",
      ],
    ],
  },
  {
    pin: "FD-402",
    messages: [
      [
        "operative",
        -2,
        "10:31",
        "This door stops short of the latch. The closer is leaking.",
        true,
      ],
      ["guest", -2, "13:02", "How soon can it be repaired? The resident has a wheelchair."],
      [
        "siteAdmin",
        -1,
        "08:47",
        "A new closer arrives tomorrow. Sam will fit it after 15:00, when the resident is home.",
      ],
    ],
  },
  {
    site: "school",
    messages: [
      ["companyAdmin", -3, "16:20", "No drilling during lessons, please. Sign in at reception."],
    ],
  },
];

async function seedMessage(seed, scope, [memberKey, dayOffset, time, body, hasPhoto]) {
  const ownerFields = seed.buildOwnerFields(
    seed.members[memberKey],
    seed.getInstant(dayOffset, time),
  );
  const id = `${getThreadId(scope)}-${memberKey}`;
  const attachment_path = hasPhoto
    ? buildFilePath(ownerFields.company_id, "messages", id, "attachment.jpg")
    : null;
  if (hasPhoto) {
    await seed.putFile(
      attachment_path,
      (await seed.renderPhoto({ subject: "door", variant: 1, hasDefect: true })).bytes,
    );
  }
  await seed.writeDocument("messages", {
    id,
    ...ownerFields,
    ...scope,
    thread_id: getThreadId(scope),
    body,
    attachment_path,
  });
  await applyMessage(id);
}

export default async function seedMessages(seed) {
  for (const { site, pin: assetRef, messages } of THREADS) {
    const pin = assetRef && seed.getPin(assetRef);
    const scope = getThreadScope(pin ? { ...pin, pin_id: pin.id } : seed.sites[site]);
    for (const message of messages) await seedMessage(seed, scope, message);
  }
}

const PERMIT_PARAGRAPHS = [
  "Sign in with the site manager and show this permit before work starts.",
  "Keep escape routes clear, and tell the site manager before isolating any detector.",
  "Return the permit at the end of each shift.",
];

const CERTIFICATE_PARAGRAPHS = [
  "The work listed in the schedule was inspected and found satisfactory.",
  "This certificate is valid until the date recorded with it.",
];

// `site` is a key of SITES, and is absent for the whole company. A document with `isReplaced` also
// has a version from a year before. One without `paragraphs` is a photograph.
export const DOCUMENTS = [
  {
    title: "Fire door inspection and repair RAMS",
    category: "rams",
    site: "riverside",
    isReplaced: true,
    paragraphs: [
      "Knock and show your identity card before opening a flat entrance door.",
      "Two people lift a door leaf. Never leave a doorway unprotected overnight.",
      "Use dust extraction when routing for seals.",
    ],
  },
  {
    title: "Fire stopping in risers RAMS",
    category: "rams",
    site: "school",
    paragraphs: [
      "Read the asbestos register before opening a riser.",
      "Work in pupil areas only outside school hours.",
    ],
  },
  {
    title: "Hot works permit, Alder House roof",
    category: "permit",
    site: "riverside",
    expiresInDays: 5,
    paragraphs: PERMIT_PARAGRAPHS,
  },
  {
    title: "Permit to work in the boiler room",
    category: "permit",
    site: "school",
    expiresInDays: -9,
    paragraphs: PERMIT_PARAGRAPHS,
  },
  {
    title: "Fire door installer certificate",
    category: "certificate",
    expiresInDays: 240,
    isReplaced: true,
    paragraphs: CERTIFICATE_PARAGRAPHS,
  },
  {
    title: "Damper drop test certificate",
    category: "certificate",
    site: "riverside",
    expiresInDays: 120,
    paragraphs: CERTIFICATE_PARAGRAPHS,
  },
  {
    title: "Intumescent sealant data sheet",
    category: "data_sheet",
    paragraphs: [
      "Apply between 5 °C and 30 °C to a clean, dry surface.",
      "Store upright and away from frost.",
    ],
  },
  {
    title: "Measuring door gaps",
    category: "guidance",
    paragraphs: [
      "Close the door fully, then measure at the head and at both jambs with a gap gauge.",
      "Record the widest gap on each edge, and photograph the gauge in place.",
    ],
  },
  { title: "Example of a good door photo", category: "guidance" },
];

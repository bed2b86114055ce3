const FIND_A_TENDER_URL = "https://www.find-tender.service.gov.uk/Search";
const CONTRACTS_FINDER_URL = "https://www.contractsfinder.service.gov.uk/Search";

/** Invented opportunities with no real buyer. Each links to the public portal where its kind appears. */
export const SAMPLE_TENDERS = [
  {
    id: "fire-door-inspections",
    title: "Fire door inspections, 14 high-rise blocks",
    region: "Yorkshire and the Humber",
    value_estimate: "420000.00",
    open_day_count: 6,
    source_url: FIND_A_TENDER_URL,
    description:
      "Quarterly checks of communal doors and yearly checks of flat entrance doors for three years, with a photographic record of each door.",
  },
  {
    id: "compartmentation-works",
    title: "Compartmentation survey and fire stopping, hospital wards",
    region: "North West",
    value_estimate: "1250000.00",
    open_day_count: 24,
    source_url: FIND_A_TENDER_URL,
    description:
      "Survey of compartment lines in occupied wards, then remedial fire stopping by a third-party certified installer.",
  },
  {
    id: "damper-testing",
    title: "Fire damper drop testing, university campus",
    region: "West Midlands",
    value_estimate: "86000.00",
    open_day_count: 13,
    source_url: CONTRACTS_FINDER_URL,
    description:
      "Yearly testing of about 1,900 dampers out of term time, with access panels fitted where they are missing.",
  },
  {
    id: "asbestos-reinspection",
    title: "Asbestos reinspections, 38 primary schools",
    region: "East of England",
    value_estimate: "64000.00",
    open_day_count: 18,
    source_url: CONTRACTS_FINDER_URL,
    description:
      "Reinspection of known materials, and updated registers and management plans for each school.",
  },
  {
    id: "raac-surveys",
    title: "RAAC condition surveys, civic buildings",
    region: "South East",
    value_estimate: null,
    open_day_count: 31,
    source_url: FIND_A_TENDER_URL,
    description:
      "Identification and condition surveys of roof panels in 22 libraries, halls and depots.",
  },
  {
    id: "water-hygiene",
    title: "Water hygiene monitoring, sheltered housing",
    region: "Wales",
    value_estimate: "148500.00",
    open_day_count: 9,
    source_url: FIND_A_TENDER_URL,
    description:
      "Monthly temperature checks, tank inspections and risk assessment reviews at 26 schemes.",
  },
  {
    id: "emergency-lighting",
    title: "Emergency lighting and fire alarm servicing",
    region: "London",
    value_estimate: "310000.00",
    open_day_count: 40,
    source_url: FIND_A_TENDER_URL,
    description: "Planned servicing and call-outs for the common parts of 120 residential blocks.",
  },
  {
    id: "door-replacement",
    title: "Flat entrance door replacement, phase 2",
    region: "London",
    value_estimate: "2400000.00",
    open_day_count: 27,
    source_url: FIND_A_TENDER_URL,
    description:
      "Supply and installation of 1,150 certified doorsets in occupied homes, with resident liaison.",
  },
];

import { findResumableDraft } from "./drafts.js";

const DRAFT = { pin_id: "door", supersedes_id: null, updated_at: "2027-01-10T09:00:00.000Z" };
const LATER_DRAFT = { ...DRAFT, updated_at: "2027-01-10T10:00:00.000Z" };

describe("findResumableDraft", () => {
  test("finds the pin's latest draft", () => {
    expect(findResumableDraft([DRAFT, LATER_DRAFT], "door")).toBe(LATER_DRAFT);
  });

  test("does not resume a correction as a new history", () => {
    const correction = { ...LATER_DRAFT, supersedes_id: "history" };
    expect(findResumableDraft([DRAFT, correction], "door")).toBe(DRAFT);
  });
});

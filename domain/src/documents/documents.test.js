import { parseDocumentExtension } from "./documentSchemas.js";
import { getDocumentExpiryState } from "./documentState.js";

test.each([
  [null, null],
  ["2027-01-09", "expired"],
  ["2027-01-10", "expiring"],
  ["2027-02-09", "expiring"],
  ["2027-02-10", "valid"],
])("on 10 January 2027, an expiry date of %s is %s", (expiry_date, expected) => {
  expect(getDocumentExpiryState({ expiry_date }, "2027-01-10")).toBe(expected);
});

test.each([
  ["RAMS v1.2.PDF", "pdf"],
  ["Certificate.JPEG", "jpg"],
])("%s is stored as %s", (fileName, expected) => {
  expect(parseDocumentExtension(fileName)).toBe(expected);
});

test.each(["page.html", "logo.svg", "pdf"])("%s is refused", (fileName) => {
  expect(() => parseDocumentExtension(fileName)).toThrow(
    expect.objectContaining({ code: "document_type_unsupported" }),
  );
});

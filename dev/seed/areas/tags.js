import { createLabelCode } from "@threadmark/domain";

// Short codes to try in Scan tag.
const KNOWN_TAGS = [
  ["FD-402", "7K4-M2Q", "qr"],
  ["FD-402", "04A31B225C6180", "nfc"],
  ["FD-404", "NG-1044", "label"],
];
const LABELLED_ASSET_REFS = ["FD-401", "FD-403", "FD-405", "FD-406"];

export default async function seedTags(seed) {
  const labelTags = LABELLED_ASSET_REFS.map((assetRef) => [
    assetRef,
    createLabelCode(assetRef),
    "qr",
  ]);
  for (const [assetRef, code, kind] of [...KNOWN_TAGS, ...labelTags]) {
    const input = { code, kind, pin_id: seed.getPin(assetRef).id, expected_pin_id: null };
    await seed.runCommand(seed.members.operative, "attachTag", input);
  }
}

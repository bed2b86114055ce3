/** What a pin of each kind is inspected and repaired with, by starter template name. */
export const ASSET_KINDS = {
  door: { prefix: "FD", inspection: "Routine door check", repair: "Door repair record" },
  seal: {
    prefix: "FS",
    inspection: "Fire stopping inspection",
    repair: "Fire stopping repair record",
  },
  damper: { prefix: "DMP", inspection: "Fire damper drop test", repair: "Fire damper drop test" },
};

/**
 * The visits, oldest first, that leave a pin inspected every `frequencyDays` in the state `name`.
 * `roundDaysAgo` is when its floor was last inspected.
 */
export function buildPinTimeline(name, { kind, frequencyDays, roundDaysAgo }) {
  const buildVisit = (outcome, daysAgo, options) => ({
    outcome,
    daysAgo,
    templateName: ASSET_KINDS[kind][outcome === "remedial" ? "repair" : "inspection"],
    ...options,
  });
  const previousPass = buildVisit("pass", roundDaysAgo + frequencyDays - 4);
  const surveys =
    kind === "door" ? [buildVisit("pass", 200, { templateName: "Full door survey" })] : [];
  return {
    uninspected: [],
    compliant: [buildVisit("pass", roundDaysAgo)],
    dueSoon: [buildVisit("pass", frequencyDays - 9)],
    overdue: [buildVisit("pass", frequencyDays + 39)],
    defect: [...surveys, previousPass, buildVisit("fail", roundDaysAgo)],
    remedied: [
      previousPass,
      buildVisit("fail", roundDaysAgo + 9),
      buildVisit("remedial", roundDaysAgo),
    ],
    noAccess: [previousPass, buildVisit("no_access", roundDaysAgo)],
    corrected: [
      previousPass,
      buildVisit("fail", roundDaysAgo + 1),
      buildVisit("pass", roundDaysAgo, { correctionReason: "Recorded against the wrong door." }),
    ],
  }[name];
}

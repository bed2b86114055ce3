import { ROUTES } from "../../navigation/routeNames.js";

/** The route name and params at which `round` carries on: the scanner, or the form of `nextPin`. */
export function getRoundRoute(round, nextPin) {
  return round.uses_scan
    ? [ROUTES.ScanTag, { is_round: true }]
    : [ROUTES.HistoryForm, { ...nextPin, is_round: true }];
}

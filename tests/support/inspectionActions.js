import { screen } from "@testing-library/react-native";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { pressButton } from "./screenActions.js";

/** Opens the History form of `pin` and answers its checks, without submitting. */
export async function startPassingHistory(phone, { id, site_id, drawing_id }) {
  phone.navigate(ROUTES.HistoryForm, { site_id, drawing_id, pin_id: id });
  await pressButton("All checks pass");
}

export async function submitHistory() {
  await pressButton("Submit");
  await screen.findByText(/submitted: /);
}

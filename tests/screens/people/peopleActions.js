import { fireEvent, screen, within } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { openApi } from "../../support/openApi.js";
import { renderAppAs } from "../../support/renderApp.jsx";
import { pressButton } from "../../support/screenActions.js";

export async function openScreen(member, routeName, params) {
  const phone = await renderAppAs(member);
  phone.navigate(routeName, params);
  return phone;
}

/** Runs a command as the scenario's admin, from another device. */
export async function runAsAdmin({ admin, company }, name, input) {
  const api = await openApi(admin);
  return api.runCommand(name, input, { companyId: company.id, requestId: randomUUID() });
}

export function buildOperativeAccess({ site }) {
  const flags = { can_view_docs: true, can_edit_pins: true };
  return { role: "operative", site_ids: [site.id], ...flags, last_access_date: null };
}

export async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function pressInDialog(name) {
  await pressButton(name, within(await screen.findByTestId("dialog")));
}

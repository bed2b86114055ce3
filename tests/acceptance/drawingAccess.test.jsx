import { act, screen, within } from "@testing-library/react-native";
import { DAY_MS } from "@threadmark/domain";
import { RefreshControl } from "react-native";
import { getInstantInDays } from "../support/documentBuilders.js";
import { readDocument } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { openCompany, renderAppAs } from "../support/renderApp.jsx";
import { pressButton, pressText } from "../support/screenActions.js";

const EXTEND_LABEL = "Extend (1 credit / 30 days)";

async function openFloor() {
  await pressButton(/^Sites/);
  for (const name of ["Riverside Estate", "Alder House", "Floor 4"]) await pressText(name);
}

async function logOut(phone) {
  phone.navigate("Home");
  await pressButton("Logout");
}

test("check 2: an operative sees a drawing only after an admin grants access", async () => {
  const { admin, addMember } = await createScenario();
  const operative = await addMember("operative", { drawing_ids: [] });
  const phone = await renderAppAs(operative);
  await openFloor();
  expect(await screen.findByText("No drawings yet")).toBeOnTheScreen();

  await logOut(phone);
  await openCompany(admin);
  await openFloor();
  await screen.findByText("General arrangement");
  await pressButton("More options");
  await pressText("Drawing access");
  await pressButton("Grant: Sam Okafor");
  await screen.findByText(/^Granted by Priya Shah/);

  await logOut(phone);
  await openCompany(operative);
  await openFloor();
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  expect(await screen.findByText("General arrangement")).toBeOnTheScreen();
});

test("check 8: one credit extends an expired drawing by 30 days, and then none is left", async () => {
  const { company, drawing, admin } = await createScenario({
    company: { credits: 1 },
    drawing: { expires_at: getInstantInDays(-2) },
  });
  await renderAppAs(admin);
  await openFloor();
  await pressText("General arrangement");
  await screen.findByText("Drawing expired");

  await pressButton(EXTEND_LABEL);
  await pressButton("Extend", within(await screen.findByTestId("dialog")));
  await screen.findByText(/^Extended to/);

  const { expires_at } = await readDocument("drawings", drawing.id);
  expect((Date.parse(expires_at) - Date.now()) / DAY_MS).toBeCloseTo(30);
  expect(await readDocument("companyCredits", company.id)).toMatchObject({ credits: 0 });

  await pressButton("More options");
  await pressButton(EXTEND_LABEL, within(await screen.findByTestId("sheet")));
  expect(await screen.findByText("No credits left")).toBeOnTheScreen();
});

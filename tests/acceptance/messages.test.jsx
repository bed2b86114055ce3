import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ROUTES } from "@threadmark/mobile/src/navigation/routeNames.js";
import { range, sortBy } from "es-toolkit";
import { listDocuments, writeDocument, writeDocuments } from "../support/emulatorClient.js";
import { createScenario } from "../support/fixtures.js";
import { buildMessage, buildMessages, buildThread } from "../support/messageFixtures.js";
import { readObject } from "../support/objectStoreClient.js";
import { renderAppAs } from "../support/renderApp.jsx";
import { pressButton, typeInto } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

const listMessages = ({ site }) => listDocuments("messages", { site_id: site.id });

async function openSiteThread(scenario) {
  const phone = await renderAppAs(await scenario.addMember("operative"));
  phone.navigate(ROUTES.Thread, { site_id: scenario.site.id });
  return phone;
}

async function sendMessage(body) {
  await typeInto("Message", body);
  await pressButton("Send");
  await screen.findByText(body);
}

test("check 10: a guest sees no Add history on a pin, and can post in its thread", async () => {
  const scenario = await createScenario();
  const [pin, guest] = await Promise.all([scenario.addPin(), scenario.addMember("guest")]);
  const phone = await renderAppAs(guest);
  phone.navigate(ROUTES.PinDetail, {
    site_id: pin.site_id,
    drawing_id: pin.drawing_id,
    pin_id: pin.id,
  });
  await screen.findByText("Flat 13 entrance");
  expect(screen.queryByRole("button", { name: "Add history" })).not.toBeOnTheScreen();

  await pressButton("Messages");
  await sendMessage("When is this door due?");

  const message = await waitUntil(async () => (await listMessages(scenario))[0]);
  expect(message).toMatchObject({
    thread_id: `pin_${pin.id}`,
    created_by: guest.user_id,
    body: "When is this door due?",
  });
});

describe("a thread", () => {
  test("shows a colleague's message as it arrives, with its author and day", async () => {
    const scenario = await createScenario();
    await openSiteThread(scenario);
    await screen.findByText("No messages yet");

    await writeDocument("messages", buildMessage({ site: scenario.site, author: scenario.admin }));

    await screen.findByText("Priya Shah");
    expect(screen.getByText("Today")).toBeOnTheScreen();
  });

  test("shows offline messages as pending, and sends them in order", async () => {
    const scenario = await createScenario();
    const phone = await openSiteThread(scenario);
    phone.goOffline();
    await sendMessage("First");
    await sendMessage("Second");
    expect(screen.getAllByText("Waiting to sync")).toHaveLength(2);

    phone.goOnline();

    await waitUntil(async () => (await listMessages(scenario)).length === 2);
    expect(sortBy(await listMessages(scenario), ["received_at"]).map(({ body }) => body)).toEqual([
      "First",
      "Second",
    ]);
  });

  test("uploads an attached photo", async () => {
    const scenario = await createScenario();
    await openSiteThread(scenario);
    await pressButton("Add a photo");
    await pressButton("Take photo");
    await pressButton("Keep");
    await screen.findByLabelText("Photo to send");

    await pressButton("Send");

    const { attachment_path } = await waitUntil(async () => (await listMessages(scenario))[0]);
    expect((await waitUntil(() => readObject(attachment_path))).length).toBeGreaterThan(0);
  });

  test("loads although its listener never answers", async () => {
    const { site, admin } = await createScenario();
    await writeDocument("messages", buildMessage({ site, author: admin }));
    const getServices = ({ api }) => ({ api: { ...api, watchList: () => () => {} } });
    const phone = await renderAppAs(admin, { getServices });

    phone.navigate(ROUTES.Thread, { site_id: site.id });

    expect(await screen.findByText("The closer is on order.")).toBeOnTheScreen();
  });

  test("keeps unsent text over a restart", async () => {
    const scenario = await createScenario();
    const phone = await openSiteThread(scenario);
    await typeInto("Message", "Half a thought");

    await phone.restart();
    await screen.findByText("1 site");
    phone.navigate(ROUTES.Thread, { site_id: scenario.site.id });

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });

  test("loads earlier messages a page at a time", async () => {
    const scenario = await createScenario();
    await writeDocuments(
      "messages",
      buildMessages({ site: scenario.site, author: scenario.admin }, 55),
    );
    await openSiteThread(scenario);
    const countMessages = () => screen.getByTestId("message-list").props.data.length;
    await screen.findByText("Message 55");
    expect(countMessages()).toBe(50);

    await pressButton("Show earlier messages");

    await waitFor(() => expect(countMessages()).toBe(55));
  });
});

test("Home counts others' unread messages until their thread is opened", async () => {
  const scenario = await createScenario();
  const operative = await scenario.addMember("operative");
  for (const author of [scenario.admin, operative]) {
    await writeDocument("messages", buildMessage({ site: scenario.site, author }));
  }
  await renderAppAs(operative);

  await pressButton("Messages, 1 unread");
  await pressButton(/^Riverside Estate, 1 unread/);
  await waitUntil(
    async () => (await listDocuments("threadReads", { user_id: operative.user_id })).length,
  );
  await pressButton("Back");
  await pressButton("Back");

  expect(await screen.findByText("Nothing unread")).toBeOnTheScreen();
});

test("Home counts the unread messages of more than 100 threads", async () => {
  const { admin, drawing } = await createScenario();
  const threads = range(120).map((index) => ({
    id: `pin_${drawing.id}-${index}`,
    company_id: drawing.company_id,
    message_count: 1,
    counts_by_author: {},
  }));
  await writeDocuments("threads", threads);

  await renderAppAs(admin);

  expect(await screen.findByText("120 unread")).toBeOnTheScreen();
});

test("Home counts a message that arrives while it is showing", async () => {
  const { site, admin, addMember } = await createScenario();
  await writeDocument("messages", buildMessage({ site, author: admin }));
  await renderAppAs(await addMember("guest"));
  await screen.findByText("1 unread");

  await writeDocument("messages", buildMessage({ site, author: admin }));

  expect(await screen.findByText("2 unread")).toBeOnTheScreen();
});

test("Home keeps its unread count over a restart with no signal", async () => {
  const { site, admin, addMember } = await createScenario();
  await writeDocument("threads", buildThread(site, admin, 3));
  const phone = await renderAppAs(await addMember("guest"));
  await screen.findByText("3 unread");
  phone.goOffline();

  await phone.restart();

  expect(await screen.findByText("3 unread")).toBeOnTheScreen();
});

test("a site's thread can be started with no signal, before the threads were listed", async () => {
  const phone = await renderAppAs(await (await createScenario()).addMember("operative"));
  await screen.findByText("1 site");
  phone.goOffline();
  await pressButton(/^Messages/);
  await screen.findByText("Not on this phone yet");

  await pressButton("New message");
  fireEvent.press(await screen.findByRole("radio", { name: "Riverside Estate" }));

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

describe("tenders", () => {
  async function openTenders() {
    const phone = await renderAppAs(await (await createScenario()).addMember("guest"));
    await pressButton(/^Tenders/);
    await screen.findByText(/not real contracts/);
    return phone;
  }

  test("are filtered by region", async () => {
    await openTenders();

    fireEvent.press(screen.getByLabelText("Wales"));

    expect(screen.getByText(/Water hygiene monitoring/)).toBeOnTheScreen();
    expect(screen.queryByText(/Fire door inspections/)).not.toBeOnTheScreen();
  });

  test("are found by search and link to their source", async () => {
    const phone = await openTenders();

    await typeInto("Search tenders", "damper");
    await pressButton(/Fire damper drop testing/);
    await pressButton("Open the source");

    expect(phone.controls.openedUrls).toEqual([
      "https://www.contractsfinder.service.gov.uk/Search",
    ]);
  });
});

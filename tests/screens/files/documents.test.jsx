import { screen, within } from "@testing-library/react-native";
import { addCalendarDays, getCalendarDate } from "@threadmark/domain";
import { range } from "es-toolkit";
import { getInstantInDays } from "../../support/documentBuilders.js";
import { createScenario, createSite } from "../../support/fixtures.js";
import { pressButton, pressText, typeInto } from "../../support/screenActions.js";
import { waitUntil } from "../../support/waitUntil.js";
import {
  addDocument,
  chooseMenuItem,
  openDocument,
  openLibrary,
  readPreviewedText,
  readStoredText,
  TITLE,
} from "./documentActions.js";

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

describe("reading", () => {
  test("a guest finds only current documents of the company and their sites", async () => {
    const otherSite = await createSite(scenario.company, { name: "Depot" });
    await addDocument(scenario, { title: "Site permit" });
    await addDocument(scenario, { title: "Company permit", site_id: null });
    await addDocument(scenario, { title: "Depot permit", site_id: otherSite.id });
    await addDocument(scenario, { title: "Archived permit", archived: true });
    await openLibrary(await scenario.addMember("guest"));

    await typeInto("Search documents", "permit");

    const titles = (await screen.findAllByText(/^\w+ permit$/)).map((text) => text.props.children);
    expect(titles).toEqual(["Company permit", "Site permit"]);
    expect(screen.queryByText("Upload document")).toBeNull();
  });

  test("a permit past its date is flagged", async () => {
    await addDocument(scenario, {
      expiry_date: addCalendarDays(getCalendarDate(getInstantInDays(0)), -1),
    });

    await openLibrary(scenario.admin);

    expect(await screen.findByText(/^Expired \d/)).toBeOnTheScreen();
  });

  test("an image opens in the app", async () => {
    await addDocument(scenario, { fileName: "1.jpg" });
    await openDocument(scenario.admin);

    await pressButton("Open");

    expect(await screen.findByTestId("fitted-frame")).toBeOnTheScreen();
  });

  test("a shared file is named after its title", async () => {
    await addDocument(scenario, { title: "Permit 4/27: roof" });
    const phone = await openLibrary(scenario.admin);
    await pressText("Permits");
    await pressText("Permit 4/27: roof");

    await pressButton("Share");

    const { uri, mimeType } = await waitUntil(() => phone.controls.sharedFiles[0]);
    expect(decodeURI(uri)).toMatch(/\/Permit 4 27 roof\.pdf$/);
    expect(mimeType).toBe("application/pdf");
  });

  test("a kept document opens offline", async () => {
    await addDocument(scenario);
    const phone = await openDocument(await scenario.addMember("operative"));
    await pressText("Keep offline");
    await screen.findByText("On this phone. It opens with no signal.");
    phone.goOffline();

    await pressButton("Open");

    expect(await readPreviewedText(phone)).toBe("first version");
  });

  test("freeing space spares a kept document", async () => {
    await addDocument(scenario);
    const phone = await openDocument(scenario.admin);
    await pressText("Keep offline");
    await screen.findByText("On this phone. It opens with no signal.");
    phone.navigate("Downloads");

    await pressButton("Free up space");

    expect(await screen.findByText(/^Nothing to free up/)).toBeOnTheScreen();
  });

  test("offline, a document that was never opened says so", async () => {
    await addDocument(scenario);
    const phone = await openDocument(scenario.admin);
    phone.goOffline();

    await pressButton("Open");

    expect(await screen.findByText(/This is not on your phone yet/)).toBeOnTheScreen();
  });
});

describe("folders", () => {
  const getDate = (dayOffset) => getCalendarDate(getInstantInDays(dayOffset));

  async function findFolder(title, countText) {
    const row = await screen.findByRole("button", { name: title });
    return within(row).findByText(countText);
  }

  test("the first screen reads no document that it does not show", async () => {
    await addDocument(scenario);
    const phone = await openLibrary(scenario.admin);

    await findFolder("Riverside Estate", "1 document");

    expect(await readStoredText(phone)).not.toContain(TITLE);
  });

  test("a guest's count covers the company's and their sites' current documents", async () => {
    const otherSite = await createSite(scenario.company, { name: "Depot" });
    await addDocument(scenario);
    await addDocument(scenario, { site_id: null });
    await addDocument(scenario, { site_id: otherSite.id });
    await addDocument(scenario, { archived: true });

    await openLibrary(await scenario.addMember("guest"));

    expect(await findFolder("Permits", "2 documents")).toBeOnTheScreen();
    expect(screen.queryByText("Archived")).toBeNull();
  });

  test("a site admin's archive counts only the documents that they manage", async () => {
    await addDocument(scenario, { archived: true });
    await addDocument(scenario, { archived: true, site_id: null });

    await openLibrary(await scenario.addMember("site_admin"));

    expect(await findFolder("Archived", "1 document")).toBeOnTheScreen();
  });

  test("more than three renewals share a folder, which ends at 30 days", async () => {
    await Promise.all(
      [-2, -1, 0, 30, 31].map((days) => addDocument(scenario, { expiry_date: getDate(days) })),
    );

    await openLibrary(scenario.admin);

    expect(await findFolder("All expired or expiring", "4 documents")).toBeOnTheScreen();
  });

  test("the renewal folder lists the earliest expiry first", async () => {
    await Promise.all(
      ["A", "B", "C", "D"].map((letter, index) =>
        addDocument(scenario, { title: `Permit ${letter}`, expiry_date: getDate(-index) }),
      ),
    );
    await openLibrary(scenario.admin);

    await pressText("All expired or expiring");

    await screen.findByText("Permit A");
    const titles = screen.getAllByText(/^Permit \w$/).map((text) => text.props.children);
    expect(titles).toEqual(["Permit D", "Permit C", "Permit B", "Permit A"]);
  });

  test("an archived permit is not listed as valid", async () => {
    await addDocument(scenario, { archived: true, expiry_date: getDate(90) });
    await openLibrary(scenario.admin);

    await pressText("Archived");

    await screen.findByText(TITLE);
    expect(screen.queryByText(/^Valid until/)).toBeNull();
  });

  test("with nine sites, a site's folder opens from a picker", async () => {
    await Promise.all(
      range(8).map((index) => createSite(scenario.company, { name: `Depot ${index}` })),
    );
    await addDocument(scenario);
    await openLibrary(scenario.admin);

    await pressText("Choose a site");
    await pressText("Riverside Estate");

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("the counts follow a change on the way back", async () => {
    await addDocument(scenario);
    await openDocument(scenario.admin);
    await chooseMenuItem("Archive");
    await screen.findByText("Archived.");

    await pressButton("Back");
    await pressButton("Back");

    expect(await findFolder("Archived", "1 document")).toBeOnTheScreen();
  });
});

import { canReadDocument, countUnreadMessages, ROLES } from "@threadmark/domain";
import { range, sumBy } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { writeDocument, writeDocuments } from "../../support/emulatorClient.js";
import { createScenario } from "../../support/fixtures.js";
import { buildMessage, buildThread, buildThreadRead } from "../../support/messageFixtures.js";
import { runCommandAs } from "../../support/runCommandAs.js";
import { waitUntil } from "../../support/waitUntil.js";

async function countUnread(member) {
  return (await runCommandAs(member, "countUnreadTotal", {})).unread_count;
}

function writeSiteAccess(member, site_ids) {
  return writeDocument("memberships", {
    ...member,
    permissions: { ...member.permissions, site_ids },
  });
}

/** A guest of two sites, who has read 2 of 5 messages on `site` and none of 1 on `otherSite`. */
async function createGuestWithThreads() {
  const { company, site, admin, addMember } = await createScenario();
  const otherSite = { company_id: company.id, site_id: randomUUID() };
  const site_ids = [site.site_id, otherSite.site_id];
  const guest = await addMember("guest", { permissions: { site_ids } });
  const thread = buildThread(site, admin, 5);
  await writeDocuments("threads", [thread, buildThread(otherSite, admin, 1)]);
  await writeDocument("threadReads", buildThreadRead(thread, guest, 2));
  return { guest, site, otherSite };
}

test("leaves out the messages that the member has read", async () => {
  const { guest } = await createGuestWithThreads();

  expect(await countUnread(guest)).toBe(4);
});

test("leaves out the member's own messages", async () => {
  const { site, admin, addMember } = await createScenario();
  const guest = await addMember("guest");
  await writeDocuments(
    "messages",
    [admin, admin, guest].map((author) => buildMessage({ site, author })),
  );

  await waitUntil(async () => (await countUnread(guest)) === 2);

  expect(await countUnread(admin)).toBe(1);
});

test("leaves out a site that the member has lost, and what they read there", async () => {
  const { guest, otherSite } = await createGuestWithThreads();
  await countUnread(guest);

  await writeSiteAccess(guest, [otherSite.site_id]);

  expect(await countUnread(guest)).toBe(1);
});

test("keeps what the member read on a site that is granted again", async () => {
  const { guest, site, otherSite } = await createGuestWithThreads();
  await writeSiteAccess(guest, [otherSite.site_id]);
  await countUnread(guest);

  await writeSiteAccess(guest, [site.site_id, otherSite.site_id]);

  expect(await countUnread(guest)).toBe(4);
});

test.each(ROLES)("equals the sum over each thread that a %s may read", async (role) => {
  const { company, admin, addMember } = await createScenario();
  const sites = range(50).map(() => ({ company_id: company.id, site_id: randomUUID() }));
  const pins = sites.map((site) => ({ ...site, drawing_id: randomUUID(), pin_id: randomUUID() }));
  const member = await addMember(role, {
    permissions: { site_ids: sites.slice(0, 45).map((site) => site.site_id) },
    drawing_ids: role === "operative" ? pins.slice(0, 35).map((pin) => pin.drawing_id) : [],
  });
  const threads = [...sites, ...pins].map((scope, index) => buildThread(scope, admin, 3 + index));
  const reads = threads.map((thread, index) => buildThreadRead(thread, member, index % 4));
  await Promise.all([writeDocuments("threads", threads), writeDocuments("threadReads", reads)]);

  const expectedCount = sumBy(threads, (thread, index) =>
    canReadDocument(member, "threads", thread)
      ? countUnreadMessages(thread, reads[index], member.user_id)
      : 0,
  );

  expect(await countUnread(member)).toBe(expectedCount);
});

test("refuses someone who is not a member of the company", async () => {
  const [{ admin }, { company }] = await Promise.all([createScenario(), createScenario()]);

  const result = runCommandAs(admin, "countUnreadTotal", {}, { companyId: company.id });

  await expect(result).rejects.toMatchObject({ code: "permission_denied" });
});

import { addCalendarDays } from "@threadmark/domain";

export default async function seedPeople(seed) {
  const { companyAdmin, siteAdmin, guest } = seed.members;
  const access = {
    site_ids: guest.permissions.site_ids,
    can_view_docs: true,
    can_edit_pins: true,
    last_access_date: null,
  };
  const invite = (details, dayOffset) =>
    seed.runCommand(
      companyAdmin,
      "createInvitation",
      { ...access, ...details },
      seed.getInstant(dayOffset),
    );

  await invite({ email: "aisha@northgate.example", role: "operative" }, -1);
  await invite(
    {
      email: "r.whitlock@county-fire-audit.example",
      role: "guest",
      last_access_date: addCalendarDays(seed.today, 60),
    },
    -12,
  );

  // Drawings far from their expiry, so that those seeded as expired or expiring stay so.
  const extendedDrawings = seed.drawings
    .filter((drawing) => siteAdmin.permissions.site_ids.includes(drawing.site_id))
    .filter((drawing) => drawing.expires_at > seed.getInstant(14))
    .slice(0, 2);
  for (const [index, { id }] of extendedDrawings.entries()) {
    const runAt = seed.getInstant(index * 5 - 9, "08:40");
    await seed.runCommand(siteAdmin, "extendDrawing", { drawing_id: id }, runAt);
  }
}

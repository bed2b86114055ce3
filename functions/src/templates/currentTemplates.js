import { AppError, compareText } from "@threadmark/domain";

/** The newest version in a family of the context's company. */
export async function readCurrentTemplate({ store, company }, familyId) {
  const [template] = await store.list("templates", {
    company_id: company.id,
    template_family_id: familyId,
    is_current: true,
  });
  if (!template) {
    throw new AppError("not_found", `Template family "${familyId}" is not in "${company.id}"`);
  }
  return template;
}

/** Operatives choose a template by name, so two in one discipline may not share it. */
export async function assertTemplateNameFree({ store, company }, template) {
  const { name, discipline, template_family_id } = template;
  const others = await store.list(
    "templates",
    { company_id: company.id, discipline, is_current: true, archived: false },
    (query) => query.select("name", "template_family_id"),
  );
  const isTaken = others.some(
    (other) =>
      other.template_family_id !== template_family_id && compareText(other.name, name) === 0,
  );
  if (isTaken) throw new AppError("name_in_use", `Template name "${name}" is in use`, { name });
}

import { AppError } from "@threadmark/domain";

/** A document of the context's company. Another company's is reported as absent. */
export async function readCompanyDocument({ store, company }, collection, id) {
  const document = await store.get(collection, id);
  if (document?.company_id !== company.id) {
    throw new AppError(
      "not_found",
      `${collection}/${id} does not exist in company "${company.id}"`,
    );
  }
  return document;
}

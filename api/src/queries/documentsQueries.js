export const documentsQuery = { name: "documents", collection: "documents" };

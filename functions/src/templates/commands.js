export { publishTemplate } from "./publishTemplate.js";
export { setTemplateArchived } from "./setTemplateArchived.js";

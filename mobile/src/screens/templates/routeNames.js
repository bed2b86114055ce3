export const TEMPLATE_ROUTES = {
  Template: "Template",
  NewTemplate: "NewTemplate",
  TemplateEditor: "TemplateEditor",
  TemplatePreview: "TemplatePreview",
  FieldEditor: "FieldEditor",
};

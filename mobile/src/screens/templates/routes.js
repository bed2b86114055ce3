import { ROUTES } from "../../navigation/routeNames.js";
import FieldEditorScreen from "./FieldEditorScreen.jsx";
import NewTemplateScreen from "./NewTemplateScreen.jsx";
import TemplateEditorScreen from "./TemplateEditorScreen.jsx";
import TemplatePreviewScreen from "./TemplatePreviewScreen.jsx";
import TemplateScreen from "./TemplateScreen.jsx";
import TemplatesScreen from "./TemplatesScreen.jsx";

export const TEMPLATES_SCREENS = {
  [ROUTES.Templates]: TemplatesScreen,
  Template: TemplateScreen,
  NewTemplate: NewTemplateScreen,
  TemplateEditor: TemplateEditorScreen,
  TemplatePreview: TemplatePreviewScreen,
  FieldEditor: FieldEditorScreen,
};

import { ROUTES } from "../../navigation/routeNames.js";
import FieldEditorScreen from "./FieldEditorScreen.jsx";
import NewTemplateScreen from "./NewTemplateScreen.jsx";
import { TEMPLATE_ROUTES } from "./routeNames.js";
import TemplateEditorScreen from "./TemplateEditorScreen.jsx";
import TemplatePreviewScreen from "./TemplatePreviewScreen.jsx";
import TemplateScreen from "./TemplateScreen.jsx";
import TemplatesScreen from "./TemplatesScreen.jsx";

export const TEMPLATES_SCREENS = {
  [ROUTES.Templates]: TemplatesScreen,
  [TEMPLATE_ROUTES.Template]: TemplateScreen,
  [TEMPLATE_ROUTES.NewTemplate]: NewTemplateScreen,
  [TEMPLATE_ROUTES.TemplateEditor]: TemplateEditorScreen,
  [TEMPLATE_ROUTES.TemplatePreview]: TemplatePreviewScreen,
  [TEMPLATE_ROUTES.FieldEditor]: FieldEditorScreen,
};

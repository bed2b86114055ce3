@import "./base.css";
@import "./controls.css";
@import "./layouts.css";
@import "./components.css";
@import "./tables.css";
@import "./overview.css";
@import "./pinPanel.css";
@import "./pinRecord.css";

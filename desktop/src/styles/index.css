@import "./base.css";
@import "./controls.css";
@import "./layouts.css";
@import "./components.css";

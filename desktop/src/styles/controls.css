/* PrimeReact's theme is in a cascade layer, so these win whatever its selectors are. */
.p-component,
.p-inputtext {
  font-family: inherit;
}
.p-button {
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--primary);
  border-radius: 10px;
  background: var(--primary);
  box-shadow: none;
  font-size: 1.07rem;
}
.p-button-label {
  flex: none;
  font-weight: 600;
  white-space: nowrap;
}
.p-button:enabled:hover {
  background: var(--primary-text);
}
.p-button-outlined,
.p-button-text {
  border-color: var(--navy-text);
  background: var(--card);
  color: var(--primary-text);
}
.p-button-text {
  border-color: transparent;
  background: none;
}
.p-button-outlined:enabled:hover,
.p-button-text:enabled:hover {
  background: var(--primary-tint);
}
.p-button:enabled:active {
  filter: brightness(0.92);
}
.p-button-icon-only {
  width: 44px;
  padding: 0;
}
.p-button-sm {
  min-height: 36px;
  padding: 0 12px;
  font-size: 1rem;
}
.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  color: var(--secondary-text);
  font-size: 0.93rem;
}
.field > .p-inputtext,
.p-dropdown {
  width: 100%;
  height: 40px;
  align-items: center;
  border-color: var(--input-border);
  border-radius: 8px;
  color: var(--text);
}
.field > .p-inputtext,
.p-dropdown-label {
  padding: 0 12px;
  color: var(--text);
}
.p-dropdown-label {
  padding-right: 0;
}
.p-dropdown-trigger {
  width: 36px;
  color: var(--text);
}
.p-dropdown.p-focus,
.field > .p-inputtext:focus {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
  outline-offset: 0;
  box-shadow: none;
}
.p-dropdown-item {
  padding: 10px 14px;
}
.p-skeleton {
  border-radius: 8px;
}
.p-dialog {
  width: min(520px, 92vw);
  overflow: hidden;
  border-radius: 20px;
}
.p-dialog-header,
.p-dialog-content {
  color: var(--text);
}
.p-dialog-header {
  padding: 24px 24px 12px;
}
.p-dialog-content {
  padding: 4px 24px 24px;
}
.p-progressbar {
  height: 8px;
}
.p-progressbar-value {
  background: var(--primary);
  transition-duration: 0.2s;
}
.choice {
  display: flex;
  gap: 12px;
  cursor: pointer;
}
input[type="checkbox"] {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 2px 0 0;
  accent-color: var(--primary);
}
.p-inputtext[aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.wide-dialog {
  width: auto;
  max-width: 92vw;
}
.field-button {
  position: absolute;
  right: 2px;
  bottom: 2px;
  width: 36px;
  height: 36px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: var(--text);
}
.field-button:hover {
  background: var(--primary-tint);
}
.field-hint {
  position: absolute;
  z-index: 2;
  top: calc(100% + 4px);
  padding: 4px 8px;
  border-radius: 6px;
  background: var(--danger-tint);
  color: var(--danger-text);
}
.calendar-panel .p-overlaypanel-content {
  padding: 0;
}
.calendar-panel .p-datepicker {
  border: 0;
}
.calendar-panel td {
  padding: 2px;
}

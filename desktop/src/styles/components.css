.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--tone-tint);
  color: var(--tone-text);
  overflow-wrap: anywhere;
}
.notice > .pi {
  margin-top: 3px;
}
.notice summary {
  cursor: pointer;
}
.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}
.p-dialog .empty-state {
  border: 0;
}
.empty-state p {
  max-width: 32em;
  margin-bottom: 8px;
}
.empty-state-icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone-text);
}
.empty-state-icon .pi {
  font-size: 1.6rem;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 6px;
  height: 24px;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--tone-tint);
  color: var(--tone-text);
  font-size: 0.86rem;
  font-weight: 600;
  white-space: nowrap;
}
.badge .pi {
  font-size: 0.75rem;
  font-weight: 700;
}
.exclamation-glyph::before {
  content: "!";
  padding: 0 2px;
  font-style: normal;
  font-weight: 700;
}
.metric-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(124px, 1fr));
  gap: 16px;
}
.metric-card {
  display: flex;
  flex-direction: column;
  padding: 16px 20px;
  color: inherit;
  container-type: inline-size;
  overflow-wrap: anywhere;
}
a.metric-card:hover {
  border-color: var(--primary);
}
.metric-value {
  color: var(--tone, var(--text));
  /* A long amount shrinks to fit, because one that wraps reads as two numbers. */
  font-size: min(2.3rem, 160cqi / var(--character-count));
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 44px;
  white-space: nowrap;
}
.filter-bar {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  align-items: end;
  gap: 12px;
  padding: 14px;
}
.filter-row {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  row-gap: 12px;
}
.filter-bar .p-button {
  min-height: 40px;
}
@media (width < 900px) {
  .metric-cards {
    grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  }
  .filter-bar {
    grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  }
}
@media (900px <= width < 1160px) {
  .filter-bar-with-action {
    grid-template-columns: repeat(6, minmax(0, 1fr)) 72px;
  }
  .filter-row {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 12px;
  }
}
@media (width >= 1160px) {
  .filter-bar-with-action {
    grid-template-columns: minmax(0, 1.15fr) repeat(6, minmax(0, 1fr));
  }
}
.link-button {
  margin-left: 10px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary-text);
  font-weight: 600;
}
.link-button:hover {
  text-decoration: underline;
}
.list-status {
  padding: 4px 14px 12px;
}
.view-tabs {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--neutral-tint);
}
.view-tabs button {
  height: 32px;
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: none;
  color: var(--secondary-text);
  font-weight: 500;
  white-space: nowrap;
}
.view-tabs button[aria-pressed="true"] {
  border-color: var(--navy-text);
  background: var(--card);
  color: var(--text);
  font-weight: 600;
}
.skeleton-row {
  height: 28px;
}
.p-dialog.verify-dialog {
  width: min(680px, 92vw);
}
.chain-entries {
  max-height: 44vh;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 10px;
}
.chain-entries li {
  padding: 8px 12px;
}
.chain-entries li + li {
  border-top: 1px solid var(--border);
}
code {
  display: block;
  color: var(--text);
  font-size: 0.82rem;
  overflow-wrap: anywhere;
}

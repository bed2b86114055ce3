.report-split {
  display: grid;
  flex: 1 0 360px;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 328px;
  gap: 16px;
  min-height: 0;
}
.pin-panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  padding: 0;
  overflow-wrap: anywhere;
}
.pin-panel > header {
  padding: 14px 14px 6px;
}
.pin-panel > header .row {
  flex-wrap: wrap;
  row-gap: 4px;
}
.pin-record {
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: 10px;
  overflow-y: auto;
  padding: 4px 14px 14px;
}
.pin-record > * {
  flex: none;
}
.pin-actions {
  display: flex;
  gap: 8px;
  padding: 10px 14px;
  border-top: 1px solid var(--border);
}
.pin-actions .p-button {
  flex: auto;
  white-space: nowrap;
}
.image-button {
  position: relative;
  display: block;
  width: 100%;
  overflow: hidden;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--neutral-tint);
  cursor: zoom-in;
}
.stored-image,
.stored-image > :is(img, svg),
.missing-image {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.stored-image > svg,
.signature {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stored-image > .pi {
  position: absolute;
  top: 50%;
  left: 50%;
  border-radius: 50%;
  background: var(--navy);
  color: var(--card);
  font-size: 2rem;
  translate: -50% -50%;
}
.missing-image {
  display: grid;
  place-items: center;
  padding: 8px;
  background: var(--warning-tint);
  color: var(--warning-text);
  font-size: 0.93rem;
  text-align: center;
}
.enlarged-image {
  position: relative;
  width: min(84vw, 70vh * var(--aspect));
  aspect-ratio: var(--aspect);
}
.enlarged-image video {
  width: 100%;
  height: 100%;
}
.enlarged-caption {
  margin-top: 12px;
}
.pin-marker {
  position: absolute;
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 2px solid var(--card);
  border-radius: 50%;
  background: var(--tone);
  box-shadow: 0 1px 4px var(--neutral);
  color: var(--card);
  translate: -50% -50%;
}
.pin-marker .pi {
  font-size: 0.8rem;
}
.pin-marker > span {
  position: absolute;
  top: 29px;
  padding: 1px 6px;
  border-radius: 4px;
  background: var(--navy);
  font-size: 0.8rem;
  font-weight: 600;
  white-space: nowrap;
}
.history-card {
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
.history-card summary {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 4px 8px;
  cursor: pointer;
}
.history-card summary > .pi {
  color: var(--secondary-text);
  font-size: 0.8rem;
}
.history-card h3,
.history-card > p {
  margin-top: 10px;
}
.history-note {
  grid-column: 1 / -1;
  color: var(--warning-text);
  font-size: 0.93rem;
}
.media-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
  margin-top: 10px;
}
.media-grid .image-button {
  aspect-ratio: 10 / 7;
}
.answer-line {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding: 4px 0;
  font-size: 0.93rem;
}
.answer-line dt {
  color: var(--secondary-text);
}
.answer-line dd {
  white-space: pre-line;
}
.signature {
  width: 130px;
  stroke: var(--text);
  stroke-width: 6;
}
@media (width < 1100px) {
  .report-split {
    grid-template-columns: minmax(0, 1fr) 290px;
  }
  .optional-column {
    display: none;
  }
}
@media (width < 900px) {
  .report-split {
    flex: none;
    grid-template: 480px auto / minmax(0, 1fr);
  }
  .pin-record > .image-button,
  .media-grid {
    max-width: 480px;
  }
}

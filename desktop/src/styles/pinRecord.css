.link-button.record-button {
  max-width: 100%;
  margin-left: 0;
  overflow-wrap: anywhere;
  text-align: left;
}
.pin-panel .record-button {
  flex: none;
  font-size: 0.93rem;
}
.p-dialog.record-dialog {
  width: min(1080px, 94vw);
  overflow-wrap: anywhere;
}
.record-columns {
  display: grid;
  grid-template-columns: 340px minmax(0, 1fr);
  gap: 32px;
}
.record-details,
.record-histories,
.pin-messages {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.record-details .pin-actions {
  padding: 0;
  border: 0;
}
.record-dialog .answer-line {
  padding: 6px 0;
  font-size: inherit;
}
.record-dialog .answer-line + .answer-line {
  border-top: 1px solid var(--neutral-tint);
}
.record-dialog .media-grid {
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  max-width: none;
  margin-bottom: 6px;
}
.pin-messages {
  margin-top: 12px;
  white-space: pre-line;
}
.pin-messages .image-button {
  max-width: 220px;
  margin-top: 6px;
  aspect-ratio: 10 / 7;
}
@media (width < 900px) {
  .record-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

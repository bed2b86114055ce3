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
.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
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

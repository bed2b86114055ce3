:root {
  --font-family: Inter, sans-serif;
  font-size: 87.5%;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font-family: var(--font-family);
  line-height: 1.45;
  -webkit-font-smoothing: antialiased;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
  padding: 0;
}
ul,
ol {
  list-style: none;
}
h1 {
  font-size: 1.85rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.28rem;
  font-weight: 600;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary-text);
  text-decoration: none;
}
button {
  font: inherit;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.secondary {
  color: var(--secondary-text);
}
.caption {
  display: block;
  color: var(--secondary-text);
  font-size: 0.93rem;
  font-weight: 400;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 12px;
}
.card {
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}
.tone-primary {
  --tone: var(--primary);
  --tone-text: var(--primary-text);
  --tone-tint: var(--primary-tint);
}
.tone-success {
  --tone: var(--success);
  --tone-text: var(--success-text);
  --tone-tint: var(--success-tint);
}
.tone-danger {
  --tone: var(--danger);
  --tone-text: var(--danger-text);
  --tone-tint: var(--danger-tint);
}
.tone-warning {
  --tone: var(--warning);
  --tone-text: var(--warning-text);
  --tone-tint: var(--warning-tint);
}
.tone-neutral {
  --tone: var(--neutral);
  --tone-text: var(--neutral-text);
  --tone-tint: var(--neutral-tint);
}
.text-danger {
  color: var(--danger-text);
  font-weight: 600;
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
  }
}

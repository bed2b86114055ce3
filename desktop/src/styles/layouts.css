.wordmark {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--card);
  font-size: 1.28rem;
  font-weight: 600;
}
.entry-layout {
  display: grid;
  grid-template-columns: 5fr 6fr;
  min-height: 100vh;
  background: var(--card);
}
.entry-brand {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 24px;
  padding: 48px;
  color: var(--navy-text);
  font-size: 1.15rem;
  background:
    linear-gradient(var(--navy-raised) 1px, transparent 1px) 0 0 / 96px 96px,
    linear-gradient(90deg, var(--navy-raised) 1px, transparent 1px) 0 0 / 96px 96px,
    var(--navy);
}
.entry-brand p {
  text-wrap: balance;
}
.entry-headline {
  max-width: 12em;
  margin-bottom: 16px;
  color: var(--card);
  font-size: 3rem;
  font-weight: 700;
  line-height: 1.12;
  letter-spacing: -0.02em;
}
.entry-content {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(428px, 100%);
  margin: auto;
  padding: 24px;
}
.entry-content .field > .p-inputtext {
  height: 46px;
}
.company-choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px;
  color: inherit;
  text-align: left;
}
.company-choice:hover {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.reports-layout {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  height: 100vh;
}
.side-navigation {
  display: flex;
  flex-direction: column;
  gap: 24px;
  overflow-y: auto;
  padding: 20px 12px 12px;
  background: var(--navy);
  color: var(--navy-text);
}
.side-navigation .wordmark {
  padding: 0 8px;
}
.side-navigation :focus-visible {
  outline-color: var(--primary-soft);
  outline-offset: -2px;
}
.navigation-item {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-size: 1.07rem;
  font-weight: 500;
}
.navigation-item .pi {
  font-size: 1.2rem;
}
.navigation-item:hover,
.navigation-item.active {
  background: var(--navy-raised);
  color: var(--card);
}
.account {
  margin-top: auto;
  border-top: 1px solid var(--navy-raised);
}
.account p {
  padding: 16px 14px 8px;
  font-size: 0.93rem;
  overflow-wrap: anywhere;
}
.account p > * {
  display: block;
}
.account strong {
  color: var(--card);
  font-size: 1rem;
}
.page {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  overflow-y: auto;
  padding: 28px 32px 24px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.page-header .caption {
  min-height: 1.45em;
}
@media (600px <= width < 1340px) {
  .reports-layout {
    grid-template-columns: 68px minmax(0, 1fr);
  }
  .side-navigation .wordmark {
    padding: 0 5px;
  }
  .side-navigation :is(.wordmark > span, .navigation-item > span, .account p) {
    display: none;
  }
  .account {
    padding-top: 8px;
  }
  .page {
    padding: 20px;
  }
}
@media (width < 900px) {
  .entry-layout {
    display: block;
    height: auto;
  }
}
@media (width < 600px) {
  .reports-layout {
    display: block;
    height: auto;
  }
  .side-navigation nav {
    display: flex;
    flex-wrap: wrap;
  }
  .side-navigation nav .navigation-item {
    width: auto;
  }
  .page {
    padding: 16px;
  }
}

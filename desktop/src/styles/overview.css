.chart-cards {
  display: grid;
  grid-template-columns: minmax(410px, 2fr) minmax(0, 3fr);
  gap: 16px;
}
.chart {
  position: relative;
  height: 190px;
  min-width: 0;
}
.status-chart {
  display: grid;
  grid-template-columns: minmax(0, 160px) minmax(208px, 1fr);
  align-items: center;
  gap: 20px;
}
.status-chart > .chart,
.status-chart-total {
  grid-area: 1 / 1;
  text-align: center;
}
.status-chart-total strong {
  font-size: 1.6rem;
  font-weight: 700;
  line-height: 1.1;
}
.legend-item {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 34px;
  padding: 0 6px;
  border-radius: 6px;
  color: inherit;
}
.legend-item:hover {
  background: var(--primary-tint);
}
.legend-item i {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 3px;
}
.legend-item strong {
  margin-left: auto;
}
.due-chart {
  display: grid;
  grid-template-columns: auto repeat(12, minmax(0, 1fr));
  height: 190px;
}
.due-bar {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: end;
  gap: 4px;
  padding: 4px 0;
  border-radius: 8px;
  color: inherit;
}
.due-bar:first-child {
  padding-inline: 4px;
}
a.due-bar:hover {
  background: var(--tone-tint);
}
.due-bar strong {
  font-size: 0.86rem;
}
.due-bar i {
  width: min(72%, 32px);
  height: calc(2px + var(--share) * 134px);
  border-radius: 4px 4px 0 0;
  background: var(--tone, var(--border));
}
.due-bar-empty strong {
  color: var(--secondary-text);
  font-weight: 400;
}
.share-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 200px;
}
.share-bar > span {
  display: flex;
  flex: 1;
  height: 10px;
  overflow: hidden;
  border-radius: 5px;
}
.share-bar strong {
  width: 3em;
  text-align: right;
}
.figure-link {
  display: inline-block;
  padding: 8px 0 8px 16px;
  font-weight: 600;
}
@media (width < 1000px) {
  .chart-cards {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 1100px) {
  .share-bar {
    min-width: 110px;
  }
}

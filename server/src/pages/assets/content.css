/* Messages, lists, tables and the views of a question. */
.banner {
  padding: 12px 16px;
  border-radius: 14px;
}
.banner a {
  color: inherit;
}
.banner ul {
  padding-left: 20px;
}
.banner li a {
  display: inline-block;
  padding: 2px 0;
  vertical-align: top;
}
.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font:
    700 0.8125rem/1.4 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  text-decoration: none;
  vertical-align: middle;
}
.badge.draft,
.badge.retired {
  background: var(--progressTrack);
  color: var(--textMuted);
}
.banner.success,
.badge.published {
  background: var(--successTint);
  color: var(--success);
}
.banner.warning,
.badge.review {
  background: var(--energyTint);
  color: var(--energyText);
}
.banner.danger,
.badge.danger {
  background: var(--dangerTint);
  color: var(--danger);
}
.banner.info {
  background: var(--infoTint);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 250px), 1fr));
  gap: 16px;
}
.tile {
  display: grid;
  align-content: start;
  color: inherit;
  text-decoration: none;
}
.tile:hover {
  border-color: var(--primary);
}
.tile-count {
  color: var(--primary);
  font-size: 2rem;
  line-height: 1.25;
}
.empty-state {
  padding: 32px 20px;
  text-align: center;
}
.empty-state svg {
  fill: var(--energy);
  stroke-linecap: round;
}
.empty-state .axes {
  fill: none;
  stroke: var(--border);
  stroke-width: 3;
}
.empty-state .curve {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4;
}

.card.list,
.choices {
  overflow: hidden;
  padding: 0;
  list-style: none;
}
.list > li,
.choices > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 14px;
  padding: 12px 20px;
}
.list > li + li,
.choices > li + li,
tbody tr {
  border-top: 1px solid var(--border);
}
.list > li {
  position: relative;
}
.list > li:hover {
  background: var(--panelBackground);
}
.list-main {
  flex: 1 1 200px;
  min-width: 0;
}
.reasons {
  padding-left: 20px;
  color: var(--danger);
  font-size: 0.875rem;
  list-style: disc;
}
.list-figure {
  font-size: 0.875rem;
}
.stem-line {
  display: block;
  overflow: hidden;
  padding: 3px 0;
  color: inherit;
  text-decoration: none;
  outline-offset: -3px;
}
.stem-line::after {
  position: absolute;
  inset: 0;
  content: '';
}

table {
  width: 100%;
  border-collapse: collapse;
}
caption,
th {
  text-align: left;
}
th,
td {
  padding: 8px 12px 8px 0;
}
thead th {
  color: var(--textMuted);
  font-size: 0.8125rem;
}
.coverage th[scope='row'] {
  font-size: 0.9375rem;
  font-weight: 500;
}
.coverage td,
.coverage thead th + th {
  width: 1%;
  padding: 6px 2px;
  text-align: center;
  white-space: nowrap;
}
dt {
  font-weight: 700;
}
dd {
  margin-bottom: 8px;
  color: var(--textMuted);
}

.phone {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  max-width: 358px;
}
.review-view {
  display: grid;
  grid-template-columns: 358px minmax(0, 1fr);
  gap: 28px;
}
.choices > li {
  align-items: start;
  padding: 10px 0;
}
.choices > li > .badge {
  min-width: 2rem;
  text-align: center;
}
.choices a {
  font-weight: 700;
}
.share {
  display: grid;
  justify-items: end;
  width: 136px;
}
.share .badge {
  margin-top: 4px;
}
meter {
  width: 100%;
  --fill: var(--primary);
}
meter.correct {
  --fill: var(--success);
}
meter::-webkit-meter-bar {
  border: 0;
  background: var(--progressTrack);
}
meter::-webkit-meter-optimum-value {
  background: var(--fill);
}
meter::-moz-meter-bar {
  background: var(--fill);
}
.variants article {
  padding: 16px 0;
  border-top: 2px solid var(--border);
}

@media (max-width: 800px) {
  .review-view {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (max-width: 560px) {
  .tiles.counts {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
    font-size: 0.875rem;
  }
  .list > li {
    padding-inline: 14px;
  }
  .list .list-main {
    flex-basis: 100%;
  }
  .share {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 8px;
    width: 100%;
    padding-left: 46px;
  }
  .share strong {
    min-width: 3rem;
  }
  .share meter {
    flex: 1 1 60%;
  }

  /* A concept's title takes a line of its own, above its five levels. */
  .coverage tr {
    display: grid;
    grid-template-columns: repeat(5, minmax(0, 1fr));
  }
  .coverage th[scope='row'] {
    grid-column: 1 / -1;
    padding: 10px 0 0;
  }
  .coverage thead th:first-child {
    display: none;
  }
  .coverage td,
  .coverage thead th + th {
    width: auto;
  }
  .coverage td .badge {
    display: block;
    padding: 13px 0;
  }

  .stacked thead {
    display: none;
  }
  .stacked tr {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 4px;
    padding: 10px 0;
  }
  .stacked tr:first-child {
    border-top: 0;
    padding-top: 0;
  }
  .stacked :is(th, td) {
    padding: 0;
  }
  .stacked th[scope='row']::before {
    content: 'Row ';
  }
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 31%;
  font-size: 14px;
  font-weight: 800;
  svg {
    font-size: 20px;
  }
}
.identity {
  max-width: 260px;
}
.dot {
  flex: none;
  width: 10px;
  height: 10px;
  border-radius: 50%;
}
.pill {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
  &::before {
    width: 6px;
    height: 6px;
    border-radius: 50%;
    background: currentColor;
    content: '';
  }
}
.notice {
  padding: 12px;
  border: 1px solid var(--blue-border);
  border-radius: 12px;
  background: var(--blue-tint);
  color: var(--blue-text);
  font-size: 13px;
  &.error {
    border-color: var(--red-border);
    background: var(--red-tint);
    color: var(--red-text);
  }
}
.note {
  white-space: pre-wrap;
}
.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  > div {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    justify-content: start;
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }
  dt {
    color: var(--textSecondary);
    font-size: 13px;
  }
  dd {
    font-size: clamp(17px, 2.4vw, 28px);
    font-weight: 800;
    font-variant-numeric: tabular-nums;
    letter-spacing: -0.02em;
    white-space: nowrap;
  }
}
.table-scroll {
  margin-inline: -20px;
  overflow-x: auto;
  &:first-child {
    margin-top: -12px;
  }
  &:last-child {
    margin-bottom: -12px;
  }
}
table {
  width: 100%;
  border-collapse: collapse;
  th,
  td {
    padding: 10px;
    text-align: start;
  }
  th {
    color: var(--textSecondary);
    font-size: 13px;
    font-weight: 600;
    white-space: nowrap;
  }
  td {
    border-top: 1px solid var(--border);
  }
  tr > :first-child {
    padding-inline-start: 20px;
  }
  tr > :last-child {
    padding-inline-end: 20px;
  }
  tr[data-selected='true'] {
    background: var(--blue-tint);
  }
  .numeric {
    font-variant-numeric: tabular-nums;
    text-align: end;
  }
  .compact {
    width: 1px;
  }
  progress {
    width: 120px;
  }
}
.percentage {
  min-width: 48px;
}
.sort-button {
  display: inline-flex;
  align-items: center;
  gap: 4px;
}
.row-link {
  display: block;
  border-radius: 12px;
  &:hover strong {
    color: var(--primaryText);
  }
}
.timeline li {
  position: relative;
  display: flex;
  gap: 12px;
  .dot {
    margin-top: 6px;
  }
  &:not(:last-child) {
    padding-bottom: 16px;
  }
  &:not(:last-child)::before {
    position: absolute;
    inset-block: 22px 0;
    inset-inline-start: 4px;
    width: 2px;
    background: var(--border);
    content: '';
  }
}
.timeline-title {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  overflow-wrap: anywhere;
}
.check-ins li {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 4fr) minmax(0, 5fr);
  align-items: center;
  gap: 16px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  &:last-child {
    padding-bottom: 0;
  }
}
.map {
  height: 420px;
  overflow: hidden;
  border-radius: 16px;
}
.donut-chart {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 32px;
}
.donut {
  position: relative;
}
.donut-total {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  text-align: center;
  strong {
    font-size: 28px;
    font-weight: 800;
    line-height: 1.1;
  }
}
.bar-chart {
  width: 100%;
  height: 300px;
  direction: ltr;
}
.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 420px;
  margin: auto;
  padding: 32px 0;
  text-align: center;
  .tile {
    width: 64px;
    height: 64px;
    margin-bottom: 8px;
  }
  .tile svg {
    font-size: 30px;
  }
  .button {
    margin-top: 8px;
  }
}
.skeleton {
  display: grid;
  grid-template-columns: 40px 1fr;
  align-items: center;
  gap: 20px 12px;
  span {
    height: 16px;
    border-radius: 12px;
    background: var(--border);
    opacity: 0.7;
  }
  span:nth-child(odd) {
    height: 40px;
  }
}

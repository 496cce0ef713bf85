* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--textPrimary);
  font:
    500 15px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2 {
  font-weight: 800;
  letter-spacing: -0.02em;
}
h1 {
  font-size: 28px;
  line-height: 1.25;
}
h2 {
  font-size: 17px;
}
p,
small {
  color: var(--textSecondary);
}
small {
  font-size: 13px;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primaryText);
  font-weight: 600;
  text-decoration: none;
}
a:not([class]):hover {
  text-decoration: underline;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  cursor: pointer;
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--primaryText);
  outline-offset: 2px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.dense {
  gap: 8px;
}
.wrap {
  flex-wrap: wrap;
}
.end {
  justify-content: end;
}
.spread {
  justify-content: space-between;
}
.fill {
  flex: 1;
  min-width: 0;
}
.truncate {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.danger-text {
  color: var(--danger);
}

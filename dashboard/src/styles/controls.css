.button,
.icon-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  border-radius: 14px;
  font-weight: 600;
  svg {
    font-size: 19px;
  }
  &:disabled,
  &[aria-disabled='true'] {
    opacity: 0.45;
    cursor: default;
  }
}
.button {
  padding: 0 16px;
  &:hover:not(:disabled, [aria-disabled='true']) {
    filter: brightness(0.94);
  }
  &.primary {
    background: var(--primary);
    color: var(--onFill);
  }
  &.danger {
    background: var(--dangerFill);
    color: var(--onFill);
  }
  &.outline {
    border: 1px solid var(--borderStrong);
    background: var(--surface);
    color: var(--textPrimary);
  }
  &.link {
    padding: 0 4px;
    color: var(--primaryText);
  }
}
.icon-button {
  width: 44px;
  color: var(--textSecondary);
  &:hover {
    background: var(--slate-tint);
  }
  &[aria-pressed='true'] {
    background: var(--blue-tint);
    color: var(--blue-text);
  }
}
input:not([type='checkbox'], [type='file']),
select,
textarea {
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background-color: var(--inputBackground);
  color: var(--textPrimary);
  font: inherit;
  outline-offset: -1px;
  &::placeholder {
    color: var(--textMuted);
  }
  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}
select {
  padding-inline-end: 36px;
  appearance: none;
  text-overflow: ellipsis;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 19px center,
    right 14px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  &:dir(rtl) {
    background-position:
      left 14px center,
      left 19px center;
  }
  &[data-mapped='true'] {
    border-color: var(--blue-border);
    background-color: var(--blue-tint);
    color: var(--blue-text);
  }
}
textarea {
  resize: vertical;
}
input[type='search'] {
  flex: 1 1 160px;
  min-width: 0;
}
input[type='checkbox'] {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
  vertical-align: middle;
  cursor: pointer;
}
.field {
  display: grid;
  gap: 6px;
  > span {
    color: var(--textSecondary);
    font-size: 13px;
    font-weight: 600;
  }
  input {
    width: 100%;
  }
}
.field-error {
  color: var(--danger);
}
.field-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 16px 12px;
  .button {
    align-self: end;
  }
}
.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--headerControl);
  button {
    min-height: 38px;
    padding: 0 16px;
    border-radius: 10px;
    color: var(--onHeaderSecondary);
    font-weight: 600;
  }
  [aria-pressed='true'] {
    background: var(--primary);
    color: var(--onFill);
  }
}
.tabs {
  display: flex;
  border-bottom: 1px solid var(--border);
  button {
    flex: 1;
    min-height: 44px;
    color: var(--textSecondary);
    font-weight: 600;
    text-align: center;
  }
  [aria-selected='true'] {
    box-shadow: 0 2px var(--primaryText);
    color: var(--primaryText);
  }
}
.tab-panel[data-state='inactive'] {
  display: none;
}
.menu {
  min-width: 200px;
  padding: 6px;
  outline: none;
  [role='menuitem'] {
    padding: 11px 12px;
    border-radius: 10px;
    outline: none;
    cursor: pointer;
  }
  [data-highlighted] {
    background: var(--blue-tint);
    color: var(--blue-text);
  }
}
.dropzone {
  padding-block: 72px;
  border: 2px dashed var(--borderStrong);
  &[data-active='true'] {
    border-color: var(--primaryText);
    background: var(--blue-tint);
  }
}
progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
  &::-webkit-progress-bar {
    background: none;
  }
  &::-webkit-progress-value {
    border-radius: 3px;
    background: var(--primaryText);
  }
  &::-moz-progress-bar {
    background: var(--primaryText);
  }
}

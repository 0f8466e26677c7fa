:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.button,
.icon-button,
.header-button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    filter: brightness(0.96);
  }

  &:active,
  &[aria-busy="true"] {
    opacity: 0.7;
  }

  &[aria-busy="true"] {
    cursor: progress;
  }
}

.button {
  background: var(--primary-soft);
  color: var(--primary);
}

.button .icon {
  width: 16px;
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.icon-button {
  padding: 0;
  border-radius: 50%;
  background: var(--surface-muted);
  color: var(--text);
}

.header-button {
  border-radius: 22px;
  background: rgb(255 255 255 / 16%);
  color: var(--on-header);
}

.field {
  display: grid;
  flex: 1 1 200px;
  gap: 4px;
  font-size: 0.75rem;
  font-weight: 700;
}

.field :is(input, select) {
  width: 100%;
  height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem Inter,
    system-ui,
    sans-serif;
}

.checkbox {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 52px;
  padding-inline: 4px;
  font-weight: 500;
}

.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

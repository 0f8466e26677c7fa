form {
  display: grid;
  gap: 16px;
  margin-top: 8px;
}

.account {
  display: flex;
  gap: 8px;
  align-items: center;
  font-weight: 600;
}

.account .icon {
  color: var(--primary);
}

.field {
  display: grid;
  gap: 6px;
}

.field > label[for] {
  font-size: 0.8125rem;
  font-weight: 700;
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--text-muted);
}

.control > .icon {
  position: absolute;
  left: 14px;
  pointer-events: none;
}

.control input {
  width: 100%;
  min-height: 52px;
  padding: 0 48px 0 44px;
  border: 1px solid var(--border);
  border-radius: 16px;
  outline-offset: -1px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  /* iOS zooms in on a focused field whose text is smaller than 16 px. */
  font-size: 1rem;
}

.control input[aria-invalid="true"] {
  border-color: var(--critical);
}

.password-toggle {
  position: absolute;
  right: 4px;
  width: 44px;
  height: 44px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  cursor: pointer;
}

.password-toggle[aria-pressed="true"] .icon:first-child,
.password-toggle[aria-pressed="false"] .icon:last-child {
  display: none;
}

.checkbox {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.helptext,
.errorlist {
  padding: 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  list-style: none;
}

.errorlist {
  color: var(--critical);
}

.button {
  min-height: 52px;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  cursor: pointer;
}

.button:hover {
  opacity: 0.92;
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

.button:disabled {
  cursor: progress;
}

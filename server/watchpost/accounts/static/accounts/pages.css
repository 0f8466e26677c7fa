* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a[href] {
  color: var(--primary);
  font-weight: 700;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.brand {
  padding: 44px 16px 76px;
  border-radius: 0 0 28px 28px;
  background: var(--header-gradient);
  color: var(--on-header);
  text-align: center;
}

.brand-name {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

main {
  display: grid;
  gap: 12px;
  max-width: 452px;
  margin: -44px auto 0;
  padding: 0 16px 32px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 4px 16px rgb(22 21 43 / 8%);
}

.card h1 {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.01em;
  line-height: 1.3;
}

.card > p {
  color: var(--text-muted);
}

.result {
  justify-items: center;
  padding: 32px 24px;
  text-align: center;
}

.result .icon {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 17px;
  border-radius: 50%;
}

.result-success .icon {
  background: var(--success-soft);
  color: var(--success);
}

.result-failure .icon {
  background: var(--warning-soft);
  color: var(--warning);
}

.note {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--primary-soft);
  font-size: 0.8125rem;
}

.note .icon {
  color: var(--primary);
}

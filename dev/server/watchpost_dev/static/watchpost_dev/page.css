/* Adds the app's remaining tokens to accounts/tokens.css. */
:root {
  --surface-muted: #ececf7;
  --critical-soft: #ffe7e9;
  --info: #5c6475;
  --info-soft: #eceef2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface-muted: #24213b;
    --critical-soft: #40171f;
    --info: #a9b1c2;
    --info-soft: #272b38;
  }
}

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

ul {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.01em;
  line-height: 1.3;
}

main {
  padding-block: 24px;
}

.wide,
.narrow {
  margin-inline: auto;
  padding-inline: 16px;
}

.wide {
  max-width: 1440px;
}

.narrow {
  max-width: 640px;
}

.columns,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-items: start;
}

@media (width >= 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 360px;
  }
}

.grow {
  flex: 1;
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.page-header {
  border-radius: 0 0 28px 28px;
  background: var(--header-gradient);
  color: var(--on-header);
}

.page-header-content {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  padding-block: 24px;
}

.page-header-content > div {
  min-width: 200px;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.panel-header {
  display: flex;
  gap: 12px;
  align-items: center;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
}

.report-image {
  width: 100%;
  border-radius: 12px;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin-inline: auto;
  border-radius: 16px;
  font-weight: 600;
}

.toast:not(:empty) {
  padding: 12px 24px;
  border: 1px solid;
  background: var(--success-soft);
  color: var(--success);
  box-shadow: 0 8px 24px rgb(22 21 43 / 24%);
}

.toast[data-tone="failure"]:not(:empty) {
  background: var(--critical-soft);
  color: var(--critical);
}

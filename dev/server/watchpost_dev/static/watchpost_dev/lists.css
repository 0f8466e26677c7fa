.polled-list:not([data-state="loading"]) .list-loading,
.polled-list:not([data-state="error"]) .list-error,
.polled-list:not([data-state="empty"]) .list-empty {
  display: none;
}

.polled-list ul {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  max-height: 520px;
  overflow-y: auto;
}

.list-state {
  display: grid;
  gap: 4px;
  place-content: center;
  justify-items: center;
  min-height: 160px;
  padding: 24px;
  border-radius: 16px;
  background: var(--background);
  text-align: center;
}

.list-state .icon {
  width: 32px;
  height: 32px;
  color: var(--text-muted);
}

.list-error {
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 16px;
  background: var(--critical-soft);
  color: var(--critical);
  font-size: 0.8125rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  outline-offset: -2px;
}

.row-text {
  display: grid;
  width: 100%;
}

.video-row strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.mail-row {
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

#mailbox [data-field="details"] {
  white-space: pre-line;
}

.mail-row:hover {
  background: var(--background);
}

.mail-dialog {
  width: 640px;
  margin: auto;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
  color: inherit;
}

.mail-dialog::backdrop {
  background: rgb(13 12 24 / 60%);
}

.mail-dialog iframe {
  display: block;
  width: 100%;
  height: min(520px, 65vh);
  margin-top: 16px;
  border: 0;
  border-radius: 16px;
}

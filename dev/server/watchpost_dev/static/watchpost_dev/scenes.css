.event-options {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: end;
}

.scenes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(236px, 1fr));
  gap: 12px;
}

.scene {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
}

.severity-critical {
  --severity: var(--critical);
  --severity-soft: var(--critical-soft);
}

.severity-warning {
  --severity: var(--warning);
  --severity-soft: var(--warning-soft);
}

.severity-info {
  --severity: var(--info);
  --severity-soft: var(--info-soft);
}

.scene-image {
  position: relative;
}

.scene-image img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  background: var(--surface-muted);
  object-fit: cover;
}

.severity-badge,
.frame-count {
  position: absolute;
  display: flex;
  gap: 4px;
  align-items: center;
  padding: 2px 8px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 700;

  & .icon {
    width: 14px;
    height: 14px;
  }
}

.severity-badge {
  top: 8px;
  left: 8px;
  background: var(--severity-soft);
  color: var(--severity);
}

.frame-count {
  right: 8px;
  bottom: 8px;
  background: rgb(13 12 24 / 76%);
  color: var(--on-header);
}

.scene-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  padding: 12px;
}

.scene-content h3 {
  display: flex;
  gap: 6px;
  font-size: inherit;
}

.scene-content h3 .icon {
  color: var(--severity);
}

.scene-content .button {
  margin-top: 8px;
}

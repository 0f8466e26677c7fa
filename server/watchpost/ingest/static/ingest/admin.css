.source-setup-introduction {
  max-width: 52rem;
  margin-bottom: 1rem;
  line-height: 1.6;
}

.source-setup-values {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  row-gap: 0.5rem;
}

.source-setup-values dt {
  padding-top: 0.625rem;
}

.source-setup-values dd {
  display: flex;
  align-items: flex-start;
  gap: 0.5rem;
}

.source-setup-values pre {
  flex: 1;
  padding: 0.625rem 0.75rem;
  font-size: 0.8125rem;
  line-height: 1.25rem;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.source-setup-values button {
  min-width: 5.5rem;
  height: 2.5rem;
}

@media (min-width: 1024px) {
  .source-setup-values {
    grid-template-columns: 14rem minmax(0, 48rem);
  }
}

/* django-unfold draws an inline's section headings like its field labels. */
.inline-section > h2 {
  color: var(--color-primary-600);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.dark .inline-section > h2 {
  color: var(--color-primary-400);
}

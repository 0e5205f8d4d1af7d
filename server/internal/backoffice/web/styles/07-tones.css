.success {
  --tone: var(--success);
  --tone-fill: var(--success-fill);
}

.warning {
  --tone: var(--warning);
  --tone-fill: var(--warning-fill);
}

.danger {
  --tone: var(--danger);
  --tone-fill: var(--danger-fill);
}

.info {
  --tone: var(--info);
  --tone-fill: var(--info-fill);
}

.accent {
  --tone: var(--accent);
  --tone-fill: var(--tint);
}

.neutral {
  --tone: var(--neutral);
  --tone-fill: var(--neutral-fill);
}

.chip {
  display: inline-block;
  padding: 0.1875rem 0.5rem;
  border-radius: 6px;
  background: var(--tone-fill, var(--neutral-fill));
  color: var(--tone, var(--neutral));
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.unread-mark {
  margin-top: 0.25rem;
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.unread-mark::before {
  content: '';
  display: inline-block;
  width: 0.5rem;
  height: 0.5rem;
  margin-right: 0.375rem;
  border-radius: 50%;
  background: currentColor;
}

.notice {
  display: flex;
  gap: 0.625rem;
  padding: 0.75rem 1rem;
  border-radius: 12px;
  background: var(--tone-fill);
  color: var(--heading);
  overflow-wrap: anywhere;
}

.notice > .icon {
  margin-top: 1px;
  color: var(--tone);
}

.notice a {
  color: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-width: 44px;
  min-height: 44px;
  padding: 0.5rem 1.125rem;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--heading);
  font: inherit;
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--neutral-fill);
}

.button:active {
  translate: 0 1px;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button.danger {
  border-color: var(--error);
  color: var(--error);
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button.primary.danger {
  background: var(--error);
}

.button.primary:hover {
  filter: brightness(1.1);
}

.button.quiet {
  padding-inline: 0.625rem;
  border-color: transparent;
}

.button.quiet:not(:hover) {
  background: none;
}

.button.quiet:not(.danger) {
  color: var(--accent);
}

form[aria-busy] .button {
  cursor: progress;
}

.pill {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0.5rem 1rem;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: var(--body);
  font-weight: 600;
  text-decoration: none;
}

.pill:hover {
  border-color: var(--accent);
}

.pill[aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

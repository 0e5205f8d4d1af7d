.muted {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.prose {
  max-width: 75ch;
  color: var(--heading);
  font-size: 1rem;
  line-height: 1.6;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.breakable {
  overflow-wrap: anywhere;
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: 10;
  padding: 0.75rem 1rem;
  border-radius: 10px;
  background: var(--surface);
}

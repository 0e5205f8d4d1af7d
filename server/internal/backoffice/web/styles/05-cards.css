.card {
  min-width: 0;
  padding: 1.25rem;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

.card.highlighted {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}

.sheet {
  padding: 2.5rem;
}

.sheet > * + * {
  margin-top: 1.25rem;
  padding-top: 1.25rem;
  border-top: 1px solid var(--border);
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  gap: 0.5rem 0.75rem;
}

.stat {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  padding: 0.75rem 1rem;
  color: var(--body);
  text-decoration: none;
}

.stat strong {
  display: block;
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.15;
}

a.stat:hover,
a.stat[aria-current] {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}

.icon-circle {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--tone-fill, var(--tint));
  color: var(--tone, var(--accent));
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.5rem;
  padding-block: 3rem;
  text-align: center;
}

.empty .icon-circle {
  width: 60px;
  height: 60px;
  margin-bottom: 0.25rem;
}

.empty .icon-circle .icon {
  width: 1.75rem;
  height: 1.75rem;
}

.empty p {
  max-width: 48ch;
}

.shell {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  border-right: 1px solid var(--border);
  background: var(--surface);
}

.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 1.5rem;
  height: 100vh;
  padding: 1.5rem 1rem 1rem;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 44px;
  padding-inline: 0.5rem;
  text-decoration: none;
}

.brand-name {
  display: block;
  color: var(--accent);
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.1;
}

/* The menu is a popover on a narrow screen, and part of the sidebar on a wide one. */
.menu {
  position: static;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.5rem;
  width: auto;
  margin: 0;
  padding: 0;
  overflow: visible;
  border: 0;
  background: var(--surface);
  color: inherit;
}

/* An open popover stays open when the screen widens, as when a tablet is rotated. */
.menu:popover-open {
  position: fixed;
  inset: 3.75rem 0.5rem auto;
  max-height: calc(100vh - 4.5rem);
  padding: 0.5rem;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 18px;
  box-shadow: var(--popup-shadow);
}

.sidebar-content > .button {
  display: none;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 44px;
  padding: 0.5rem 0.75rem;
  border-radius: 12px;
  color: var(--body);
  font-weight: 600;
  text-decoration: none;
}

.navigation a:hover {
  background: var(--neutral-fill);
}

.navigation a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.account {
  display: grid;
  gap: 0.5rem;
  padding: 1rem 0.5rem 0;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}

.account .row {
  margin-inline: -0.625rem;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  width: 100%;
  max-width: 84rem;
  margin-inline: auto;
  padding: 1.75rem 2rem 3rem;
}

.guest-page {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 1rem;
  max-width: 29rem;
  min-height: 100vh;
  margin-inline: auto;
  padding: 1.5rem 1rem 12vh;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 0.75rem 1rem;
  margin-bottom: 0.25rem;
}

.page-header > * {
  min-width: 0;
}

.page-header p {
  max-width: 70ch;
  margin-top: 0.25rem;
}

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: flex-start;
  gap: 0.25rem;
  min-height: 44px;
  margin-block: -0.75rem;
  font-weight: 600;
  text-decoration: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}

.stack.tight {
  gap: 0.5rem;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.row.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 1rem;
}

.columns:has(> :nth-child(3)) {
  grid-template-rows: auto 1fr;
}

.columns:has(> :nth-child(3)) > :nth-child(2) {
  grid-row: span 2;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr));
  align-items: start;
  gap: 1rem;
}

.sticky {
  position: sticky;
  top: 1rem;
}

.narrow {
  max-width: 48rem;
}

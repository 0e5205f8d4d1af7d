@media screen and (max-width: 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media screen and (max-width: 56rem) {
  h1 {
    font-size: 1.375rem;
  }

  .shell {
    display: block;
  }

  .sidebar {
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }

  .sidebar-content {
    position: static;
    flex-direction: row;
    justify-content: space-between;
    gap: 0;
    height: auto;
    padding: 0.5rem;
  }

  .sidebar-content > .button {
    display: inline-flex;
  }

  .menu:not(:popover-open) {
    display: none;
  }

  .page {
    padding: 1.25rem 1rem 2rem;
  }

  .card {
    padding-inline: 1rem;
  }

  /* Each row becomes a block, and data-label replaces the column header. */
  thead {
    display: none;
  }

  table,
  tbody,
  tr,
  th,
  td {
    display: block;
  }

  tbody tr {
    padding: 0.75rem 1rem;
  }

  tbody tr:first-child {
    border-top: 0;
  }

  tbody tr > :is(th, td):nth-child(n) {
    padding: 0.1875rem 0;
    text-align: left;
    overflow-wrap: anywhere;
  }

  td[data-label]::before {
    content: attr(data-label);
    display: block;
    color: var(--secondary);
    font-size: 0.75rem;
  }

  td.actions .row {
    justify-content: flex-start;
  }
}

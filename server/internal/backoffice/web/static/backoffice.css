/* Tokens */

@font-face {
  font-family: 'Golos Text';
  font-weight: 400;
  font-display: swap;
  src: url('GolosText_400Regular.ttf');
}

@font-face {
  font-family: 'Golos Text';
  font-weight: 600;
  font-display: swap;
  src: url('GolosText_600SemiBold.ttf');
}

@font-face {
  font-family: 'Golos Text';
  font-weight: 800;
  font-display: swap;
  src: url('GolosText_800ExtraBold.ttf');
}

:root {
  color-scheme: light;
  --background: #f8fafc; --surface: #ffffff; --heading: #0f172a; --body: #475569; --secondary: #64748b;
  --border: #e2e8f0; --input-border: #7c8ba1; --accent: #176b87; --on-accent: #ffffff; --tint: #f0f9ff; --error: #b91c1c;
  --success: #15803d; --success-fill: #dcfce7; --warning: #b45309; --warning-fill: #fef3c7;
  --danger: #b91c1c; --danger-fill: #fee2e2; --info: #1d4ed8; --info-fill: #dbeafe; --neutral: #475569; --neutral-fill: #f1f5f9;
  --shadow: 0 2px 6px rgb(15 23 42 / 4%);
  --popup-shadow: 0 12px 32px rgb(15 23 42 / 18%);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0b132b; --surface: #1c2541; --heading: #f8fafc; --body: #cbd5e1; --secondary: #94a3b8;
    --border: #3a506b; --accent: #38bdf8; --on-accent: #0b132b; --tint: #0f2942; --error: #f87171;
    --success: #86efac; --success-fill: #123524; --warning: #fcd34d; --warning-fill: #3d2c0c;
    --danger: #fca5a5; --danger-fill: #45191f; --info: #93c5fd; --info-fill: #172f5e; --neutral: #cbd5e1; --neutral-fill: #2b3757;
  }
}

/* Elements */

*, *::before, *::after { box-sizing: border-box; }

[hidden] { display: none !important; }

body { margin: 0; background: var(--background); color: var(--body); font: 400 0.9375rem/1.5 'Golos Text', system-ui, sans-serif; overflow-wrap: break-word; }

h1, h2, h3, p, ul, ol, dl, dd, figure { margin: 0; }

h1, h2, h3 { color: var(--heading); line-height: 1.25; }

h1 { font-size: 1.625rem; font-weight: 800; letter-spacing: -0.01em; }

h2 { font-size: 1.0625rem; font-weight: 600; }

h3 { font-size: 0.9375rem; font-weight: 600; }

strong { color: var(--heading); font-weight: 600; }

a { color: var(--accent); text-underline-offset: 0.15em; }

img, video { max-width: 100%; }

:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }

main:focus-visible { outline: none; }

.icon { flex: none; width: 1.25rem; height: 1.25rem; vertical-align: -0.25em; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }

/* Text */

.muted { color: var(--secondary); font-size: 0.8125rem; font-weight: 400; }

.prose { max-width: 75ch; color: var(--heading); font-size: 1rem; line-height: 1.6; white-space: pre-wrap; overflow-wrap: anywhere; }

.nowrap { white-space: nowrap; }

.visually-hidden, .skip-link:not(:focus) { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }

.skip-link:focus { position: fixed; top: 0.5rem; left: 0.5rem; z-index: 10; padding: 0.75rem 1rem; border-radius: 10px; background: var(--surface); }

/* Page layout */

.shell { display: grid; grid-template-columns: 15.5rem minmax(0, 1fr); min-height: 100vh; }

.sidebar { border-right: 1px solid var(--border); background: var(--surface); }

.sidebar-content { position: sticky; top: 0; display: flex; flex-direction: column; gap: 1.5rem; height: 100vh; padding: 1.5rem 1rem 1rem; overflow-y: auto; }

.brand { display: flex; align-items: center; gap: 0.625rem; min-height: 44px; padding-inline: 0.5rem; text-decoration: none; }

.brand-name { display: block; color: var(--accent); font-size: 1.125rem; font-weight: 800; line-height: 1.1; }

/* The menu is a popover on a narrow screen, and part of the sidebar on a wide one. */
.menu { position: static; display: flex; flex: 1; flex-direction: column; gap: 0.5rem; width: auto; margin: 0; padding: 0; overflow: visible; border: 0; background: var(--surface); color: inherit; }

.sidebar-content > .button { display: none; }

.navigation { display: flex; flex: 1; flex-direction: column; gap: 2px; }

.navigation a { display: flex; align-items: center; gap: 0.75rem; min-height: 44px; padding: 0.5rem 0.75rem; border-radius: 12px; color: var(--body); font-weight: 600; text-decoration: none; }

.navigation a:hover { background: var(--neutral-fill); }

.navigation a[aria-current] { background: var(--accent); color: var(--on-accent); }

.account { display: grid; gap: 0.5rem; padding: 1rem 0.5rem 0; border-top: 1px solid var(--border); overflow-wrap: anywhere; }

.account .row { margin-inline: -0.625rem; }

.page { display: flex; flex-direction: column; gap: 1rem; width: 100%; max-width: 84rem; margin-inline: auto; padding: 1.75rem 2rem 3rem; }

.guest-page { display: flex; flex-direction: column; justify-content: center; gap: 1rem; max-width: 29rem; min-height: 100vh; margin-inline: auto; padding: 1.5rem 1rem 12vh; }

.page-header { display: flex; flex-wrap: wrap; align-items: flex-end; justify-content: space-between; gap: 0.75rem 1rem; margin-bottom: 0.25rem; }

.page-header > * { min-width: 0; }

.page-header p { max-width: 70ch; margin-top: 0.25rem; }

.back-link { display: inline-flex; align-items: center; align-self: flex-start; gap: 0.25rem; min-height: 44px; margin-block: -0.75rem; font-weight: 600; text-decoration: none; }

.stack { display: flex; flex-direction: column; gap: 1rem; min-width: 0; }

.stack.tight { gap: 0.5rem; }

.row { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; }

.row.spread { justify-content: space-between; }

.columns { display: grid; grid-template-columns: minmax(0, 1fr) 21rem; align-items: start; gap: 1rem; }

.columns:has(> :nth-child(3)) { grid-template-rows: auto 1fr; }

.columns:has(> :nth-child(3)) > :nth-child(2) { grid-row: span 2; }

.grid { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr)); align-items: start; gap: 1rem; }

.sticky { position: sticky; top: 1rem; }

.narrow { max-width: 48rem; }

/* Cards */

.card { min-width: 0; padding: 1.25rem; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); box-shadow: var(--shadow); }

.card.highlighted { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }

.sheet { padding: 2.5rem; }

.sheet > * + * { margin-top: 1.25rem; padding-top: 1.25rem; border-top: 1px solid var(--border); }

.stats { display: grid; grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr)); gap: 0.5rem 0.75rem; }

.stat { display: flex; align-items: center; gap: 0.875rem; padding: 0.75rem 1rem; color: var(--body); text-decoration: none; }

.stat strong { display: block; font-size: 1.5rem; font-weight: 800; line-height: 1.15; }

a.stat:hover, a.stat[aria-current] { border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent); }

.icon-circle { display: inline-grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%; background: var(--tone-fill, var(--tint)); color: var(--tone, var(--accent)); }

.empty { display: flex; flex-direction: column; align-items: center; gap: 0.5rem; padding-block: 3rem; text-align: center; }

.empty .icon-circle { width: 60px; height: 60px; margin-bottom: 0.25rem; }

.empty .icon-circle .icon { width: 1.75rem; height: 1.75rem; }

.empty p { max-width: 48ch; }

.details { display: grid; gap: 0.75rem; }

.details dt { color: var(--secondary); font-size: 0.8125rem; }

.details dd { color: var(--heading); overflow-wrap: anywhere; }

.list { padding: 0; list-style: none; }

.list > li { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem 0.75rem; padding-block: 0.75rem; }

.list > li:first-child { padding-top: 0; }

.list > li:last-child { padding-bottom: 0; }

.list > li + li { border-top: 1px solid var(--border); }

.grow { flex: 1 1 9rem; min-width: 0; }

.file { display: flex; align-items: center; gap: 0.625rem; max-width: 34rem; min-height: 44px; padding: 0.5rem 0.75rem; border: 1px solid var(--border); border-radius: 10px; font-weight: 600; text-decoration: none; overflow-wrap: anywhere; }

.file:hover { border-color: var(--accent); }

.thumbnail { flex: none; width: 4.5rem; height: 3rem; border-radius: 8px; background: var(--neutral-fill); object-fit: cover; }

.gallery { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 10rem), 1fr)); gap: 1rem; padding: 0; list-style: none; }

.gallery :is(img, video) { display: block; width: 100%; aspect-ratio: 3 / 2; border-radius: 12px; background: var(--neutral-fill); object-fit: cover; }

.gallery.portrait img { aspect-ratio: 9 / 16; }

.timeline { padding: 0; list-style: none; }

.timeline > li { position: relative; display: grid; gap: 0.25rem; padding: 0 0 1.25rem 1.75rem; }

.timeline > li:last-child { padding-bottom: 0; }

.timeline > li::before { content: ''; position: absolute; top: 0.3rem; left: 0; width: 0.75rem; height: 0.75rem; border: 2px solid var(--accent); border-radius: 50%; }

.timeline > li:last-child::before { background: var(--accent); }

.timeline > li:not(:last-child)::after { content: ''; position: absolute; top: 1.3rem; bottom: 0; left: calc(0.375rem - 1px); border-left: 2px solid var(--border); }

/* Tones: chips, notices and icon circles */

.success { --tone: var(--success); --tone-fill: var(--success-fill); }

.warning { --tone: var(--warning); --tone-fill: var(--warning-fill); }

.danger { --tone: var(--danger); --tone-fill: var(--danger-fill); }

.info { --tone: var(--info); --tone-fill: var(--info-fill); }

.accent { --tone: var(--accent); --tone-fill: var(--tint); }

.neutral { --tone: var(--neutral); --tone-fill: var(--neutral-fill); }

.chip { display: inline-block; padding: 0.1875rem 0.5rem; border-radius: 6px; background: var(--tone-fill, var(--neutral-fill)); color: var(--tone, var(--neutral)); font-size: 0.75rem; font-weight: 600; white-space: nowrap; }

.unread-mark { margin-top: 0.25rem; color: var(--accent); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }

.unread-mark::before { content: ''; display: inline-block; width: 0.5rem; height: 0.5rem; margin-right: 0.375rem; border-radius: 50%; background: currentColor; }

.notice { display: flex; gap: 0.625rem; padding: 0.75rem 1rem; border-radius: 12px; background: var(--tone-fill); color: var(--heading); overflow-wrap: anywhere; }

.notice > .icon { margin-top: 1px; color: var(--tone); }

.notice a { color: inherit; }

/* Buttons and pills */

.button { display: inline-flex; align-items: center; justify-content: center; gap: 0.5rem; min-width: 44px; min-height: 44px; padding: 0.5rem 1.125rem; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: var(--heading); font: inherit; font-weight: 600; line-height: 1.25; text-align: center; text-decoration: none; cursor: pointer; }

.button:hover { background: var(--neutral-fill); }

.button:active { translate: 0 1px; }

.button:disabled { opacity: 0.5; cursor: not-allowed; }

.button.danger { border-color: var(--error); color: var(--error); }

.button.primary { border-color: transparent; background: var(--accent); color: var(--on-accent); }

.button.primary.danger { background: var(--error); }

.button.primary:hover { filter: brightness(1.1); }

.button.quiet { padding-inline: 0.625rem; border-color: transparent; }

.button.quiet:not(:hover) { background: none; }

.button.quiet:not(.danger) { color: var(--accent); }

form[aria-busy] .button { cursor: progress; }

.pill { display: inline-flex; align-items: center; min-height: 44px; padding: 0.5rem 1rem; border: 1px solid var(--border); border-radius: 22px; background: var(--surface); color: var(--body); font-weight: 600; text-decoration: none; }

.pill:hover { border-color: var(--accent); }

.pill[aria-current] { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }

/* Forms */

fieldset { min-width: 0; margin: 0; padding: 0; border: 0; }

.field { position: relative; display: flex; flex-direction: column; gap: 0.375rem; min-width: 0; }

.field > label, legend { padding: 0; color: var(--heading); font-size: 0.8125rem; font-weight: 600; }

legend { margin-bottom: 0.375rem; }

input:not([type='checkbox'], [type='radio']), select, textarea { width: 100%; min-width: 0; min-height: 48px; padding: 0.625rem 0.75rem; border: 1px solid var(--input-border); border-radius: 10px; background: var(--surface); color: var(--heading); font: inherit; font-size: 1rem; }

input[autocomplete='one-time-code'][inputmode] { min-height: 56px; font-size: 1.5rem; font-weight: 600; letter-spacing: 0.4em; text-align: center; }

select { padding-right: 2.25rem; appearance: none; background: var(--surface) url('chevron.svg') right 0.625rem center / 1.25rem no-repeat; text-overflow: ellipsis; }

textarea { resize: vertical; }

::placeholder { color: var(--secondary); opacity: 1; }

:is(input, select, textarea):focus-visible { outline-width: 2px; outline-offset: 0; }

input[type='file'] { padding: 0.5rem; border-style: dashed; color: var(--body); font-size: 0.875rem; cursor: pointer; }

::file-selector-button { min-height: 36px; margin-right: 0.75rem; padding: 0 0.875rem; border: 0; border-radius: 8px; background: var(--tint); color: var(--accent); font: inherit; font-weight: 600; cursor: pointer; }

.field [aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }

.field-error { color: var(--error); font-size: 0.8125rem; font-weight: 600; }

.choice { display: flex; align-items: center; gap: 0.75rem; min-height: 44px; padding-block: 0.25rem; color: var(--heading); cursor: pointer; }

.choice .muted { display: block; }

input:is([type='checkbox'], [type='radio']) { flex: none; width: 1.5rem; height: 1.5rem; margin: 0; accent-color: var(--accent); }

.filters { display: flex; flex-wrap: wrap; align-items: flex-end; gap: 0.75rem; }

.filters > .field { flex: 1 1 8.5rem; }

.filters > .field:has([type='search'], [role='combobox']) { flex: 1.5 1 12rem; }

.filters > .button { min-height: 48px; }

.combobox { position: relative; }

.combobox [role='listbox'] { position: absolute; inset: calc(100% + 4px) 0 auto; z-index: 5; padding: 0.25rem; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); box-shadow: var(--popup-shadow); list-style: none; }

.combobox [role='option'] { display: grid; align-content: center; min-height: 44px; padding: 0.375rem 0.625rem; border-radius: 8px; color: var(--heading); line-height: 1.3; cursor: pointer; }

.combobox [role='option']:is(:hover, [aria-selected='true']) { background: var(--tint); --secondary: var(--body); }

.combobox [aria-selected='true'] { outline: 2px solid var(--accent); outline-offset: -2px; }

/* Tables */

.card:has(> table) { padding: 0; overflow-x: auto; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }

th, td { padding: 0.75rem; text-align: left; }

:is(th, td):first-child { padding-left: 1.25rem; }

:is(th, td):last-child { padding-right: 1.25rem; }

thead th { color: var(--secondary); font-size: 0.8125rem; font-weight: 600; }

tbody tr { border-top: 1px solid var(--border); }

tbody tr:hover { background: var(--background); }

tbody th { color: var(--heading); font-weight: 600; }

tbody th a { display: inline-block; min-height: 24px; text-decoration: none; }

/* In a linked row, the link in the row header covers the whole row. */
tr.linked { position: relative; }

tr.linked th a::after { content: ''; position: absolute; inset: 0; }

tbody th a:hover { text-decoration: underline; }

td.actions { padding-block: 0.25rem; text-align: right; }

td.actions .row { justify-content: flex-end; }

/* Narrow screens */

@media screen and (max-width: 70rem) {
  .columns { grid-template-columns: minmax(0, 1fr); }
}

@media screen and (max-width: 56rem) {
  h1 { font-size: 1.375rem; }

  .shell { display: block; }

  .sidebar { border-right: 0; border-bottom: 1px solid var(--border); }

  .sidebar-content { position: static; flex-direction: row; justify-content: space-between; gap: 0; height: auto; padding: 0.5rem; }

  .sidebar-content > .button { display: inline-flex; }

  .menu { position: fixed; inset: 3.75rem 0.5rem auto; max-height: calc(100vh - 4.5rem); padding: 0.5rem; overflow-y: auto; border: 1px solid var(--border); border-radius: 18px; box-shadow: var(--popup-shadow); }

  .menu:not(:popover-open) { display: none; }

  .page { padding: 1.25rem 1rem 2rem; }

  .card { padding-inline: 1rem; }

  /* Each row becomes a block, and data-label replaces the column header. */
  thead { display: none; }

  table, tbody, tr, th, td { display: block; }

  tbody tr { padding: 0.75rem 1rem; }

  tbody tr:first-child { border-top: 0; }

  tbody tr > :is(th, td):nth-child(n) { padding: 0.1875rem 0; text-align: left; overflow-wrap: anywhere; }

  td[data-label]::before { content: attr(data-label); display: block; color: var(--secondary); font-size: 0.75rem; }

  td.actions .row { justify-content: flex-start; }
}

/* Print */

@page { margin: 18mm; }

@media print {
  :root { --background: #ffffff; --body: #000000; --heading: #000000; font-size: 11pt; }

  .sidebar, .back-link, .button, .filters, .no-print { display: none; }

  .shell, .columns { display: block; }

  .page, .card { max-width: none; padding: 0; border: 0; box-shadow: none; }

  .prose { max-width: none; }

  a { color: inherit; text-decoration: none; }

  h2 { break-after: avoid; }

  tr, .details > div { break-inside: avoid; }
}

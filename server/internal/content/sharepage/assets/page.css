@font-face {
  font-family: 'Golos Text';
  font-weight: 400;
  font-display: swap;
  src: url('fonts/GolosText_400Regular.ttf');
}
@font-face {
  font-family: 'Golos Text';
  font-weight: 600;
  font-display: swap;
  src: url('fonts/GolosText_600SemiBold.ttf');
}
@font-face {
  font-family: 'Golos Text';
  font-weight: 800;
  font-display: swap;
  src: url('fonts/GolosText_800ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #ffffff;
  --heading: #0f172a;
  --body: #475569;
  --secondary: #64748b;
  --border: #e2e8f0;
  --accent: #176b87;
  --on-accent: #ffffff;
  --tint: #f0f9ff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b132b;
    --surface: #1c2541;
    --heading: #f8fafc;
    --body: #cbd5e1;
    --secondary: #94a3b8;
    --border: #3a506b;
    --accent: #38bdf8;
    --on-accent: #0b132b;
    --tint: #0f2942;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 46rem;
  margin-inline: auto;
  padding: 0 1rem 2rem;
  background: var(--background);
  color: var(--body);
  font:
    400 1.0625rem/1.6 'Golos Text',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  color: var(--heading);
  font-size: clamp(1.375rem, 4.5vw, 1.875rem);
  font-weight: 800;
  line-height: 1.25;
}

footer {
  padding: 1.5rem 1rem 0;
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}

.masthead,
.brand,
.details {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.625rem;
}

.masthead {
  justify-content: space-between;
  padding-block: 1rem;
}

.brand {
  color: var(--accent);
  font-size: 1.25rem;
  font-weight: 800;
}

.button {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0.5rem 1rem;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.button:is(:hover, :active) {
  filter: brightness(1.1);
}

.card {
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 2px 6px rgb(15 23 42 / 4%);
}

.card :is(img, video) {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 17px 17px 0 0;
  background: var(--tint);
}

.card img {
  object-fit: cover;
}

article a {
  display: block;
}

.text {
  display: grid;
  gap: 0.875rem;
  padding: clamp(1rem, 4vw, 2rem);
}

.details {
  color: var(--secondary);
  font-size: 0.875rem;
}

.chip {
  padding: 0.125rem 0.5rem;
  border-radius: 6px;
  background: var(--tint);
  color: var(--accent);
  font-weight: 600;
}

.body {
  white-space: pre-line;
}

.gallery {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 16rem), 1fr));
  gap: 0.75rem;
  padding: 0.5rem 0 0;
  list-style: none;
}

.gallery :is(img, video) {
  border-radius: 12px;
}

.empty {
  justify-items: center;
  padding-block: 3rem;
  text-align: center;
}

@media (max-width: 26rem) {
  .masthead .button {
    flex-grow: 1;
    justify-content: center;
    padding-inline: 0.5rem;
    font-size: 0.875rem;
  }
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--body);
  font:
    400 0.9375rem/1.5 'Golos Text',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}

h1,
h2,
h3 {
  color: var(--heading);
  line-height: 1.25;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

h3 {
  font-size: 0.9375rem;
  font-weight: 600;
}

strong {
  color: var(--heading);
  font-weight: 600;
}

a {
  color: var(--accent);
  text-underline-offset: 0.15em;
}

img,
video {
  max-width: 100%;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

main:focus-visible {
  outline: none;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  vertical-align: -0.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

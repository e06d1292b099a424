/* The colours, type and shapes are those of LOOK.md. */
@font-face {
  font-family: Inter;
  src: url('/demo/fonts/400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/demo/fonts/600SemiBold.ttf');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --page: light-dark(#f2f2f5, #000000);
  --card: light-dark(#ffffff, #1a1a1d);
  --hairline: light-dark(#d9d9de, #35353b);
  --text: light-dark(#17171a, #f2f2f4);
  --muted: light-dark(#5b5b64, #a8a8b1);
  --danger: light-dark(#b9232b, #ff8f8a);
  --accent: light-dark(#7a3db8, #c79bf2);
  --on-accent: light-dark(#ffffff, #000000);
}
.amber {
  --accent: light-dark(#a34400, #ffb84d);
}
.blue {
  --accent: light-dark(#0d5db0, #6fb7ff);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 60rem;
  margin: auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.375 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
strong {
  font-weight: 600;
}
h1 {
  font-size: 2rem;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1rem;
}
a {
  color: var(--accent);
}
.detail,
summary {
  color: var(--muted);
  font-size: 0.875rem;
}
#offline {
  color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

header,
section {
  display: grid;
  gap: 8px;
  align-content: start;
}
header {
  justify-items: start;
  margin-bottom: 12px;
}
main {
  display: grid;
  gap: 20px;
}
@media (width >= 48rem) {
  main {
    grid-template: auto 1fr / 1fr 1fr;
  }
  .actions {
    grid-area: 1 / 2 / span 2;
  }
}

.card {
  padding: 16px;
  border-radius: 14px;
  background: var(--card);
}
.rows {
  padding-block: 0;
  list-style: none;
}
.rows li {
  padding-block: 12px;
  white-space: pre-line;
}
.rows li + li {
  border-top: 1px solid var(--hairline);
}
/* A long list must not push the buttons out of reach. */
[role='log'] {
  max-height: 26rem;
  overflow-y: auto;
  border-radius: 14px;
}
.identifier,
.code {
  display: block;
  width: fit-content;
  user-select: all;
}
.code {
  color: var(--accent);
  font-size: 1.625rem;
  letter-spacing: 0.08em;
}

[role='group'] {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
}
[role='group'] > :not(button) {
  width: 100%;
}
[role='group'] > button,
[role='status'] > p {
  margin-top: 8px;
}
button,
.button {
  flex: 1 1 auto;
  min-height: 44px;
  padding: 11px 12px;
  border: 0;
  border-radius: 12px;
  background: color-mix(in srgb, var(--accent) 12%, transparent);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button {
  padding-inline: 20px;
  background: var(--accent);
  color: var(--on-accent);
}
button:active,
.button:active {
  scale: 0.97;
}
[aria-busy='true'] button {
  cursor: progress;
}
summary {
  padding-block: 12.5px;
  margin-bottom: -12px;
  cursor: pointer;
}
pre {
  margin-top: 12px;
  font-size: 0.75rem;
  white-space: pre-wrap;
}

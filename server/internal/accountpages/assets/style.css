/* The values are the app's design tokens, from src/theme. */
:root {
  --brand: #0369a1;
  --brand-dark: #075985;
  --brand-tint: #e0f2fe;
  --page: #f9fafb;
  --card: #fff;
  --border: #e5e7eb;
  --input-border: #8b95a5;
  --text: #1f2937;
  --text-secondary: #6b7280;
  --text-on-track: #4b5563;
  --danger: #b91c1c;
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(Inter-Regular.ttf);
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url(Inter-Bold.ttf);
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
body {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: start center;
  gap: 20px;
  padding: clamp(24px, 6vh, 64px) 16px 32px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  font-size: 1.375rem;
  font-weight: 700;
}
main {
  display: grid;
  gap: 8px;
  padding: 24px clamp(16px, 5vw, 24px);
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  text-align: center;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}
p {
  color: var(--text-secondary);
}
.subject {
  color: var(--text);
  font-weight: 700;
}

.symbol {
  width: 72px;
  height: 72px;
  margin: 0 auto 8px;
  padding: 18px;
  border-radius: 50%;
  background: var(--brand-tint);
  fill: none;
  stroke: var(--brand-dark);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.symbol.success {
  background: #dcfce7;
  stroke: #14532d;
}
.symbol.warning {
  background: #fef3c7;
  stroke: #92400e;
}

form {
  display: grid;
  gap: 16px;
  margin-top: 12px;
  text-align: left;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
fieldset > label,
legend {
  display: block;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.8125rem;
  font-weight: 700;
}
fieldset > input,
.options label {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  color: inherit;
  font: inherit;
  /* iOS zooms in on an input with smaller text. */
  font-size: 1rem;
}
input[readonly] {
  border-color: var(--border);
  background: var(--page);
  text-overflow: ellipsis;
}
input[aria-invalid] {
  /* Scrolling to the focused input also reveals its error. */
  scroll-margin-bottom: 96px;
  outline-offset: -1px;
  border-color: var(--danger);
  outline-color: var(--danger);
}
.note {
  margin-top: 6px;
  font-size: 0.8125rem;
}
.note[role='alert'] {
  color: var(--danger);
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.options label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
  cursor: pointer;
}
.options label:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-tint);
}
.options input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--brand);
}

a,
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  color: var(--brand);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
}
.button {
  margin-top: 4px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--brand);
  color: var(--card);
  cursor: pointer;
}
main > .button {
  margin-top: 12px;
}
.button:hover,
.button:active {
  background: var(--brand-dark);
}
.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  margin-bottom: -12px;
}
.links a:hover,
.links a:active {
  text-decoration: underline;
}
nav {
  display: flex;
  justify-self: center;
  border-radius: 24px;
  background: var(--border);
}
nav a {
  min-width: 7.5rem;
  border: 3px solid var(--border);
  border-radius: 24px;
  color: var(--text-on-track);
  font-size: 0.8125rem;
}
nav a[aria-current] {
  background: var(--card);
  color: var(--text);
}

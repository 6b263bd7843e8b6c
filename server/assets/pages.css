@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.ttf');
}
@font-face {
  font-family: Sora;
  font-weight: 700;
  font-display: swap;
  src: url('Sora-Bold.ttf');
}

/* Type is in rem and spacing in px, so that large text gets the whole width. */
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  color-scheme: light dark;
}
body {
  max-width: var(--page-width, 42rem);
  margin: auto;
  padding: 0 16px 32px;
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Inter,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
.brand {
  font-family: Sora, sans-serif;
  font-weight: 700;
  line-height: 1.25;
}
/* Titles grow less than body text, so that a long word still fits a line. */
h1 {
  font-size: calc(12px + 0.75rem);
}
h2 {
  font-size: calc(4px + 0.875rem);
}
h3,
b,
strong,
th,
label {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 64px;
  color: var(--accent);
  font-size: 18px;
}
.logo {
  width: 32px;
  height: 32px;
  background: currentColor;
  mask: url('logo.svg') center / contain no-repeat;
}
main,
form,
.card,
.empty {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.email {
  display: inline-block;
  max-width: 100%;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
}
.empty {
  padding: 40px 16px;
  border: 1px dashed var(--edge);
  border-radius: 12px;
  text-align: center;
}
.empty .logo {
  align-self: center;
  width: 64px;
  height: 64px;
  color: var(--accent);
}
.empty .button {
  align-self: center;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.typed {
  white-space: pre-line;
}

.chip,
.banner {
  background: var(--tint, var(--accent-tint));
  color: var(--tone, var(--accent));
}
.chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.banner {
  padding: 12px 16px;
  border-radius: 12px;
}
.good {
  --tone: var(--good);
  --tint: var(--good-tint);
}
.warn {
  --tone: var(--warn);
  --tint: var(--warn-tint);
}
.bad {
  --tone: var(--bad);
  --tint: var(--bad-tint);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  font-size: 0.875rem;
}
.field .problem {
  color: var(--bad);
}
.field input,
.field textarea,
.field select {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--edge);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font:
    1rem/1.5 Inter,
    sans-serif;
}
/* The browser's own arrow ignores the padding. */
.picker {
  position: relative;
}
.picker select {
  appearance: none;
  padding-right: 36px;
  text-overflow: ellipsis;
}
.picker::after {
  content: '';
  position: absolute;
  top: calc(50% - 6px);
  right: 16px;
  padding: 3px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
  pointer-events: none;
}
.field :focus-visible {
  outline-offset: -1px;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
  outline-color: var(--bad);
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:active,
button:disabled,
.button:active {
  opacity: 0.7;
}
.tonal {
  background: var(--tint, var(--accent-tint));
  color: var(--tone, var(--accent));
}

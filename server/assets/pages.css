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
  padding: 0 1rem 2rem;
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
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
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
  gap: 0.5rem;
  height: 4rem;
  color: var(--accent);
  font-size: 1.125rem;
}
.logo {
  width: 2rem;
  height: 2rem;
  background: currentColor;
  mask: url('logo.svg') center / contain no-repeat;
}
main,
form,
.card,
.empty {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.card {
  padding: 1rem;
  border-radius: 0.75rem;
  background: var(--card);
}
.empty {
  padding: 2.5rem 1rem;
  border: 2px dashed var(--line);
  border-radius: 0.75rem;
  text-align: center;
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
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
}
.banner {
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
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
  gap: 0.25rem;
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
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--edge);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font:
    1rem/1.5 Inter,
    sans-serif;
}
.field [aria-invalid='true'] {
  border-color: var(--bad);
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0.5rem 1rem;
  border: 0;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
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

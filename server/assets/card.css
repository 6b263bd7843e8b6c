.brand {
  height: 44px;
  font-size: 16px;
}
.logo {
  width: 24px;
  height: 24px;
}
h1 {
  font-size: calc(6px + 0.875rem);
}
.banner {
  font-size: 0.875rem;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 12px;
}
/* However large the text, the whole number shows. */
#number {
  font-size: min(1rem, 6.2vw);
}
::placeholder {
  color: var(--muted);
}
.problem:empty,
button:enabled .spinner {
  display: none;
}
form button {
  gap: 8px;
  min-height: 56px;
  margin-top: 4px;
  border-radius: 16px;
}
.footnote {
  text-align: center;
}

.outcome {
  padding: 40px 20px;
  text-align: center;
}
.mark {
  display: flex;
  align-self: center;
  padding: 20px;
  border-radius: 50%;
  background: var(--tint, var(--accent-tint));
  color: var(--tone, var(--accent));
  font-size: 32px;
}
.mark svg {
  width: 1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.spinner {
  width: 1em;
  height: 1em;
  border: 0.125em solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.9s linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

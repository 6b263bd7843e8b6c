.brand {
  height: 2.75rem;
  font-size: 1rem;
}
.logo {
  width: 1.5rem;
  height: 1.5rem;
}
h1 {
  font-size: 1.25rem;
}
.banner {
  font-size: 0.875rem;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7rem, 1fr));
  gap: 0.75rem;
}
::placeholder {
  color: var(--muted);
}
.problem:empty,
button:enabled .spinner {
  display: none;
}
form button {
  gap: 0.5rem;
  min-height: 3.5rem;
  margin-top: 0.25rem;
  border-radius: 1rem;
}
.footnote {
  text-align: center;
}

.outcome {
  padding: 2.5rem 1.25rem;
  text-align: center;
}
.mark {
  display: flex;
  align-self: center;
  padding: 1.25rem;
  border-radius: 50%;
  background: var(--tint, var(--accent-tint));
  color: var(--tone, var(--accent));
  font-size: 2rem;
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

.system-dialog {
  width: 100%;
  max-width: 430px;
  margin: auto auto 0;
  padding: 20px 16px 16px;
  border-radius: 15px 15px 0 0;
  background: var(--card);
  color: var(--ink);
  font: 16px Inter-Regular;

  &[open],
  form {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }
  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  h2 {
    font: 18px Sora-SemiBold;
  }
  img {
    max-height: 50vh;
    object-fit: contain;
  }
  pre {
    max-height: 40vh;
    overflow: auto;
    padding: 12px;
    border-radius: 10px;
    background: var(--page);
    font-size: 12px;
  }
  a,
  button,
  input {
    min-height: 44px;
    padding: 12px;
    border-radius: 10px;
    font-family: Inter-SemiBold;
    text-align: center;
    overflow-wrap: anywhere;
  }
  input {
    border: 1px solid var(--edge);
    background: none;
  }
  button[type='button'] {
    background: var(--well);
  }
  a,
  button[type='submit'] {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border-radius: 15px;
  background: var(--ink);
  color: var(--page);
  font: 14px Inter-Medium;
  pointer-events: none;

  &::after {
    content: attr(data-text);
  }
}

.card-frame {
  flex: 1;
  width: 100%;
  border: 0;
}

.shimmer {
  @media (prefers-reduced-motion: no-preference) {
    animation: shimmer 0.8s ease-in-out infinite alternate;
  }

  div:empty {
    background: var(--well);
  }
}

@keyframes shimmer {
  to {
    opacity: 0.5;
  }
}

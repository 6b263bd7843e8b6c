@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Sora-SemiBold;
  src: url('../../src/assets/fonts/Sora-SemiBold.ttf');
}

@font-face {
  font-family: Sora-Bold;
  src: url('../../src/assets/fonts/Sora-Bold.ttf');
}

html {
  height: 100%;
  background: var(--well);
}

/* Containment keeps modals and sheets inside the phone's outline too. */
html body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  background: var(--page);
  contain: strict;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

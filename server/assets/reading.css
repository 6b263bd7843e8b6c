ul {
  padding-left: 1.25rem;
}
li + li {
  margin-top: 0.5rem;
}
nav.row {
  gap: 0 1.25rem;
}
nav a {
  padding: 0.625rem 0;
}

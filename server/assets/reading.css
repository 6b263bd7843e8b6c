ul {
  padding-left: 1.125rem;
}
li + li {
  margin-top: 8px;
}
nav.row {
  gap: 0 20px;
}
nav a {
  padding: 10px 0;
}

ul {
  padding-left: 1.125rem;
}
ul:has(li:only-child) {
  padding-left: 0;
  list-style: none;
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

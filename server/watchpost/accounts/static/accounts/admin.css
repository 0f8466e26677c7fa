.login #page > .bg-cover {
  background-position: center;
}

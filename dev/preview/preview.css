/* A device draws no focus ring around a text input, and no permanent scroll bars. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

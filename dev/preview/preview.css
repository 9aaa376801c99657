/* A device draws no focus ring around a text input, and no permanent scroll bars. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* html2canvas measures text against an inline image, which Tailwind's reset would make a block. */
img {
  display: inline-block;
}

/* Tailwind's reset gives an empty input a pale colour, which a contrast check would take for its placeholder's. */
input:placeholder-shown,
textarea:placeholder-shown {
  color: var(--placeholderTextColor);
}

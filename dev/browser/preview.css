/* A phone marks the focused field with its caret alone. */
input:focus-visible {
  outline: none;
}

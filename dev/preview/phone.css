html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  overflow: hidden;
  background: var(--color-background);
}

/* A phone draws no scroll bars, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input:focus-visible,
textarea:focus-visible {
  outline: none;
}

#status-bar {
  position: fixed;
  top: 16px;
  left: 36px;
  /* Inverts what is behind it, because react-native-web ignores StatusBar's style. */
  color: white;
  mix-blend-mode: difference;
  font: 16px 'PlusJakartaSans-Bold';
  pointer-events: none;
}

/* A placeholder that does not fit ends in an ellipsis, as on iOS. */
input {
  text-overflow: ellipsis;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

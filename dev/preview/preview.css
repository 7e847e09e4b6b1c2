/* react-native-web draws a small switch with a fixed teal thumb; give it a phone's proportions. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 14px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  left: 2px !important;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* As every view on a phone. */
svg {
  flex-shrink: 0;
}

/* A multiline input grows with its text on a phone, and not in a browser. */
textarea {
	field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
	background-color: var(--onSummary) !important;
}

/* A phone's text input has no intrinsic width and no focus outline. `FieldFrame` shows the focus. */
#root input:not([role='switch']),
#root textarea {
	min-width: 0;
	outline: none;
}

/* A multiline input grows with its text on a phone, and not in a browser. */
textarea {
	field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
	background-color: var(--onSummary) !important;
}

/*
 * A covered screen keeps its layout on a phone. With `display: none`, FlashList would measure every
 * row as 0 points high and mount all of them. `visibility` would restyle every descendant.
 */
div[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	content-visibility: hidden;
}

/* A phone breaks a word that is wider than its line. */
[dir='auto'] {
	min-width: 0;
	overflow-wrap: anywhere !important;
}

/* A browser scrolls a hidden overflow to reveal an element, which shifts the whole screen or sheet. */
.overflow-hidden,
#root [role='dialog'] > div > div {
	overflow: clip !important;
}

/* On a phone, `box-only` blocks every descendant. react-native-web lets a `box-none` one undo it. */
#root [data-testid='blocking-touch-guard'] * {
	pointer-events: none !important;
}

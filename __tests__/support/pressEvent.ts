/** The default has no position, like a press from a keyboard, so it is never part of a double tap. */
export function buildPressEvent(touch = { pageX: 0, pageY: 0, timestamp: 0 }) {
	return { nativeEvent: touch, timeStamp: touch.timestamp };
}

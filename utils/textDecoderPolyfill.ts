import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's `TextDecoder` supports only UTF-8.
globalThis.TextDecoder = TextDecoder;

import { TextDecoder } from 'node:util';

// Where `Buffer` exists, @exodus/bytes requires Node's `TextDecoder`, which jest-expo replaces.
Object.assign(globalThis, { TextDecoder });

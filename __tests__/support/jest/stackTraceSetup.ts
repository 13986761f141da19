// Every `expect` call and React element captures a stack trace, and Jest's limit is 100 frames.
// jest-expo needs 6 frames to find the mock of a native module.
Error.stackTraceLimit = 8;

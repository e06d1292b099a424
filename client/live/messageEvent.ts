// partysocket wraps each message in a `MessageEvent`, a global that React Native does not define.
globalThis.MessageEvent ??= class extends Event {} as unknown as typeof MessageEvent;

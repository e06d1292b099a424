import { startTestServer } from '@concierge/server/testing';
import NativeEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** A phone's globals, plus the real server as `server`. It runs outside the sandbox, untouched by mocks. */
export default class ServerEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.server = await startTestServer();
    this.global.server = this.server;
  }

  async teardown() {
    await this.server?.close();
    await super.teardown();
  }
}

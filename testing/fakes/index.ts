export { createFakeServices, type FakeServices } from './createFakeServices';
export type { DeviceActivity, DeviceSettings } from './DeviceState';
export { FAKE_PUSH_TOKEN } from './fakePushService';

import type { Feature } from '../../platform/commands';

export { notify, notifyUsers } from './notify';

export const notifications: Feature = {};

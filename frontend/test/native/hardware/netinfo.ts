import { network } from './network';

const listeners = new Set<(state: { isConnected: boolean }) => void>();

export function setAirplaneMode(on: boolean) {
  network.connected = !on;
  if (on) network.open.forEach((request) => request.destroy(new Error('The network connection was lost.')));
  listeners.forEach((listener) => listener({ isConnected: !on }));
}

export const configuration: { reachabilityShouldRun?: () => boolean } = {};

export default {
  configure: (options) => Object.assign(configuration, options),
  addEventListener(listener) {
    listeners.add(listener);
    listener({ isConnected: network.connected });
    return () => listeners.delete(listener);
  },
};

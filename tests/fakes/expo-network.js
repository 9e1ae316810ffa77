import { onNewDevice } from '../support/device';

export const network = { isConnected: true };

onNewDevice(() => Object.assign(network, { isConnected: true }));

export const getNetworkStateAsync = async () => ({
  type: network.isConnected ? 'WIFI' : 'NONE',
  isConnected: network.isConnected,
  isInternetReachable: network.isConnected,
});

/** Whether the device has a network connection. */

import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnection = create(() => ({ online: true }));

// Left alone, NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) =>
  useConnection.setState({ online: isConnected !== false })
);

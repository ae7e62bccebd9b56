import { createContext, useContext } from 'react';
import type { PushGateway } from '../services/notifications/push-gateway';

export const PushGatewayContext = createContext<PushGateway | undefined>(undefined);

/** The gateway that the entry point handed to `App`, if any. */
export function usePushGateway(): PushGateway | undefined {
  return useContext(PushGatewayContext);
}

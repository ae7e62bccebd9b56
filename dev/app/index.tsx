import { App } from '@shiftlark/mobile/src/App';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { localPushGateway } from './local-push-gateway';

function DevApp(): ReactNode {
  return <App pushGateway={localPushGateway} />;
}

registerRootComponent(DevApp);

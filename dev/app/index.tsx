import { App } from '@shiftlark/mobile/src/App';
import { registerRootComponent } from 'expo';

registerRootComponent(App);

import { isSecureUrl } from '@shiftlark/domain/urls';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { API_URL } from './src/services/api-url';

if (!isSecureUrl(API_URL)) throw new Error(`API_URL must start with https://, got "${API_URL}"`);

registerRootComponent(App);

import type { ImportKind } from '@shiftlark/domain/imports/fields';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type ImportScreenParams = {
  Import: { kind: ImportKind };
};

export const importScreens: ScreenDefinitions<ImportScreenParams> = {
  Import: { getComponent: () => ImportScreen, path: 'import/:kind', hue: 'brand', role: 'admin' },
};

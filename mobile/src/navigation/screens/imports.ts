import type { ScreenDefinitions } from '../screen-definition';

export type ImportScreenParams = {
  Import: { kind: 'people' | 'shifts' };
};

export const importScreens: ScreenDefinitions<ImportScreenParams> = {};

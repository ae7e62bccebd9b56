import type { RouteProp } from '@react-navigation/native';
import type { Module, Role } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import type { HueName } from '../theme/hues';
import type { ScreenName, ScreenParams } from './screens';

export interface ScreenComponentProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

export interface ScreenDefinition<Props = never> {
  /** The first call evaluates the screen's module: see babel.config.js. */
  getComponent: () => (props: Props) => ReactNode;
  /** The screen's address. Params that it does not name go in the query, so params are strings. */
  path: string;
  hue: HueName;
  /** The minimum role. Defaults to every member. */
  role?: Role;
  /** The screen exists while at least one of these is on. */
  modules?: Module[];
}

/** The definitions of one area's screens. */
export type ScreenDefinitions<Params> = {
  [Name in keyof Params & ScreenName]: ScreenDefinition<ScreenComponentProps<Name>>;
};

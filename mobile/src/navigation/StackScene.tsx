import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

// The native stack hides a covered screen by itself.
export { Fragment as StackScene } from 'react';

export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

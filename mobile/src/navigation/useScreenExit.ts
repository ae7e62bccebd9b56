import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScreenTarget } from './navigate';

interface ScreenExit {
  closeScreen: () => void;
  /** Opens a stack screen in place of this one, such as a record in place of its form. */
  replaceScreen: (...target: ScreenTarget) => void;
}

/** Both do nothing unless the screen is focused, because the member can leave during a slow save. */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  return {
    closeScreen() {
      if (navigation.isFocused()) navigation.goBack();
    },
    replaceScreen(...[name, params]) {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
    },
  };
}

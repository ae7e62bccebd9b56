import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { ZodType } from 'zod';

/**
 * A screen's filter or period, kept in the route param `name` so that a reload or a link restores it.
 * The value is undefined while the param is missing or fails `schema`.
 */
export function useParam<Value extends string | number>(
  name: string,
  schema: ZodType<Value>,
): [value: Value | undefined, setValue: (value: Value | undefined) => void] {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params: Record<string, unknown> = { ...useRoute().params };
  const setValue = useCallback(
    (value: Value | undefined) => navigation.setParams({ [name]: value?.toString() }),
    [navigation, name],
  );
  return [params[name] === undefined ? undefined : schema.safeParse(params[name]).data, setValue];
}

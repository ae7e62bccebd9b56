import type { IconName } from './Icon';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

import type { ReactNode } from 'react';
import { Button, type Action } from './Button';

export function RemoveButton(action: Action): ReactNode {
  return <Button {...action} variant="tinted" hue="negative" size="small" icon="trash-outline" />;
}

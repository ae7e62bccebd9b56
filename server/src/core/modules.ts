import { isModuleEnabled } from '@shiftlark/domain/access';
import type { Module } from '@shiftlark/domain/enums';
import type { Actor } from './context';
import { ApiError } from './errors';

export function assertModuleEnabled(actor: Actor, module: Module): void {
  if (!isModuleEnabled(actor.company, module)) throw new ApiError(403, 'module_disabled');
}

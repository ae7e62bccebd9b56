import type { Module } from '@shiftlark/domain/enums';
import type { IconName } from '../../components/Icon';
import type { HueName } from '../../theme/hues';

export const APPEARANCE_BY_MODULE: Record<Module, { icon: IconName; hue: HueName }> = {
  clock: { icon: 'time', hue: 'clocks' },
  requests: { icon: 'paper-plane', hue: 'requests' },
  expenses: { icon: 'wallet', hue: 'requests' },
  schedule: { icon: 'calendar', hue: 'schedule' },
  insurance: { icon: 'shield-checkmark', hue: 'reports' },
  projects: { icon: 'briefcase', hue: 'projects' },
  documents: { icon: 'document-text', hue: 'documents' },
};

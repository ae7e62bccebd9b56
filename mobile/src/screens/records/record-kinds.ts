import type { RecordResource } from '../../api/records';
import type { IconName } from '../../components/Icon';
import type { ScreenName } from '../../navigation/screens';

export const RECORD_KINDS = {
  documents: { icon: 'document-text', detailScreen: 'DocumentDetail', formScreen: 'DocumentForm' },
  policies: { icon: 'shield-checkmark', detailScreen: 'PolicyDetail', formScreen: 'PolicyForm' },
  allocations: {
    icon: 'briefcase',
    detailScreen: 'AllocationDetail',
    formScreen: 'AllocationForm',
  },
} as const satisfies Record<
  RecordResource,
  { icon: IconName; detailScreen: ScreenName; formScreen: ScreenName }
>;

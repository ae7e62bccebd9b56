import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { IconWell } from '../../components/IconWell';
import { radii } from '../../theme/metrics';
import type { TintProps } from '../../theme/theme';

type Appearance = TintProps & { icon: IconName };

export const APPEARANCE_BY_KIND: Record<AlertRecord['kind'], Appearance> = {
  request_new: { icon: 'paper-plane', hue: 'requests' },
  request_decided: { icon: 'checkmark-circle', tone: 'success' },
  reply: { icon: 'chatbubble-ellipses', hue: 'clocks' },
  inconsistency: { icon: 'warning', hue: 'inconsistencies' },
  doc_expiry: { icon: 'document-text', hue: 'documents' },
  key_date: { icon: 'airplane', hue: 'schedule' },
};

function getAppearance(alert: AlertRecord): Appearance {
  if (alert.targetType === 'policy') return { icon: 'shield-checkmark', hue: 'reports' };
  if (alert.kind === 'request_decided' && alert.params.status === 'rejected') {
    return { icon: 'close-circle', tone: 'danger' };
  }
  return APPEARANCE_BY_KIND[alert.kind];
}

export function AlertDisc({ alert }: { alert: AlertRecord }): ReactNode {
  return <IconWell {...getAppearance(alert)} radius={radii.full} />;
}

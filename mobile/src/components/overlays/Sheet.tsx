import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, layoutStyles, Row } from '../layout/Stack';
import { Overlay } from './Overlay';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned above the content, such as a search box. It also makes the sheet tall. */
  header?: ReactNode;
  footer?: ReactNode;
  /** A `ScrollBody` or a list. */
  children: ReactNode;
}

export function Sheet({ title, onClose, header, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay variant="sheet" title={title} onClose={onClose} isTall={Boolean(header)}>
      <Column gap="sm" style={styles.header}>
        <Row>
          <AppText role="heading" variant="section" style={layoutStyles.flexible}>
            {title}
          </AppText>
          <IconButton variant="sunken" icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {header}
      </Column>
      {children}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

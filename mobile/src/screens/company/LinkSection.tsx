import type { ReactNode } from 'react';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen, type ScreenTarget } from '../../navigation/navigate';
import type { HueName } from '../../theme/hues';

interface ScreenLink {
  icon: IconName;
  title: string;
  hint?: string;
  hue?: HueName;
  target: ScreenTarget;
  isHidden?: boolean;
}

/** Rows that open other screens. Omits the screens that cannot be opened, and an empty section. */
export function LinkSection({ title, links }: { title: string; links: ScreenLink[] }): ReactNode {
  const canOpenScreen = useCanOpenScreen();
  const visibleLinks = links.filter(
    ({ target: [name], isHidden }) => !isHidden && canOpenScreen(name),
  );
  if (visibleLinks.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {visibleLinks.map(({ target, isHidden, ...rowProps }) => (
          <ListRow key={rowProps.title} {...rowProps} onPress={() => openScreen(...target)} />
        ))}
      </RowGroup>
    </Section>
  );
}

import { formatDate } from '@shiftlark/domain/format';
import type { ListedInconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { SelectableCard, SelectionMark } from '../../components/selection/SelectableCard';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import { openScreen } from '../../navigation/navigate';
import { ArchiveNote } from './ArchiveNote';
import { Findings } from './Findings';
import { ManagerActions } from './InconsistencyActions';
import { getInconsistencyTone, ICON_BY_KIND } from './kinds';

function CardContent({
  item,
  trailing,
}: {
  item: ListedInconsistency;
  trailing: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const tone = getInconsistencyTone(item);
  return (
    <Column gap="md">
      <Row>
        <Avatar name={item.memberName} tone={tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="cardTitle" numberOfLines={2}>
            {item.memberName}
          </AppText>
          <Row gap="sm" isWrapping>
            <Pill
              isTag
              tone={tone}
              icon={ICON_BY_KIND[item.kind]}
              label={t(`terms.inconsistencyKinds.${item.kind}`)}
            />
            <AppText variant="hint" color="mutedOnFill">
              {formatDate(item.date, language, 'weekdayDayMonth')}
            </AppText>
          </Row>
        </Column>
        {trailing}
      </Row>
      <Findings item={item} />
      <ArchiveNote item={item} numberOfLines={2} />
    </Column>
  );
}

interface InconsistencyCardProps {
  item: ListedInconsistency;
  onArchive: (items: ListedInconsistency[]) => void;
}

export const InconsistencyCard = memo(function InconsistencyCard({
  item,
  onArchive,
}: InconsistencyCardProps): ReactNode {
  return (
    <Card>
      <Touchable onPress={() => openScreen('InconsistencyDetail', { id: item.id })}>
        <CardContent item={item} trailing={<Chevron />} />
      </Touchable>
      {item.canArchive && <ManagerActions item={item} onArchive={() => onArchive([item])} />}
    </Card>
  );
});

interface SelectableInconsistencyCardProps {
  item: ListedInconsistency;
  isSelected: boolean;
  onToggle: (id: string) => void;
}

export const SelectableInconsistencyCard = memo(function SelectableInconsistencyCard({
  item,
  isSelected,
  onToggle,
}: SelectableInconsistencyCardProps): ReactNode {
  return (
    <SelectableCard isSelected={isSelected} onToggle={() => onToggle(item.id)}>
      <CardContent item={item} trailing={<SelectionMark isSelected={isSelected} />} />
    </SelectableCard>
  );
});

import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchBox } from '../forms/SearchBox';
import { Column, Row } from '../layout/Stack';
import { TeamFilter } from './TeamFilter';

interface PeopleSearchProps {
  search: string;
  teamId: string | undefined;
  onSearchChange: (search: string) => void;
  onTeamChange: (teamId: string | undefined) => void;
}

/** A search box with the team filter beside it, or below it where both do not fit. */
export const PeopleSearch = memo(function PeopleSearch({
  search,
  teamId,
  onSearchChange,
  onTeamChange,
}: PeopleSearchProps): ReactNode {
  return (
    <Row gap="sm" isWrapping>
      <Column style={styles.search}>
        <SearchBox value={search} onChange={onSearchChange} />
      </Column>
      <TeamFilter teamId={teamId} onChange={onTeamChange} />
    </Row>
  );
});

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 128 } });

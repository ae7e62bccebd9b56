import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { QueryList } from '../src/components/lists/QueryList';

jest.useFakeTimers();

function renderTable(items) {
  render(
    <QueryList
      query={{ refetch: jest.fn() }}
      items={items}
      getKey={(name) => name}
      header={<Text>Filters</Text>}
      tableHeader={<Text>Person</Text>}
      renderItem={(name, index) => <Text>{`${index} ${name}`}</Text>}
    />,
  );
}

test("a table's header precedes its rows, which are indexed from 0", () => {
  renderTable(['Ada', 'Caio']);

  const texts = screen.getAllByText(/./).map((text) => text.props.children);

  expect(texts).toEqual(['Filters', 'Person', '0 Ada', '1 Caio']);
});

test.each([
  ['loading', undefined],
  ['loaded', ['Ada']],
])('a %s table does not clip its subviews', (_state, items) => {
  renderTable(items);

  expect(screen.UNSAFE_getByType(ScrollView).props.removeClippedSubviews).toBe(false);
});

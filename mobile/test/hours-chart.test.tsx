import { listHoursBuckets } from '@shiftlark/domain/timesheets/periods';
import { sumHours } from '@shiftlark/domain/timesheets/totals';
import { render, screen } from '@testing-library/react-native';
import { StackedBars } from '../src/screens/timesheets/StackedBars';

test('the chart is one labelled image for a screen reader', () => {
  const days = [{ ...sumHours([]), date: '2026-10-06', workedSeconds: 3600 }];

  render(
    <StackedBars
      buckets={listHoursBuckets(days, { from: '2026-10-05', to: '2026-10-11' })}
      series={[{ yKey: 'workedSeconds', color: 'teal' }]}
      dateStyle="day"
      width={320}
      height={180}
      accessibilityLabel="6 Oct 2026: 1 h"
    />,
  );

  expect(screen.getByRole('image', { name: '6 Oct 2026: 1 h' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

export const EMPTY_HISTORY_MESSAGE = 'No listening yet. Start a sound to build your record.';

export function expectTotals(prefix: 'history' | 'summary', [today, week, allTime]: string[]) {
  expect(screen.getByTestId(`${prefix}-today`)).toHaveTextContent(today);
  expect(screen.getByTestId(`${prefix}-week`)).toHaveTextContent(week);
  expect(screen.getByTestId(`${prefix}-all-time`)).toHaveTextContent(allTime);
}

export function getChartLabels() {
  return screen.getAllByRole('img').map((bar) => bar.props['aria-label']);
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { palette } from '../../theme';
import { LineChart } from './LineChart';

const LAYOUT = { width: 300, height: 170 };
const POINTS = [
  { x: 0, y: 900 },
  { x: 1, y: 600 },
  { x: 2, y: 300 },
];

beforeEach(async () => {
  render(
    <LineChart
      series={[{ id: 'cash', points: POINTS, color: palette.green }]}
      xTicks={[{ value: 0, label: 'Today' }]}
      formatYLabel={value => `$${value}`}
      formatReadout={x => `Month ${x}`}
      summary="Cash is falling"
    />,
    { wrapper: GestureHandlerRootView },
  );
  // The readout also measures itself, in a horizontal scroll view.
  const [canvasContainer] = screen
    .getByRole('img', { name: 'Cash is falling' })
    .findAll(node => node.props.onLayout && !node.props.horizontal);
  await act(async () =>
    fireEvent(canvasContainer!, 'layout', { nativeEvent: { layout: LAYOUT } }),
  );
});

it('labels both axes with text', () => {
  expect(screen.getByText('$900')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('reads out the point nearest to a tap', async () => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { x: LAYOUT.width - 20 },
    ]),
  );
  expect(screen.getByText('Month 2')).toBeOnTheScreen();
});

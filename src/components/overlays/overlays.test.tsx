import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { setLanguage } from '../../i18n';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { MonthSheet } from './MonthSheet';
import { OptionSheet } from './OptionSheet';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { showErrorToast, showToast } from './toast';

const onClose = jest.fn();
const onSelect = jest.fn();

function Host({ children }: { children: ReactNode }) {
  return (
    <OverlayHost>
      <AppText>Screen</AppText>
      {children}
    </OverlayHost>
  );
}

function renderInHost(element: ReactElement = <></>) {
  render(element, { wrapper: Host });
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  onSelect.mockClear();
  setLanguage('en');
});

describe('Sheet', () => {
  function createSheet(isOpen: boolean, text: string) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title="Details">
        <AppText>{text}</AppText>
      </Sheet>
    );
  }

  it('hides the screen from screen readers while open', () => {
    renderInHost(createSheet(true, 'Oven'));
    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('keeps its last content while it animates out', () => {
    renderInHost(createSheet(true, 'Oven'));
    screen.rerender(createSheet(false, ''));
    expect(
      screen.getByText('Oven', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('unmounts its content after closing', () => {
    renderInHost(createSheet(true, 'Oven'));
    screen.rerender(createSheet(false, 'Oven'));
    act(() => jest.advanceTimersByTime(1000));
    expect(
      screen.queryByText('Oven', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('consumes the Android back button to close', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderInHost(createSheet(true, 'Oven'));
    platform.restore();

    const isConsumed = addListener.mock.lastCall?.[1]({
      type: 'hardwareBackPress',
      timeStamp: 0,
    });

    expect(isConsumed).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('OptionSheet', () => {
  beforeEach(() => {
    const options = [
      { value: 'EUR', label: 'Euro', description: 'EUR' },
      { value: 'TWD', label: 'New Taiwan dollar', description: 'TWD' },
    ];
    renderInHost(
      <OptionSheet
        isOpen
        title="Currency"
        searchLabel="Search"
        options={options}
        selectedValue="EUR"
        onSelect={onSelect}
        onClose={onClose}
      />,
    );
  });

  it('marks the current choice', () => {
    expect(screen.getByRole('radio', { name: /Euro/ })).toBeChecked();
  });

  it('reports the chosen value and closes', () => {
    fireEvent.press(screen.getByText('New Taiwan dollar'));
    expect(onSelect).toHaveBeenCalledWith('TWD');
    expect(onClose).toHaveBeenCalled();
  });

  it('searches without regard to case or character width', () => {
    fireEvent.changeText(screen.getByLabelText('Search'), 'ｔｗｄ');
    expect(screen.getByRole('radio')).toHaveTextContent(/Taiwan/);
  });

  it('says when nothing matches', () => {
    fireEvent.changeText(screen.getByLabelText('Search'), 'yen');
    expect(screen.getByText('Nothing matches your search.')).toBeOnTheScreen();
  });
});

it('keeps the state of a sheet when one opened before it unmounts', () => {
  function createSheets(isFirstOpen: boolean) {
    const props = { options: [], onSelect, onClose };
    return (
      <>
        <OptionSheet {...props} isOpen={isFirstOpen} title="First" />
        <OptionSheet {...props} isOpen title="Second" searchLabel="Search" />
      </>
    );
  }
  renderInHost(createSheets(true));
  fireEvent.changeText(screen.getByLabelText('Search'), 'yen');

  screen.rerender(createSheets(false));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByDisplayValue('yen')).toBeOnTheScreen();
});

describe('MonthSheet', () => {
  beforeEach(() => {
    renderInHost(
      <MonthSheet
        isOpen
        title="Month"
        selectedMonth="2027-01"
        minMonth="2026-11"
        maxMonth="2027-01"
        onSelect={onSelect}
        onClose={onClose}
      />,
    );
  });

  it('selects a month of another year', () => {
    fireEvent.press(screen.getByLabelText('Previous year'));
    fireEvent.press(screen.getByLabelText('November 2026'));
    expect(onSelect).toHaveBeenCalledWith('2026-11');
  });

  it('disables a month out of range', () => {
    expect(screen.getByLabelText('February 2027')).toBeDisabled();
  });
});

describe('ConfirmDialog', () => {
  it.each([
    [false, 1],
    [true, 0],
  ])(
    'with isPending=%s, a backdrop press closes it %d times',
    (isPending, expectedCount) => {
      renderInHost(
        <ConfirmDialog
          isOpen
          isPending={isPending}
          title="Remove?"
          message="Gone for good."
          confirmLabel="Remove"
          onConfirm={onSelect}
          onClose={onClose}
        />,
      );
      fireEvent.press(screen.getByTestId('overlay-backdrop'));
      expect(onClose).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('toast', () => {
  it('follows a language switch while visible', () => {
    renderInHost();
    act(() => showErrorToast({ code: 'timeout' }));
    act(() => setLanguage('zh-Hans'));
    expect(screen.getByText('请求超时，请重试。')).toBeOnTheScreen();
  });

  it('runs its action and disappears', () => {
    renderInHost();
    act(() =>
      showToast({
        message: () => 'Accepted',
        action: { label: () => 'Undo', onPress: onSelect },
      }),
    );
    fireEvent.press(screen.getByText('Undo'));
    expect(onSelect).toHaveBeenCalled();
    expect(screen.queryByText('Accepted')).toBeNull();
  });
});

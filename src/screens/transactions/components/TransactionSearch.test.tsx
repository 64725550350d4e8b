import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderElement } from '../../../../dev/jest/renderScreen';
import { SEARCH_DELAY_MS, TransactionSearch } from './TransactionSearch';

jest.useFakeTimers();

/** Types each of `texts`, waits `delay` after each, and returns the submitted searches. */
async function typeTexts(texts: string[], delay: number): Promise<string[]> {
  const searches: string[] = [];
  await renderElement(
    <TransactionSearch
      submittedText=""
      onSubmit={text => searches.push(text)}
    />,
  );
  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Search transactions'), text);
    act(() => jest.advanceTimersByTime(delay));
  }
  act(() => jest.advanceTimersByTime(SEARCH_DELAY_MS));
  return searches;
}

it('submits once after fast typing', async () => {
  expect(await typeTexts(['s', 'sy', 'sys '], 100)).toEqual(['sys']);
});

it.each([
  ['Zhuyin', ['ㄑ', 'ㄑㄩㄢ', '全ㄌ', '全聯']],
  ['Pinyin', ['quan\u2006l', 'quan\u2006lian', '全聯']],
])('does not submit unfinished %s syllables', async (_method, texts) => {
  expect(await typeTexts(texts, SEARCH_DELAY_MS)).toEqual(['全聯']);
});

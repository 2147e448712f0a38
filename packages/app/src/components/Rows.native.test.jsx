import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DayHeading } from './Rows';
import { createTranslator } from '../locales';

afterEach(() => jest.useRealTimers());

test('Today becomes Yesterday in an app that stays open overnight', async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 30) });
  await render(
    <I18nextProvider i18n={createTranslator('en')}>
      <DayHeading day={new Date().toISOString()} />
    </I18nextProvider>
  );
  expect(screen.getByRole('heading')).toHaveTextContent('Today');

  await act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByRole('heading')).toHaveTextContent('Yesterday');
});

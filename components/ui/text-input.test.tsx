import { render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { TextInput } from './text-input';

afterEach(() => jest.restoreAllMocks());

it('takes the focus when the keyboard is closed', () => {
  render(<TextInput aria-label="Name" autoFocus />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
});

it('takes over an open keyboard only on iOS', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  render(<TextInput aria-label="Name" autoFocus />);

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
});

it('gives Android a translucent selection colour', () => {
  render(<TextInput aria-label="Name" />);

  const expectedColor = Platform.OS === 'android' ? '#4372514D' : '#437251';
  expect(screen.getByLabelText('Name')).toHaveProp('selectionColor', expectedColor);
});

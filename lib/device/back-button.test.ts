import { BackHandler } from 'react-native';

import { deviceBackButton } from './back-button';

it('handles Back until it unsubscribes', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const handler = (): boolean => true;

  const unsubscribe = deviceBackButton.subscribe(handler);
  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', handler);
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

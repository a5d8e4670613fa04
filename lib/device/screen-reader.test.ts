import { AccessibilityInfo } from 'react-native';

import { deviceScreenReader } from './screen-reader';

it('queues an announcement behind the current speech', () => {
  deviceScreenReader.announce('Saved');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

it('moves the focus to a view', () => {
  const view = {};

  deviceScreenReader.focus(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});

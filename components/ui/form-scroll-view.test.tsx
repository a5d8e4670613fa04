import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactElement, useContext } from 'react';
import { ScrollView, TextInput, type View } from 'react-native';

import { FocusedFieldContext, FormScrollView } from './form-scroll-view';

/** A field of height 50 at offset 400. */
const FIELD: Pick<View, 'measureLayout'> = {
  measureLayout: (_ancestor, onSuccess) => onSuccess(0, 400, 300, 50),
};

function Field(): ReactElement {
  const setFocusedField = useContext(FocusedFieldContext);
  return <TextInput aria-label="Note" onFocus={() => setFocusedField(FIELD as View)} />;
}

function focusField(): void {
  fireEvent(screen.getByLabelText('Note'), 'focus');
}

function shrinkViewport(): void {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height: 300 } } });
}

it.each([
  ['before', [focusField, shrinkViewport]],
  ['after', [shrinkViewport, focusField]],
])('reveals a field that gains focus %s the keyboard shrinks the viewport', (_order, steps) => {
  render(
    <FormScrollView contentClassName="">
      <Field />
    </FormScrollView>,
  );
  const scrollTo = jest.mocked(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).mockClear();

  steps.forEach((runStep) => runStep());

  expect(scrollTo.mock.calls).toEqual([[{ y: 166 }]]);
});

import type { MouseEvent, ReactElement } from 'react';
import { domProps } from './dom-props';
import type { TouchableProps } from './element-props';

/** A button whatever its role, so that the browser sees to the keyboard, the focus and the pressed look. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  accessibilityHint: _hint,
  accessibilityState: _state,
  ...props
}: TouchableProps): ReactElement {
  function press(event: MouseEvent): void {
    // React also bubbles a click out of a sheet, to whatever opened it.
    event.stopPropagation();
    onPress();
  }
  return (
    <button type="button" {...{ role, disabled }} {...domProps('box touchable', props)} onClick={press} />
  );
}

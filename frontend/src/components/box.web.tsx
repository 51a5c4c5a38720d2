import type { ReactElement } from 'react';
import { domProps } from './dom-props';
import type { ElementProps } from './element-props';

export const Box = (props: ElementProps): ReactElement => <div {...domProps('box', props)} />;

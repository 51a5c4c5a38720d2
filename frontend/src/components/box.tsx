import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { ElementProps } from './element-props';

/** A `View` that only lays out and labels its children. One that is measured or touched stays a `View`. */
export const Box: ComponentType<ElementProps> = View;

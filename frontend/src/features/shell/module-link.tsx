import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/src/components/touchable';
import type { Module } from './modules';
import type { Place } from './use-place';

export interface ModuleItemProps {
  module: Module;
  active: boolean;
  onOpen: Place['open'];
}

interface ModuleLinkProps extends ModuleItemProps {
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModuleLink({ module, label, active, onOpen, ...rest }: ModuleLinkProps): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={label}
      aria-current={active ? 'page' : undefined}
      accessibilityState={{ selected: active }}
      onPress={() => onOpen(module.href)}
      {...rest}
    />
  );
}

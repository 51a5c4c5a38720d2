import { Link } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/src/components/touchable';
import type { Module } from './modules';

interface ModuleLinkProps {
  module: Module;
  label: string;
  active: boolean;
  /** From a detail screen the link closes what is open, so that the stack does not grow all shift. */
  onTab: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModuleLink({ module, label, active, onTab, style, children }: ModuleLinkProps): ReactElement {
  return (
    <Link href={module.href} dismissTo={!onTab} asChild>
      <Touchable
        role="link"
        aria-label={label}
        aria-current={active ? 'page' : undefined}
        accessibilityState={{ selected: active }}
        style={StyleSheet.flatten(style)}
      >
        {children}
      </Touchable>
    </Link>
  );
}

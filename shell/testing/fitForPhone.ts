import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

const measure = /^(margin|padding|top|left|right|bottom)|(width|height|radius|gap|size|spacing|basis)$/i;

function isUnderstood(name, value) {
  if (value === undefined || value === null) return true;
  if (/color$/i.test(name)) return typeof processColor(value) === 'number';
  return !measure.test(name) || Number.isFinite(value) || /^(auto|-?[\d.]+%)$/.test(value);
}

function faultsUnder(node) {
  if (typeof node === 'string') return [];
  const own = Object.entries(StyleSheet.flatten(node.props.style) ?? {})
    .filter(([name, value]) => !isUnderstood(name, value))
    .map(([name, value]) => `${node.type} has ${name}: ${value}`);
  return [...own, ...(node.children ?? []).flatMap(faultsUnder)];
}

/** Fails on a style that only a browser reads, such as `22px`, or on a token that was never resolved. */
export const expectFitForPhone = () => expect(faultsUnder(screen.toJSON())).toEqual([]);

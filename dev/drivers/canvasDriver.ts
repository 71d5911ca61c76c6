import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** The background color of the Viewer's canvas, also while a sheet is above it. */
export function getCanvasFabricHex(): unknown {
  let element = screen.getByTestId('design-canvas', { includeHiddenElements: true }).parent;
  while (element && !StyleSheet.flatten(element.props.style)?.backgroundColor)
    element = element.parent;
  return StyleSheet.flatten(element?.props.style).backgroundColor;
}

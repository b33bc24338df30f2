import type { ReactNode } from 'react';
import { Dimensions, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** The type of Text and TextInput in react-native-web, which creates them with `forwardRef`. */
interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  // Every later listener receives the same object.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

function scaleText(component: TextComponent, fontScale: number): void {
  const renderText = component.render;
  component.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const scale = Math.min(fontScale, maxScale ?? fontScale);
    const scaleStyle = { textSizeAdjust: `${scale * 100}%` } as TextStyle;
    return renderText({ ...props, style: [props.style, scaleStyle] }, ref);
  };
}

/**
 * Stands in for the system's text size, which react-native-web fixes at 1. Chromium applies
 * `text-size-adjust` only when it emulates a mobile device.
 */
export function applyFontScale(fontScale: number): void {
  reportFontScale(fontScale);
  scaleText(Text as unknown as TextComponent, fontScale);
  scaleText(TextInput as unknown as TextComponent, fontScale);
}

import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

/** The shape of a component created by `forwardRef`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<HTMLElement | null>) => ReactNode;
}

const MIN_FITTED_FONT_SIZE = 4;

function getScaledStyle(props: TextProps, fontScale: number) {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const {fontSize, lineHeight} = StyleSheet.flatten([style]);
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity)
    : 1;
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** Reduces the font size from `fontSize` until one line of text fits `element`. */
function shrinkToFit(element: HTMLElement, fontSize: number): void {
  const text = document.createRange();
  text.selectNodeContents(element);
  for (let size = fontSize; size >= MIN_FITTED_FONT_SIZE; size -= 0.5) {
    element.style.fontSize = `${size}px`;
    if (
      text.getBoundingClientRect().width <=
      element.getBoundingClientRect().width
    ) {
      return;
    }
  }
}

function scaleComponent(component: ForwardRefComponent, fontScale: number) {
  const {render} = component;
  component.render = function ScaledText(props, forwardedRef) {
    const elementRef = useRef<HTMLElement>(null);
    const scaledStyle = getScaledStyle(props, fontScale);
    useImperativeHandle<HTMLElement | null, HTMLElement | null>(
      forwardedRef,
      () => elementRef.current,
      [],
    );
    useLayoutEffect(() => {
      const element = elementRef.current;
      if (props.adjustsFontSizeToFit && element && scaledStyle.fontSize) {
        shrinkToFit(element, scaledStyle.fontSize);
      }
    });
    return render({...props, style: [props.style, scaledStyle]}, elementRef);
  };
}

/**
 * Implements Android's font scale and `adjustsFontSizeToFit`, which react-native-web
 * ignores: font sizes and line heights are multiplied by `fontScale`, boxes are not.
 */
export function installFontScale(fontScale: number): void {
  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as ForwardRefComponent, fontScale);
  }
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
}

// Under Jest, NativeWind leaves class names alone. This runs them as a phone does, from the
// stylesheet that compileStyles.js makes.
import { readFileSync } from 'node:fs';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

const css = readFileSync(`.build/styles/${Platform.OS}.css`, 'utf8');

injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));

import { Platform } from 'react-native';

/** iOS knows a built-in font by the name inside it, and Android by its file's name. */
const family = (name: string, file: string) =>
  Platform.select({ android: file, web: `${name}, system-ui, sans-serif`, default: name });

/** Each weight is a family of its own, which is the one way that iOS, Android and browsers all accept. */
export const fontFamilies = {
  regular: family('Inter-Regular', 'Inter_400Regular'),
  semibold: family('Inter-SemiBold', 'Inter_600SemiBold'),
  bold: family('Inter-Bold', 'Inter_700Bold'),
};

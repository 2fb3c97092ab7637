export const FONTS = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };
